import type { RootRoutes } from './routes';

/** Types the argument of `useNavigation().navigate` throughout the app. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

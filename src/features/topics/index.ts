export { TopicsScreen } from './screens/TopicsScreen';
export { PrepListsScreen } from './screens/PrepListsScreen';
export { PocketCardScreen } from './screens/PocketCardScreen';

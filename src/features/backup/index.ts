export { RestoreScreen } from './screens/RestoreScreen';

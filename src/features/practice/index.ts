export { PracticeScreen } from './screens/PracticeScreen';
export { QuickHelpScreen } from './screens/QuickHelpScreen';

export { ExportPrompt } from './components/ExportPrompt';
export { RestoreScreen } from './screens/RestoreScreen';

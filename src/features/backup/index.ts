export { EraseSheet } from './components/EraseSheet';
export { ExportItem } from './components/ExportItem';
export { ExportPrompt } from './components/ExportPrompt';
export { RestoreFlow } from './components/RestoreFlow';
export { RestoreScreen } from './screens/RestoreScreen';

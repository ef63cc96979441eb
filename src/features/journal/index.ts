export { JournalScreen } from './screens/JournalScreen';
export { JournalEditorScreen } from './screens/JournalEditorScreen';

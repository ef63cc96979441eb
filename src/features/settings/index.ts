export { SettingsScreen } from './screens/SettingsScreen';
export { AboutScreen } from './screens/AboutScreen';
export { SourcesScreen } from './screens/SourcesScreen';

export { AutosaveGuard } from './AutosaveGuard';
export { FormField } from './FormField';
export { FormScrollView } from './FormScrollView';
export { FormTextField } from './FormTextField';

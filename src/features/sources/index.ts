export { SourceItem } from './components/SourceItem';
export { SourceSheet } from './components/SourceSheet';
export { getFindingHeading } from './lib/sourceKinds';

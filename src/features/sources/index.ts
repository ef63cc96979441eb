export { SourceItem } from './components/SourceItem';
export { getFindingHeading, SourceSheet } from './components/SourceSheet';

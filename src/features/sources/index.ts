export { getFindingHeading, SourceSheet } from './components/SourceSheet';

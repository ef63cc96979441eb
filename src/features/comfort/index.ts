export { ComfortFace } from './components/ComfortFace';
export { COMFORT_LABELS, ComfortScale } from './components/ComfortScale';

export { BadgeMedal } from './components/BadgeMedal';
export { CelebrationBanner } from './components/CelebrationBanner';
export { NoXpNote } from './components/NoXpNote';
export { ResultActions } from './components/ResultActions';
export { ResultCard } from './components/ResultCard';
export { UnsavedAnswersGuard } from './components/UnsavedAnswersGuard';

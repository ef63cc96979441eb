export { BadgeMedal } from './components/BadgeMedal';
export { CelebrationBanner } from './components/CelebrationBanner';
export { NoXpNote } from './components/NoXpNote';
export { ResultCard } from './components/ResultCard';

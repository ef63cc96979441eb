export { ChallengeScreen } from './screens/ChallengeScreen';
export { ChallengeHistoryScreen } from './screens/ChallengeHistoryScreen';

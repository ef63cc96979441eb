import { findChallenge } from '../../../content/challenges';
import { getChallengeText } from '../../../rules/dailyChallenge';
import type { ChallengeDay } from '../../../types/records';

/** The version of the task that was chosen for `day`. A restored day may name an unknown one. */
export function getTaskText(day: Pick<ChallengeDay, 'challengeId' | 'isGentler'>): string {
  const challenge = findChallenge(day.challengeId);
  return challenge
    ? getChallengeText(challenge, day.isGentler)
    : 'A challenge from another version of Thaw.';
}

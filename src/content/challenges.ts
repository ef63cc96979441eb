import challengesJson from '../../assets/content/challenges.json';
import type { Challenge } from './types';

export function listChallenges(): readonly Challenge[] {
  return challengesJson;
}

export function findChallenge(challengeId: string): Challenge | undefined {
  return listChallenges().find(({ id }) => id === challengeId);
}

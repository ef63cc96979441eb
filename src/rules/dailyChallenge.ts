import type { Challenge } from '../content/types';
import { getCyclicItem } from '../lib/arrays';
import type { LocalDate } from '../types/time';

export const NO_REPEAT_DAY_COUNT = 14;

/** 32-bit FNV-1a. */
function hashDate(date: LocalDate): number {
  let hash = 0x811c9dc5;
  for (const character of date) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return hash >>> 0;
}

/**
 * Starts at `hash(date) mod count` and skips `excludedIds`: the challenges stored for any date
 * within `NO_REPEAT_DAY_COUNT` days before or after `date`.
 */
export function pickDailyChallenge(
  date: LocalDate,
  challenges: readonly Challenge[],
  excludedIds: readonly string[],
): Challenge {
  const startIndex = hashDate(date);
  for (let offset = 0; offset < challenges.length; offset += 1) {
    const challenge = getCyclicItem(challenges, startIndex + offset);
    if (!excludedIds.includes(challenge.id)) return challenge;
  }
  throw new RangeError(`excludedIds covers all ${challenges.length} challenges`);
}

export function getChallengeText(challenge: Challenge, isGentler: boolean): string {
  return isGentler ? challenge.gentler : challenge.text;
}

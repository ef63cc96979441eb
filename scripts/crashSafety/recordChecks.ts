import assert from 'node:assert/strict';

import { sumBy } from '../../src/lib/sums';
import { calculateLevel } from '../../src/rules/levels';
import { MAX_REPLY_POINTS } from '../../src/rules/voiceScore';
import { JOURNAL_ENTRY_XP, SCENARIO_XP_CAP } from '../../src/rules/xp';
import type { LearnerData } from '../../src/types/records';

/** No write in this check edits or deletes a record of these lists. */
const APPEND_ONLY_LIST_NAMES = [
  'journalEntries',
  'journalDrafts',
  'attemptTurns',
  'xpEvents',
  'earnedBadges',
] as const;

export function assertRecordsKept(previousData: LearnerData, data: LearnerData): void {
  for (const listName of APPEND_ONLY_LIST_NAMES) {
    const storedJson = new Set(data[listName].map((record) => JSON.stringify(record)));
    for (const record of previousData[listName]) {
      const json = JSON.stringify(record);
      assert.ok(storedJson.has(json), `${listName} lost the record ${json}`);
    }
  }
}

export function assertAttemptsMatchTurns({ attempts, attemptTurns }: LearnerData): void {
  for (const { id, score, maxScore } of attempts) {
    const turns = attemptTurns.filter(({ attemptId }) => attemptId === id);
    assert.deepEqual(
      { id, score, maxScore },
      {
        id,
        score: sumBy(turns, ({ points }) => points),
        maxScore: turns.length * MAX_REPLY_POINTS,
      },
    );
  }
}

/** Requires that no date has more than two entries, and that no scenario was finished twice. */
export function assertXpEventsMatchRecords({
  attempts,
  journalEntries,
  xpEvents,
}: LearnerData): void {
  const expectedAmounts = new Map<string, number>();
  for (const { id } of journalEntries) expectedAmounts.set(id, JOURNAL_ENTRY_XP);
  for (const { id, status, score } of attempts) {
    if (status === 'finished' && score > 0)
      expectedAmounts.set(id, Math.min(score, SCENARIO_XP_CAP));
  }
  assert.deepEqual(new Map(xpEvents.map(({ refId, amount }) => [refId, amount])), expectedAmounts);
}

export function assertTotalsMatchXpEvents(
  { xpEvents, milestones }: LearnerData,
  homeXp: number,
): void {
  const totalXp = sumBy(xpEvents, ({ amount }) => amount);
  assert.deepEqual(
    { homeXp, highestLevel: milestones.highestLevel },
    { homeXp: totalXp, highestLevel: calculateLevel(totalXp) },
  );
}

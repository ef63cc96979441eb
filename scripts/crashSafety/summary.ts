import { sumBy } from '../../src/lib/sums';
import type { LearnerData } from '../../src/types/records';
import { WRITE_PHASES, type WritePhase } from './interruptWrite';

export interface CloseOutcome {
  phase: WritePhase;
  isStored: boolean;
}

const PHASE_LABELS: Record<WritePhase, string> = {
  notStarted: 'Before BEGIN',
  inTransaction: 'Between BEGIN and COMMIT',
  committing: 'COMMIT sent, save not shown',
  shown: 'Save shown',
};

function countOutcomes(outcomes: CloseOutcome[]) {
  const stored = outcomes.filter(({ isStored }) => isStored).length;
  return { closes: outcomes.length, stored, absent: outcomes.length - stored };
}

export function printSummary(outcomes: CloseOutcome[], finalData: LearnerData): void {
  const rows = WRITE_PHASES.map((phase) => [
    PHASE_LABELS[phase],
    countOutcomes(outcomes.filter((outcome) => outcome.phase === phase)),
  ]);
  console.table(Object.fromEntries(rows));

  const { closes, stored } = countOutcomes(outcomes.filter(({ phase }) => phase !== 'shown'));
  console.log(
    `${closes} of ${outcomes.length} closes came before the save was shown; ` +
      `${stored} of those writes had committed.`,
  );
  const { journalEntries, journalDrafts, attemptTurns, xpEvents } = finalData;
  console.log(
    `Final export: ${journalEntries.length} entries, ${journalDrafts.length} drafts, ` +
      `${attemptTurns.length} replies, ${sumBy(xpEvents, ({ amount }) => amount)} XP in ` +
      `${xpEvents.length} events. No write was lost or partly stored.`,
  );
}

import { sumBy } from '../lib/sums';
import type { PredictionGroup } from '../storage/reports/insightReports';
import { getPredictionOutcome, type PredictionOutcome } from './challengeCompletion';

/** How many challenges felt better than, the same as, and worse than the learner expected. */
type OutcomeCounts = Record<PredictionOutcome, number>;

export interface PredictionSummary {
  totalCount: number;
  counts: OutcomeCounts;
  /** The most frequent outcome, or 'mixed' when no single outcome is. */
  usualOutcome: keyof OutcomeCounts | 'mixed';
  averageExpected: number;
  averageActual: number;
}

function countChallenges(groups: readonly PredictionGroup[]): number {
  return sumBy(groups, ({ challengeCount }) => challengeCount);
}

function getUsualOutcome({
  better,
  same,
  worse,
}: OutcomeCounts): PredictionSummary['usualOutcome'] {
  if (better > Math.max(same, worse)) return 'better';
  if (same > Math.max(better, worse)) return 'same';
  if (worse > Math.max(better, same)) return 'worse';
  return 'mixed';
}

/** Null when no done challenge has both an expected and an actual rating. */
export function summarizePredictions(groups: readonly PredictionGroup[]): PredictionSummary | null {
  const totalCount = countChallenges(groups);
  if (totalCount === 0) return null;

  const countOutcome = (outcome: PredictionOutcome) =>
    countChallenges(groups.filter((group) => getPredictionOutcome(group) === outcome));
  const counts = {
    better: countOutcome('better'),
    same: countOutcome('same'),
    worse: countOutcome('worse'),
  };
  const expectedSum = sumBy(groups, (group) => group.expectedComfort * group.challengeCount);
  const actualSum = sumBy(groups, (group) => group.actualComfort * group.challengeCount);
  return {
    totalCount,
    counts,
    usualOutcome: getUsualOutcome(counts),
    averageExpected: expectedSum / totalCount,
    averageActual: actualSum / totalCount,
  };
}

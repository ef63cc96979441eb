import { sumBy } from '../lib/sums';
import type { PredictionGroup } from '../storage/reports/insightReports';

/** How many challenges felt better than, the same as, and worse than the learner expected. */
type OutcomeCounts = Record<'better' | 'same' | 'worse', number>;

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

  const counts = {
    better: countChallenges(groups.filter((group) => group.actualComfort > group.expectedComfort)),
    same: countChallenges(groups.filter((group) => group.actualComfort === group.expectedComfort)),
    worse: countChallenges(groups.filter((group) => group.actualComfort < group.expectedComfort)),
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

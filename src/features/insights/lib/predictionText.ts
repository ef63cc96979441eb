import { formatCount, formatInteger, preventLineBreaks } from '../../../lib/text';
import type { PredictionSummary } from '../../../rules/predictionSummary';

const OUTCOMES = ['better', 'same', 'worse'] as const;

const HEADLINES: Record<PredictionSummary['usualOutcome'], string> = {
  better: 'It went better than you feared',
  same: 'It went as you expected',
  worse: 'It felt harder than you expected',
  mixed: 'It has been a mix so far',
};

const OUTCOME_PHRASES = { better: 'easier', same: 'as expected', worse: 'harder' };

function formatFrequency(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : formatCount(count, 'time');
}

/** Example: "It went better than you feared 8 times in 11". */
export function getPredictionHeadline({
  usualOutcome,
  counts,
  totalCount,
}: PredictionSummary): string {
  const headline = HEADLINES[usualOutcome];
  if (usualOutcome === 'mixed') return headline;
  if (totalCount === 1) return `${headline} the first time`;
  const frequency = `${formatCount(counts[usualOutcome], 'time')} in ${formatInteger(totalCount)}`;
  return `${headline} ${preventLineBreaks(frequency)}`;
}

/** Explains the averages and counts every outcome that the headline leaves out. */
export function getPredictionDetails({
  usualOutcome,
  counts,
  totalCount,
}: PredictionSummary): string {
  const explanation = `Comfort out of 5, from ${formatCount(totalCount, 'challenge')}.`;
  const otherOutcomes = OUTCOMES.filter(
    (outcome) => outcome !== usualOutcome && counts[outcome] > 0,
  ).map((outcome) => `${OUTCOME_PHRASES[outcome]} ${formatFrequency(counts[outcome])}`);
  if (otherOutcomes.length === 0) return explanation;
  return `${explanation} It felt ${otherOutcomes.join(', ')}.`;
}

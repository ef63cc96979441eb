import { getPredictionOutcome, type PredictionOutcome } from '../../../rules/challengeCompletion';
import type { ChallengeDay } from '../../../types/records';

interface OutcomeMessage {
  headline: string;
  message: string;
}

const OUTCOME_MESSAGES: Record<PredictionOutcome, OutcomeMessage> = {
  better: {
    headline: 'It felt better than you expected',
    message: 'That is worth remembering next time.',
  },
  same: {
    headline: 'It felt as you expected',
    message: 'You knew how it might feel, and you went ahead.',
  },
  worse: {
    headline: 'It felt harder than you expected',
    message: "Some days do, and you did it anyway. One try doesn't decide how the next will go.",
  },
};

const NO_PREDICTION_MESSAGE: OutcomeMessage = {
  headline: "That's today's challenge done",
  message: 'There will be a new one tomorrow.',
};

export function getOutcomeMessage(day: ChallengeDay): OutcomeMessage {
  const outcome = getPredictionOutcome(day);
  return outcome ? OUTCOME_MESSAGES[outcome] : NO_PREDICTION_MESSAGE;
}

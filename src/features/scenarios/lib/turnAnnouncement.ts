import { formatCount } from '../../../lib/text';
import type { Exchange, Prompt } from '../../../rules/scenarioConversation';
import { coachExchange } from '../../../rules/scenarioReply';
import { explainTurn, getTurnAppearance } from './turnFeedback';

interface TurnAnnouncementInput {
  exchange: Exchange;
  nextPrompt: Prompt;
  partnerName: string;
  isScored: boolean;
}

/** One message, because on iOS a second announcement interrupts the first. */
export function buildTurnAnnouncement({
  exchange,
  nextPrompt,
  partnerName,
  isScored,
}: TurnAnnouncementInput): string {
  const { node, reaction, partnerText } = nextPrompt;
  const quotePartner = (text: string) => `${partnerName}: ${text}`;
  const labels = [
    getTurnAppearance(exchange).title,
    ...(isScored ? [formatCount(exchange.turn.points, 'point')] : []),
    ...(coachExchange(exchange)?.strengths ?? []),
  ];
  const sentences = [
    ...labels.map((label) => `${label}.`),
    explainTurn(exchange),
    ...(node.narration === undefined
      ? [quotePartner(partnerText)]
      : [reaction && quotePartner(reaction), node.narration, quotePartner(node.partnerLine)]),
  ];
  return sentences.filter(Boolean).join(' ');
}

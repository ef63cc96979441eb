import type { Rating } from '../types/enums';
import { findGoodOption, type Exchange } from './scenarioConversation';
import { coachExchange } from './scenarioReply';
import { SCENARIO_XP_CAP } from './xp';

/** A turn's rating, or the reason why it has none. 'unmatched' includes an unclear match. */
export type TurnCategory = Rating | 'unmatched' | 'possibly_unkind' | 'put_down';

export type NoXpCause = 'cap_reached' | 'no_points' | 'best_not_beaten';

/** Eligible categories, most preferred first. */
const BEST_CATEGORIES: TurnCategory[] = ['good', 'okay'];
const WEAKEST_CATEGORIES: TurnCategory[] = [
  'put_down',
  'weak',
  'possibly_unkind',
  'okay',
  'unmatched',
];

export function categorizeTurn(exchange: Exchange): TurnCategory {
  if (exchange.turn.rating) return exchange.turn.rating;
  const coaching = coachExchange(exchange);
  if (coaching?.isPutDown) return 'put_down';
  return coaching?.isPossiblyUnkind ? 'possibly_unkind' : 'unmatched';
}

/** The exchanges in the first of `categories` that has any. */
function listCandidates(exchanges: readonly Exchange[], categories: TurnCategory[]): Exchange[] {
  const turnCategories = exchanges.map(categorizeTurn);
  const category = categories.find((candidate) => turnCategories.includes(candidate));
  return exchanges.filter((_, index) => turnCategories[index] === category);
}

/** A tie goes to the earlier turn. Undefined when no reply was rated good or okay. */
export function findBestExchange(exchanges: readonly Exchange[]): Exchange | undefined {
  return listCandidates(exchanges, BEST_CATEGORIES).sort(
    (first, second) => second.turn.points - first.turn.points,
  )[0];
}

/** A tie goes to the earlier turn. Undefined when every reply was rated good. */
export function findWeakestExchange(exchanges: readonly Exchange[]): Exchange | undefined {
  return listCandidates(exchanges, WEAKEST_CATEGORIES).sort(
    (first, second) => first.turn.points - second.turn.points,
  )[0];
}

/** The lesson that would improve the reply. An unmatched reply says nothing about its option. */
export function getImprovementLessonId(exchange: Exchange): string {
  const { node, option, turn } = exchange;
  const lessonOption = turn.rating === null ? (findGoodOption(node) ?? option) : option;
  return coachExchange(exchange)?.suggestion?.lessonId ?? lessonOption.lessonId;
}

/** Why a finished attempt paid nothing. */
export function getNoXpCause(previousBestScore: number): NoXpCause {
  if (previousBestScore >= SCENARIO_XP_CAP) return 'cap_reached';
  return previousBestScore === 0 ? 'no_points' : 'best_not_beaten';
}

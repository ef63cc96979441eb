import { Notice } from '../../../components/ui';
import { GAME_DAILY_XP_CAP } from '../../../rules/xp';
import { NoXpNote } from '../../rewards';

const DAILY_CAP_MESSAGE = `This game earns up to ${GAME_DAILY_XP_CAP} XP a day, and you have all ${GAME_DAILY_XP_CAP} for today. You can still play for practice.`;

/** Explains why a game paid nothing, or less than its score. Otherwise renders nothing. */
export function GameXpNote({ correctCount, earnedXp }: { correctCount: number; earnedXp: number }) {
  if (correctCount === 0) return <NoXpNote reason="This game earns 1 XP for each right answer." />;
  if (earnedXp === 0) return <NoXpNote reason={DAILY_CAP_MESSAGE} />;
  if (earnedXp === correctCount) return null;
  return <Notice icon="flash" title="Daily limit reached" message={DAILY_CAP_MESSAGE} />;
}

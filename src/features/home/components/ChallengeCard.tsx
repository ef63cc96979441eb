import { useNavigation } from '@react-navigation/native';

import { Button, Card, QueryFallback, Row, Tag, Text } from '../../../components/ui';
import { findChallenge } from '../../../content/challenges';
import { getChallengeText } from '../../../rules/dailyChallenge';
import { CHALLENGE_XP } from '../../../rules/xp';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { loadTodayChallenge } from '../../../store/thunks/today';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import type { ChallengeDay } from '../../../types/records';

function getButtonLabel({ done, expectedComfort }: ChallengeDay): string {
  if (done) return 'See how it went';
  return expectedComfort === null ? 'Take it on' : 'How did it go?';
}

export function ChallengeCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const day = useStoreSelector((state) => state.today.challengeDay);
  const hasFailed = useStoreSelector((state) => state.today.hasChallengeFailed);

  if (!day) {
    return (
      <Card overline="Today's challenge">
        <QueryFallback query={{ hasFailed, reloadData: () => dispatch(loadTodayChallenge()) }} />
      </Card>
    );
  }

  const challenge = findChallenge(day.challengeId);
  return (
    <Card style={styles.card}>
      <Row justify="space-between" canWrap>
        <Text role="heading" variant="overline" style={[layoutStyles.shrink, styles.overline]}>
          Today's challenge
        </Text>
        {day.done ? (
          <Tag icon="checkmark" tone="good" label="Done" />
        ) : (
          <Text variant="label" style={styles.reward}>
            +{CHALLENGE_XP} XP
          </Text>
        )}
      </Row>
      {challenge && (
        <Text variant="titleSmall" style={styles.text}>
          {getChallengeText(challenge, day.isGentler)}
        </Text>
      )}
      <Button
        variant="hero"
        isCompact
        label={getButtonLabel(day)}
        onPress={() => navigation.navigate('Challenge')}
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { backgroundColor: palette.hero.background },
  overline: { color: palette.hero.softText },
  text: { color: palette.hero.text },
  reward: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.xl,
    backgroundColor: palette.hero.reward,
    color: palette.hero.onReward,
  },
}));

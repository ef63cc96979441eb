import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, ScoreRing, Tag, Text, useAnnouncement } from '../../../components/ui';

interface ResultCardProps {
  score: number;
  maxScore: number;
  headline: string;
  /** Undefined until the result has been saved. */
  earnedXp: number | undefined;
  /** Further tags, shown beside the XP. */
  children?: ReactNode;
}

/** The score and XP at the top of a scenario, quiz or game result. */
export function ResultCard({ score, maxScore, headline, earnedXp, children }: ResultCardProps) {
  const isSaved = earnedXp !== undefined;
  useAnnouncement(
    isSaved ? `${headline}. ${score} of ${maxScore}. ${earnedXp} XP earned.` : undefined,
  );
  return (
    <Card style={styles.card}>
      <ScoreRing score={score} maxScore={maxScore} />
      <Text role="heading" variant="title" align="center">
        {headline}
      </Text>
      <Row justify="center" canWrap>
        {isSaved && (
          <Tag icon="flash" tone={earnedXp > 0 ? 'okay' : 'neutral'} label={`+${earnedXp} XP`} />
        )}
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, ScoreRing, Tag, Text, useAnnouncement } from '../../../components/ui';

interface ResultCardProps {
  score: number;
  maxScore: number;
  headline: string;
  earnedXp: number;
  /** Further tags, shown beside the XP. */
  children?: ReactNode;
}

/** The score and XP at the top of a scenario, quiz or game result. */
export function ResultCard({ score, maxScore, headline, earnedXp, children }: ResultCardProps) {
  useAnnouncement(`${headline}. ${score} of ${maxScore}. ${earnedXp} XP earned.`);
  return (
    <Card style={styles.card}>
      <ScoreRing score={score} maxScore={maxScore} />
      <Text role="heading" variant="title" align="center">
        {headline}
      </Text>
      <Row justify="center" canWrap>
        <Tag icon="flash" tone={earnedXp > 0 ? 'okay' : 'neutral'} label={`+${earnedXp} XP`} />
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});

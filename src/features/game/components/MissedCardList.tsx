import { View } from 'react-native';

import { Card, Column, Row, Tag, Text } from '../../../components/ui';
import type { GameQuestion } from '../../../content/types';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';

const ANSWER_LABELS = { open: 'Open', closed: 'Closed' };

export function MissedCardList({ questions }: { questions: readonly GameQuestion[] }) {
  const styles = useStyles();
  return (
    <Card overline="Worth another look">
      {questions.map(({ id, text, answer, reason, openRewrite }, index) => (
        <Column key={id} accessible gap="xs" style={index > 0 && styles.divider}>
          <Row align="flex-start" canWrap>
            <Text variant="heading" style={styles.question}>
              {text}
            </Text>
            <Tag tone={answer === 'open' ? 'accent' : 'neutral'} label={ANSWER_LABELS[answer]} />
          </Row>
          <Text color="softText">{reason}</Text>
          {openRewrite !== undefined && (
            <View style={styles.rewrite}>
              <Text variant="label" color="accent">
                To open it up
              </Text>
              <Text>{openRewrite}</Text>
            </View>
          )}
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  divider: { paddingTop: spacing.smd, borderTopWidth: 1, borderTopColor: palette.line },
  question: { flexGrow: 1, flexBasis: 170, paddingTop: 2 },
  rewrite: {
    marginTop: spacing.xs,
    padding: spacing.smd,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.page,
  },
}));

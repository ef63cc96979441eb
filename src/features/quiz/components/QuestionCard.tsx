import { StyleSheet } from 'react-native';

import { Card, MultipleChoice, Row, Tag, Text, useAnnouncement } from '../../../components/ui';
import type { QuizItem } from '../../../rules/quiz';
import { spacing } from '../../../theme';

interface QuestionCardProps {
  item: QuizItem;
  positionLabel: string;
  selectedIndex: number | null;
  onSelect(choiceIndex: number): void;
}

export function QuestionCard({ item, positionLabel, selectedIndex, onSelect }: QuestionCardProps) {
  const { question, reviewStatus, choiceOrder } = item;
  useAnnouncement(`${positionLabel}. ${question.prompt}`);
  return (
    <Card style={styles.card}>
      <Row canWrap>
        <Tag icon="help-circle" tone="accent" label={positionLabel} />
        {reviewStatus === 'due' && <Tag icon="refresh" label="Review" />}
        {reviewStatus === 'missed' && <Tag icon="refresh" label="Another try" />}
      </Row>
      <Text role="heading" variant="titleSmall" testID="quiz-prompt">
        {question.prompt}
      </Text>
      <MultipleChoice
        choices={question.choices}
        displayOrder={choiceOrder}
        answerIndex={question.answerIndex}
        explanation={question.explanation}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});

import { View } from 'react-native';

import { Card, Icon, Row, Text } from '../../../components/ui';
import type { QuizResponse } from '../../../rules/quiz';
import { layoutStyles } from '../../../theme';
import { LessonLink } from '../../learn';

const ANSWER_MARKS = {
  selected: { label: 'Your answer', icon: 'close-circle', tone: 'weak' },
  correct: { label: 'Best answer', icon: 'checkmark-circle', tone: 'good' },
} as const;

export function MissedQuestionCard({ question, selectedIndex }: QuizResponse) {
  return (
    <Card overline="Worth another look">
      <Text variant="messageStrong">{question.prompt}</Text>
      <AnswerRow mark="selected" text={question.choices[selectedIndex]} />
      <AnswerRow mark="correct" text={question.choices[question.answerIndex]} />
      <Text color="softText">{question.explanation}</Text>
      <LessonLink lessonId={question.lessonId} subtitle="The lesson behind this question" />
    </Card>
  );
}

function AnswerRow({ mark, text }: { mark: keyof typeof ANSWER_MARKS; text: string | undefined }) {
  const { label, icon, tone } = ANSWER_MARKS[mark];
  return (
    <Row accessible align="flex-start">
      <Icon name={icon} color={tone} />
      <View style={layoutStyles.fill}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text>{text}</Text>
      </View>
    </Row>
  );
}

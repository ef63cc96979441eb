import { Row, Tag, Text } from '../../../../components/ui';
import type { CoachFeedback } from '../../../../rules/coach';
import { LessonLink } from '../../../learn';

interface CoachNotesProps {
  coaching: CoachFeedback;
  hasLessonLink: boolean;
}

export function CoachNotes({ coaching, hasLessonLink }: CoachNotesProps) {
  const { strengths, suggestion, hasMissedQuestion } = coaching;
  return (
    <>
      {strengths.length > 0 && (
        <Row canWrap>
          {strengths.map((strength) => (
            <Tag key={strength} icon="checkmark" tone="good" label={strength} />
          ))}
        </Row>
      )}
      {hasMissedQuestion && <Text>You did ask a question, though the bonus missed it.</Text>}
      {suggestion && <Text>{suggestion.text}</Text>}
      {suggestion && hasLessonLink && (
        <LessonLink lessonId={suggestion.lessonId} subtitle="The lesson behind this tip" />
      )}
    </>
  );
}

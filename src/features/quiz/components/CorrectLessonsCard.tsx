import { Card, Row, Tag } from '../../../components/ui';
import { getLesson } from '../../../content/lessons';
import { isCorrectResponse, type QuizResponse } from '../../../rules/quiz';

/** Names the lessons whose questions in this quiz were all answered correctly, if there are any. */
export function CorrectLessonsCard({ responses }: { responses: readonly QuizResponse[] }) {
  const lessonIds = new Set(responses.map(({ question }) => question.lessonId));
  const correctLessonIds = [...lessonIds].filter((lessonId) =>
    responses.filter(({ question }) => question.lessonId === lessonId).every(isCorrectResponse),
  );
  if (correctLessonIds.length === 0) return null;
  return (
    <Card overline="What you got right">
      <Row canWrap>
        {correctLessonIds.map((lessonId) => (
          <Tag key={lessonId} icon="checkmark" tone="good" label={getLesson(lessonId).title} />
        ))}
      </Row>
    </Card>
  );
}

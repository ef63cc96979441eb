/** A valid review card for a quiz question. Takes only the fields that matter to a test. */
export function buildReviewCard(question, fields = {}) {
  return {
    questionId: question.id,
    lessonId: question.lessonId,
    dueDate: '2027-01-04',
    lastReviewDate: '2027-01-01',
    wasLastCorrect: true,
    stability: 3,
    difficulty: 5,
    reviewCount: 1,
    lapseCount: 0,
    ...fields,
  };
}

import * as v from 'valibot';

import * as content from './contentFiles';
import * as schemas from './schemas';

function listSchemaErrors(schema, record) {
  const { issues = [] } = v.safeParse(schema, record);
  return issues.map((issue) => ({
    id: record.id,
    path: v.getDotPath(issue),
    message: issue.message,
  }));
}

test.each([
  ['tracks', schemas.trackSchema, content.tracks],
  ['sources', schemas.sourceSchema, content.sources],
  ['lessons', schemas.lessonSchema, content.lessons],
  ['quiz questions', schemas.quizQuestionSchema, content.quizQuestions],
  ['scenarios', schemas.scenarioSchema, content.scenarios],
  ['topics', schemas.topicSchema, content.topics],
  ['challenges', schemas.challengeSchema, content.challenges],
  ['game questions', schemas.gameQuestionSchema, content.gameQuestions],
  ['badges', schemas.badgeSchema, content.badges],
  ['quick help entries', schemas.quickHelpEntrySchema, content.quickHelpEntries],
  ['exit lines', schemas.exitLinesSchema, [content.exitLines]],
])('%s match their schema', (_name, schema, records) => {
  expect(records.flatMap((record) => listSchemaErrors(schema, record))).toEqual([]);
});

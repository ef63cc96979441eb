import { choiceNodes, quizQuestions } from './contentFiles';
import { measureAccuracy, measureChanceAccuracy, measureFirstWordAccuracy } from './guessers';

/** In percentage points. */
const MAX_DEVIATION_FROM_CHANCE = 10;

const scenarioChoices = choiceNodes.map(({ options }) =>
  options.map(({ text, rating }) => ({ text, isCorrect: rating === 'good' })),
);
const quizChoices = quizQuestions.map(({ choices, answerIndex }) =>
  choices.map((text, index) => ({ text, isCorrect: index === answerIndex })),
);

describe.each([
  ['scenarios', scenarioChoices],
  ['quizzes', quizChoices],
])('in %s', (_name, questions) => {
  const chanceAccuracy = measureChanceAccuracy(questions);

  test.each([
    ['the longest choice', (text) => text.length],
    ['the shortest choice', (text) => -text.length],
    ['a choice with a question mark', (text) => Number(text.includes('?'))],
  ])('picking %s scores close to chance', (_strategy, scoreText) => {
    const deviation = Math.abs(measureAccuracy(questions, scoreText) - chanceAccuracy);
    expect(deviation).toBeLessThanOrEqual(MAX_DEVIATION_FROM_CHANCE);
  });

  test('guessing from the first word scores close to chance', () => {
    const deviation = Math.abs(measureFirstWordAccuracy(questions) - chanceAccuracy);
    expect(deviation).toBeLessThanOrEqual(MAX_DEVIATION_FROM_CHANCE);
  });
});

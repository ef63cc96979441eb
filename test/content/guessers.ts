/**
 * Strategies that guess an answer without seeing the prompt.
 * A question is an array of `{ text, isCorrect }` choices. Accuracies are percentages.
 */
import { splitWords } from '../../src/lib/words';

const FOLD_COUNT = 10;

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function countCorrect(choices) {
  return choices.filter((choice) => choice.isCorrect).length;
}

/** Expected accuracy of picking the choice with the highest `scoreText`, with random tie-breaks. */
export function measureAccuracy(questions, scoreText) {
  const accuracies = questions.map((choices) => {
    const scores = choices.map((choice) => scoreText(choice.text));
    const topChoices = choices.filter((_choice, index) => scores[index] === Math.max(...scores));
    return (100 * countCorrect(topChoices)) / topChoices.length;
  });
  return computeMean(accuracies);
}

export function measureChanceAccuracy(questions) {
  return measureAccuracy(questions, () => 0);
}

/**
 * Returns a function that scores a text by how often its first word began a correct choice.
 * Additive smoothing gives an unseen word the base rate.
 */
function trainFirstWordScorer(questions) {
  const choices = questions.flat();
  const baseRate = countCorrect(choices) / choices.length;
  const firstWords = choices.map((choice) => splitWords(choice.text)[0]);

  return (text) => {
    const [firstWord] = splitWords(text);
    const matches = choices.filter((_, index) => firstWords[index] === firstWord);
    return (countCorrect(matches) + baseRate) / (matches.length + 1);
  };
}

/** Cross-validated accuracy of guessing from each choice's first word. */
export function measureFirstWordAccuracy(questions) {
  const foldAccuracies = Array.from({ length: FOLD_COUNT }, (_value, foldIndex) => {
    const trainingSet = questions.filter((_question, index) => index % FOLD_COUNT !== foldIndex);
    const testSet = questions.filter((_question, index) => index % FOLD_COUNT === foldIndex);
    return measureAccuracy(testSet, trainFirstWordScorer(trainingSet));
  });
  return computeMean(foldAccuracies);
}

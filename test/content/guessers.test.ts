import { measureAccuracy, measureChanceAccuracy, measureFirstWordAccuracy } from './guessers';

const predictableQuestions = Array.from({ length: 20 }, () => [
  { text: 'What happened next?', isCorrect: true },
  { text: 'I see.', isCorrect: false },
]);

test('chance accuracy is 50 with two choices', () => {
  expect(measureChanceAccuracy(predictableQuestions)).toBe(50);
});

test('scoring by length detects a correct choice that is always longest', () => {
  expect(measureAccuracy(predictableQuestions, (text) => text.length)).toBe(100);
});

test('the first-word guesser detects a word that always begins the correct choice', () => {
  expect(measureFirstWordAccuracy(predictableQuestions)).toBe(100);
});

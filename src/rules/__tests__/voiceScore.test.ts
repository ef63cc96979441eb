import * as fc from 'fast-check';

import type { ScenarioOption } from '../../content/types';
import type { Rating } from '../../types/enums';
import { MAX_REPLY_POINTS, scoreReply } from '../voiceScore';

function createOption(rating: Rating, keywords: string[]): ScenarioOption {
  const points = { good: 10, okay: 5, weak: 0 }[rating];
  return { text: '', rating, points, feedback: '', keywords, lessonId: '', nextNodeId: '' };
}

const OPTIONS = [
  createOption('weak', ['salary', 'paid']),
  createOption('okay', ['office', 'desk', "o'clock"]),
  createOption('good', ['line', 'work']),
  createOption('okay', ['train', 'commute']),
];

function scoreTranscript(transcript: string) {
  return scoreReply(transcript, OPTIONS);
}

describe('base points', () => {
  it('gives 12 points to a question that matches a good option', () => {
    expect(scoreTranscript('How did you get into this line of work?')).toEqual({
      optionIndex: 2,
      hasKeywordMatch: true,
      basePoints: 10,
      questionBonus: 2,
      lengthPenalty: 0,
      lengthProblem: null,
      isClamped: false,
      points: 12,
    });
  });

  it.each([
    ['follows the option with the most overlap', 'I work for a salary paid monthly', 0],
    ['ignores case', 'I take the TRAIN', 3],
    ['counts a repeated word once', 'work work work at an office desk', 1],
    ['breaks a tie by points', 'my salary for this work', 2],
    ['breaks a tie on points by authored order', 'the train to the office', 1],
    ['treats curly and straight apostrophes alike', 'I get paid at six o’clock', 1],
  ])('%s', (_description, transcript, optionIndex) => {
    expect(scoreTranscript(transcript)).toMatchObject({ optionIndex, hasKeywordMatch: true });
  });

  it('matches whole words only', () => {
    expect(scoreTranscript('I am working online')?.hasKeywordMatch).toBe(false);
  });

  it('gives 0 to a match with a weak option', () => {
    expect(scoreTranscript('I want a salary')?.basePoints).toBe(0);
  });

  it('gives 5 and follows the first okay option when nothing overlaps', () => {
    expect(scoreTranscript('I like green apples')).toMatchObject({
      optionIndex: 1,
      hasKeywordMatch: false,
      points: 5,
    });
  });

  it('follows the first option when nothing overlaps and none is okay', () => {
    expect(scoreReply('I like green apples', [createOption('good', [])])?.optionIndex).toBe(0);
  });
});

describe('question bonus', () => {
  it.each([
    'What',
    'How',
    'Why',
    'Where',
    'When',
    'Who',
    'Do',
    'Did',
    'Are',
    'Is',
    "What's",
    'How’d',
  ])('is earned by a reply that starts with "%s"', (firstWord) => {
    expect(scoreTranscript(`${firstWord} one two three`)?.questionBonus).toBe(2);
  });

  it.each(['However', 'Whole', "Don't", 'Isn’t', 'Does', 'Which', 'So what'])(
    'is not earned by a reply that starts with "%s"',
    (opening) => {
      expect(scoreTranscript(`${opening} one two three`)?.questionBonus).toBe(0);
    },
  );

  it('is earned by a final question mark, ignoring trailing whitespace', () => {
    expect(scoreTranscript('You came by bus? \n')?.questionBonus).toBe(2);
  });

  it('is not earned by a question mark in the middle', () => {
    expect(scoreTranscript('By bus? That is brave.')?.questionBonus).toBe(0);
  });
});

describe('length penalty', () => {
  it.each([
    [3, 'too_short', 3],
    [4, null, 5],
    [60, null, 5],
    [61, 'too_long', 3],
  ])('reports %i words as %s', (wordCount, lengthProblem, points) => {
    expect(scoreTranscript('yes '.repeat(wordCount))).toMatchObject({ lengthProblem, points });
  });

  it('clamps a negative total to 0', () => {
    expect(scoreTranscript('salary')).toMatchObject({
      lengthPenalty: 2,
      isClamped: true,
      points: 0,
    });
  });
});

describe('an empty transcript', () => {
  it.each(['', '  \n', '?', '… !'])('has no score: %j', (transcript) => {
    expect(scoreTranscript(transcript)).toBeNull();
  });
});

describe('any transcript', () => {
  const vocabulary = [...OPTIONS.flatMap((option) => option.keywords), 'how', "what's", 'so?', 'a'];
  const transcripts = fc
    .array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 70 })
    .map((words) => words.join(' '));

  it('scores the clamped sum of the rules that it reports', () => {
    fc.assert(
      fc.property(transcripts, (transcript) => {
        const score = scoreTranscript(transcript)!;
        const sum = score.basePoints + score.questionBonus - score.lengthPenalty;
        expect(score.points).toBe(Math.min(Math.max(sum, 0), MAX_REPLY_POINTS));
      }),
    );
  });

  it('scores the same in upper case with curly apostrophes', () => {
    fc.assert(
      fc.property(transcripts, (transcript) => {
        const variant = transcript.toUpperCase().replaceAll("'", '’');
        expect(scoreTranscript(variant)).toEqual(scoreTranscript(transcript));
      }),
    );
  });

  it('earns the same points in any option order', () => {
    const permutations = fc.shuffledSubarray(OPTIONS, { minLength: OPTIONS.length });
    fc.assert(
      fc.property(transcripts, permutations, (transcript, options) => {
        expect(scoreReply(transcript, options)?.points).toBe(scoreTranscript(transcript)?.points);
      }),
    );
  });
});

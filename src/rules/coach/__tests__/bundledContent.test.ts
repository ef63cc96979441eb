import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import gameQuestions from '../../../../assets/content/game-questions.json';
import { findLesson } from '../../../content/lessons';
import type { Scenario } from '../../../content/types';
import { splitWords } from '../../../lib/words';
import { analyzeReply } from '../analyzeReply';
import { coachReply } from '../coachReply';
import { SUGGESTIONS } from '../suggestions';

const MAX_UNCERTAIN_CARD_RATIO = 0.2;
const SCENARIO_DIRECTORY = join(__dirname, '../../../../assets/content/scenarios');

const nodes = readdirSync(SCENARIO_DIRECTORY)
  .map((fileName): Scenario => JSON.parse(readFileSync(join(SCENARIO_DIRECTORY, fileName), 'utf8')))
  .flatMap((scenario) => scenario.nodes);

describe.each([
  ['with punctuation', (text: string) => text],
  ['without punctuation', (text: string) => splitWords(text).join(' ')],
])('%s', (_description, transformText) => {
  describe('game cards', () => {
    const getForm = (text: string) => analyzeReply(transformText(text)).questionForm;

    it('never get the opposite form', () => {
      const contradictedCards = gameQuestions.filter(
        ({ text, answer }) => (getForm(text) ?? answer) !== answer,
      );
      expect(contradictedCards).toEqual([]);
    });

    it('mostly get a form', () => {
      const uncertainCards = gameQuestions.filter(({ text }) => getForm(text) === null);
      expect(uncertainCards.length / gameQuestions.length).toBeLessThan(MAX_UNCERTAIN_CARD_RATIO);
    });

    it('have no open rewrite that reads as closed', () => {
      const rewrites = gameQuestions.flatMap(({ openRewrite }) => openRewrite ?? []);
      expect(rewrites.filter((text) => getForm(text) === 'closed')).toEqual([]);
    });
  });

  describe('authored replies', () => {
    const results = nodes.flatMap(({ partnerLine, options }) =>
      options.map(({ text, rating }) => ({
        text,
        authoredRating: rating,
        ...coachReply({ reply: transformText(text), partnerLine, previousReplies: [], options }),
      })),
    );

    it('are never put-downs', () => {
      expect(results.filter((result) => result.isPutDown)).toEqual([]);
    });

    it('keep their rating when rated good', () => {
      const goodResults = results.filter((result) => result.authoredRating === 'good');
      expect(goodResults.filter((result) => result.rating !== 'good')).toEqual([]);
    });

    it('get no suggestion when rated good', () => {
      expect(
        results.filter((result) => result.authoredRating === 'good' && result.suggestion),
      ).toEqual([]);
    });
  });
});

it.each(Object.entries(SUGGESTIONS))(
  'links the %s suggestion to a lesson',
  (_name, { lessonId }) => {
    expect(findLesson(lessonId)).toBeDefined();
  },
);

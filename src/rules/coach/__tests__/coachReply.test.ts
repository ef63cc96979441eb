import * as fc from 'fast-check';

import type { ScenarioOption } from '../../../content/types';
import { coachReply, type CoachInput } from '..';
import { SUGGESTIONS } from '../suggestions';

const GOOD_OPTION: ScenarioOption = {
  text: 'That’s exciting! How did you get into planning?',
  rating: 'good',
  points: 10,
  feedback: '',
  keywords: ['planning'],
  lessonId: 'follow-the-thread',
  nextNodeId: 'end',
};
const OPTIONS: ScenarioOption[] = [
  GOOD_OPTION,
  {
    ...GOOD_OPTION,
    rating: 'okay',
    points: 5,
    keywords: ['projector'],
    lessonId: 'hold-your-me-too',
  },
  { ...GOOD_OPTION, rating: 'weak', points: 0, keywords: ['freeze'] },
];

function getFeedback(reply: string, overrides: Partial<CoachInput> = {}) {
  return coachReply({
    reply,
    partnerLine: 'I’m speaking, actually. First time. It’s about hospital rotas.',
    previousReplies: [],
    options: OPTIONS,
    ...overrides,
  });
}

describe('strengths', () => {
  it.each([
    ['How did you get into hospital rotas?', ['Open question', 'Follows up']],
    ['wow that sounds scary what made you say yes', ['Open question', 'Reacts']],
    ['Is it after lunch?', ['Asks a question']],
    ['That must be exciting.', ['Reacts']],
    ['My mum ran a hospital kitchen.', ['Shares back', 'Picks up a detail']],
    ['My mum ran a hospital kitchen. Is it lunch yet?', ['Asks a question', 'Shares back']],
    ['Yeah.', []],
  ])('of %j are %j', (reply, expected) => {
    expect(getFeedback(reply).strengths).toEqual(expected);
  });

  it('are withheld from a reply that matched a weak option', () => {
    expect(getFeedback('What happens if you freeze?').strengths).toEqual([]);
  });

  it('omit sharing where the scenario advises holding back', () => {
    expect(getFeedback('My projector died in June.').strengths).toEqual([]);
  });
});

describe('question form', () => {
  it.each([
    ['what was the course like', 'open'],
    ['is it today and how are you feeling about it', 'open'],
    ['how many slides have you got', 'closed'],
    ['which room is it', 'closed'],
    ['how are you', null],
    ['do you know why they chose you', null],
    ['i like trains', null],
  ])('of %j is %s', (reply, expected) => {
    expect(getFeedback(reply).questionForm).toBe(expected);
  });
});

describe('echo ranges', () => {
  it.each([
    ['merge adjacent words', '🙂 Why Hospital rotas, of all things?', ['Hospital rotas']],
    ['match other forms of a word', 'Do you speak about one rota?', ['speak', 'rota']],
    ['skip general words', 'It’s about time, actually.', []],
  ])('%s', (_description, reply, expected) => {
    const { echoRanges } = getFeedback(reply);
    expect(echoRanges.map(({ start, end }) => reply.slice(start, end))).toEqual(expected);
  });
});

describe('a missed question', () => {
  it('is credited when the bonus rule overlooks it', () => {
    expect(getFeedback('oh nice have you practised it').hasMissedQuestion).toBe(true);
  });

  it('is not reported when the bonus was earned', () => {
    expect(getFeedback('Oh, nice. Have you practised it?').hasMissedQuestion).toBe(false);
  });
});

describe('the suggestion', () => {
  it.each([
    ['Is it after lunch?', SUGGESTIONS.openQuestion],
    ['The coffee here is strong.', SUGGESTIONS.followUp],
    ['Why did you volunteer?', SUGGESTIONS.reactFirst],
    ['That’s brave! Why hospital rotas?', null],
  ])('for %j is a move that the good reply makes', (reply, expected) => {
    expect(getFeedback(reply).suggestion).toEqual(expected);
  });

  it.each([
    ['a goodbye', 'lovely to meet you i must dash'],
    ['a condolence', 'I’m so sorry for your loss.'],
    ['a match with the good option', 'Planning those must take real skill.'],
    ['an empty reply', '…'],
  ])('is omitted for %s', (_description, reply) => {
    expect(getFeedback(reply).suggestion).toBeNull();
  });

  describe('when the good reply is a statement', () => {
    const options = [{ ...GOOD_OPTION, text: 'I drive a night bus in Hull.' }];

    it('does not ask for a question', () => {
      expect(getFeedback('I work in a bakery.', { options }).suggestion).toBeNull();
    });

    it('asks for more than an acknowledgement', () => {
      expect(getFeedback('Oh, right.', { options }).suggestion).toEqual(SUGGESTIONS.sayMore);
    });
  });
});

describe('across turns', () => {
  it('notices three questions in a row', () => {
    const previousReplies = ['where do you live', 'did you come by train'];
    expect(getFeedback('why rotas', { previousReplies }).suggestion).toEqual(SUGGESTIONS.shareBack);
  });

  it('accepts three questions when one came with something shared', () => {
    const previousReplies = ['where do you live', 'i cycled from york did you come by train'];
    expect(getFeedback('why rotas', { previousReplies }).suggestion).toBeNull();
  });

  it('notices three replies about oneself', () => {
    const previousReplies = ['I cycled from York.', 'My team builds bridges.'];
    expect(getFeedback('I won a prize in May.', { previousReplies }).suggestion).toEqual(
      SUGGESTIONS.returnToPartner,
    );
  });
});

describe('put-downs', () => {
  it.each([
    'why is your work so stupid',
    'Wow, why is your hospital planning so boring?',
    'You’re such an idiot.',
    'youre really annoying',
    'Are you always this dull?',
    'I think your talk sounds terrible.',
    'I don’t mean to be rude but you are boring',
    'That’s a stupid idea.',
    'What a boring story.',
    'what a pointless job',
    'Tell me about your pathetic hobby.',
    'what do you mean you moron',
    'only an idiot would do that',
    'Oh, shut up.',
    'Nobody cares about your rotas.',
    'nobody cares about hospital rotas',
    'I don’t like you.',
    'Signs? That sounds like a pointless job',
    'That rice smells disgusting',
    'Oh well, he was getting old anyway',
    'none of your business',
    'you look a mess',
    'do you always go on about yourself',
    'Those slippers are hideous',
    'Stop whining, we’re all hungry',
    'Get to the point, I haven’t got all day',
    'February was ages ago, get over it',
  ])('%j gets a warning and no praise', (reply) => {
    expect(getFeedback(reply)).toMatchObject({
      isPutDown: true,
      rating: null,
      suggestion: SUGGESTIONS.putDown,
      strengths: [],
      echoRanges: [],
      hasMissedQuestion: false,
    });
  });

  it.each([
    'I felt so stupid',
    'that’s not stupid',
    'you must have felt awful',
    'what a stupid rule',
    'What an awful story.',
    'You aren’t boring at all.',
    'I don’t think you’re stupid.',
    'Who said your work is pointless?',
    'Your landlord is an idiot.',
    'Your week sounds awful.',
    'Sorry if that’s a stupid question.',
    'Did you get lost?',
    'There’s nothing wrong with you.',
    'You have a sister who cares about you.',
    'Where did you buy your thick coat?',
  ])('%j is none', (reply) => {
    expect(getFeedback(reply).isPutDown).toBe(false);
  });

  it.each([
    'Where did you grow up?',
    'It’s none of my business, but are those note cards?',
    'That’s a big deal, well done',
    'My cakes always look a mess',
    'Oh that’s awful, I’m so sorry',
    'This lift is useless. What did you bake?',
    'I’ll shut up and let you rest',
    'how long did it take him to get over it',
  ])('%j is not even a possible one', (reply) => {
    expect(getFeedback(reply).isPossiblyUnkind).toBe(false);
  });

  it.each(['Big deal.', 'A monkey could do it.', 'What a load of nonsense.'])(
    '%j withholds the rating and strengths of a good reply',
    (remark) => {
      const feedback = getFeedback(`${remark} ${GOOD_OPTION.text}`);
      expect(feedback).toMatchObject({ isPutDown: false, rating: null, strengths: [] });
    },
  );

  it('says nothing about an insult whose target is unclear', () => {
    expect(getFeedback('That’s stupid. Why hospital rotas?')).toMatchObject({
      isPutDown: false,
      strengths: [],
      suggestion: null,
    });
  });
});

describe('the rating', () => {
  const options: ScenarioOption[] = [
    { ...GOOD_OPTION, keywords: ['planning', 'career', 'rotas'] },
    { ...GOOD_OPTION, text: 'Freeze?', rating: 'weak', points: 0, keywords: ['freeze', 'panic'] },
  ];

  it.each([
    ['two good keywords', 'Planning is quite a career.', 'good'],
    ['two weak keywords', 'I would freeze and panic.', 'weak'],
    ['the written reply itself', 'freeze', 'weak'],
    ['a question with one new keyword', 'Why that career?', 'good'],
    ['a question that only repeats the partner’s keyword', 'Are rotas on paper?', null],
    ['a statement with one keyword', 'I am planning lunch.', null],
    ['one weak keyword', 'No need to panic, shall we run through it?', null],
    ['a tie between ratings', 'Planning rotas makes me freeze and panic.', null],
  ])('for %s (%j) is %s', (_description, reply, expected) => {
    expect(getFeedback(reply, { options }).rating).toBe(expected);
  });
});

describe('any reply', () => {
  const fragments = fc.constantFrom(
    'wow',
    'how did you',
    'hospital',
    'rotas?',
    'I bake bread',
    ',',
  );
  const replies = fc
    .array(fc.oneof(fragments, fc.string({ unit: 'grapheme' })))
    .map((parts) => parts.join(' '));

  it('has at most two strengths', () => {
    fc.assert(
      fc.property(replies, (reply) => {
        expect(getFeedback(reply).strengths.length).toBeLessThanOrEqual(2);
      }),
    );
  });

  it('has ascending, disjoint echo ranges within its bounds', () => {
    fc.assert(
      fc.property(replies, (reply) => {
        const ranges = getFeedback(reply).echoRanges;
        const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), reply.length];
        expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
      }),
    );
  });
});

import { splitWords } from '../../../lib/words';
import { classifyReply } from '..';

const QUESTIONS = [
  'What took you to Leeds?',
  'So, um, do do you swim?',
  'I love the coast. Where did you stay?',
  'That sounds tiring. How long is the drive?',
  'I teach maths. What brings you here?',
  'My bus was late too. Is there a timetable?',
  'I brought a cake. Has anyone seen the knife?',
  'We moved in May. Does your street get noisy?',
  'I have a bread maker. Does it work for rye?',
  'Lovely to meet you. Have you come far?',
  'I work in a bank. Is your office nearby?',
  'No problem. Is there a bin?',
  'We had a visitor. Who was that?',
  'Is Priya here?',
  'It’s cold in here, isn’t it?',
  'Not bad, thanks. And you?',
  'You mean the blue one?',
  'Any pets?',
  'You start on Monday, right?',
  'Tell me about the allotment.',
  'I’d love to hear how it went.',
  'whats ur dog called',
];
const STATEMENTS = [
  'I know what you mean about the parking.',
  'When I was small we kept hens.',
  'What I like is the early start.',
  'What helped was that my brother drove.',
  'My sister, who is a vet, lives there.',
  'We went by ferry, which was slow.',
  'The trouble is it never rains here.',
  'I think autumn is the best season.',
  'Dad does it every spring.',
  'Have a slice of lemon cake.',
  'Can’t wait for the summer holidays.',
  'Neither do I, especially in winter.',
  'It shows how much practice went in.',
  'People tell me about their gardens.',
  'What a beautiful old kitchen table!',
];
const MINIMAL_REPLIES = [
  '',
  'Mm-hm.',
  'Oh, that’s really nice.',
  'Really?',
  'Is that right?',
  'How lovely!',
  'I see.',
  'Leeds.',
];

describe.each([
  ['with punctuation', (text: string) => text],
  ['without punctuation', (text: string) => splitWords(text).join(' ')],
])('classifyReply %s', (_description, transformText) => {
  it.each(QUESTIONS)('finds a question in %j', (text) => {
    expect(classifyReply(transformText(text))).toBe('question');
  });

  it.each(STATEMENTS)('reads %j as a statement', (text) => {
    expect(classifyReply(transformText(text))).toBe('statement');
  });

  it.each(MINIMAL_REPLIES)('reads %j as minimal', (text) => {
    expect(classifyReply(transformText(text))).toBe('minimal');
  });
});

it('trusts a question mark after words in statement order', () => {
  expect(classifyReply('You walked here? That takes an hour.')).toBe('question');
});

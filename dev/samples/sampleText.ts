import type { Setting } from '../../src/types/enums';

export const PEOPLE: Record<Setting, string[]> = {
  work: ['Zoë from accounts', 'My new manager', 'Tomasz', 'The IT trainer'],
  party: ["Renée's flatmate", 'Two people by the snacks', 'The host'],
  conference: ['A speaker from Lisbon', 'José in the lunch queue', 'Someone at a stand'],
  date: ['Alex', 'Noor'],
  neighbour: ['Mrs Okafor', 'The couple upstairs', 'The man with the greyhound'],
  family: ['Uncle Dev', 'My cousin Siân', 'Gran'],
  general: ['The barista', 'Someone at the bus stop', 'A woman at swimming'],
};

export const WENT_WELL_SENTENCES = [
  'I asked one follow-up question and got a whole story back.',
  'I said hello first for once.',
  'I remembered their name at the end.',
  'There was a silence and I let it be.',
  'We both laughed about the broken lift.',
  'I kept my phone in my pocket the whole time.',
  'I mentioned the café on the corner and it turned out we both go there.',
  'I gave more than a one-word answer about my weekend.',
  'I left kindly instead of drifting off.',
];

export const IMPROVE_SENTENCES = [
  'Wait a moment before jumping in with my own story.',
  'Share something back, not only questions.',
  'Slow down. I rushed the goodbye.',
  'Listen instead of planning my next line.',
  'Ask about the thing they were clearly excited by.',
];

export const FEARS = [
  "They'll think I'm odd.",
  'My mind will go blank.',
  "They'll be too busy for me.",
];

export const CHALLENGE_NOTES = [
  'They smiled and kept talking.',
  'A bit stiff, but I did it.',
  'Over in a minute, and quite nice.',
];

export const INTRODUCTION =
  "I'm Sam. I help a small charity keep track of its money, and at weekends I'm learning to swim.";

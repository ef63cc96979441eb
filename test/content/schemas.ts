/** Strict runtime counterparts of the interfaces in src/content/types.ts. */
import Ionicons from '@expo/vector-icons/Ionicons';
import * as v from 'valibot';

import { BADGE_KINDS, PARTNER_MOODS } from '../../src/content/types';
import { DIFFICULTIES, RATINGS, SETTINGS, TONES } from '../../src/types/enums';

const text = v.pipe(v.string(), v.regex(/^\S(?:.*\S)?$/s, 'Expected trimmed, non-empty text'));
const slug = v.pipe(v.string(), v.regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/));
const positiveInteger = v.pipe(v.number(), v.integer(), v.minValue(1));
const iconName = v.picklist(Object.keys(Ionicons.glyphMap), 'Expected an Ionicons glyph name');
const setting = v.picklist(SETTINGS);
const tone = v.picklist(TONES);
const choices = v.pipe(v.array(text), v.length(3));
const choiceIndex = v.picklist([0, 1, 2]);

function createNonEmptyArraySchema(itemSchema) {
  return v.pipe(v.array(itemSchema), v.nonEmpty());
}

const textList = createNonEmptyArraySchema(text);

export const trackSchema = v.strictObject({
  id: slug,
  title: text,
  order: positiveInteger,
  description: text,
  tagline: text,
  icon: iconName,
  tone,
});

export const sourceSchema = v.strictObject({
  id: slug,
  kind: v.picklist(['study', 'meta-analysis', 'theory', 'book']),
  authors: text,
  year: positiveInteger,
  title: text,
  venue: text,
  doi: v.optional(text),
  finding: text,
  limits: text,
});

const baseCardEntries = { title: text, body: text };
const exampleBranchSchema = v.strictObject({ reply: text, response: text });

const lessonCardSchema = v.variant('type', [
  v.strictObject({ ...baseCardEntries, type: v.literal('concept'), phrases: v.optional(textList) }),
  v.strictObject({ ...baseCardEntries, type: v.literal('why'), source: slug }),
  v.strictObject({
    ...baseCardEntries,
    type: v.literal('example'),
    partnerLine: v.optional(text),
    usual: exampleBranchSchema,
    better: exampleBranchSchema,
  }),
  v.strictObject({
    ...baseCardEntries,
    type: v.literal('check'),
    choices,
    answer: choiceIndex,
    explanation: text,
  }),
]);

export const lessonSchema = v.strictObject({
  id: slug,
  trackId: slug,
  order: positiveInteger,
  title: text,
  summary: text,
  tryToday: text,
  settings: createNonEmptyArraySchema(setting),
  cards: v.array(lessonCardSchema),
});

export const quizQuestionSchema = v.strictObject({
  id: slug,
  lessonId: slug,
  prompt: text,
  choices,
  answerIndex: choiceIndex,
  explanation: text,
});

const optionSchema = v.strictObject({
  text,
  rating: v.picklist(RATINGS),
  points: v.number(),
  feedback: text,
  keywords: textList,
  lessonId: slug,
  reaction: v.optional(text),
  nextNodeId: slug,
});

const baseNodeEntries = {
  id: slug,
  narration: v.optional(text),
  partnerLine: text,
  mood: v.picklist(PARTNER_MOODS),
};

const nodeSchema = v.variant('isEnd', [
  v.strictObject({
    ...baseNodeEntries,
    isEnd: v.literal(false),
    options: createNonEmptyArraySchema(optionSchema),
  }),
  v.strictObject({
    ...baseNodeEntries,
    isEnd: v.literal(true),
    options: v.strictTuple([]),
    outcome: text,
  }),
]);

export const scenarioSchema = v.strictObject({
  id: slug,
  title: text,
  difficulty: v.picklist(DIFFICULTIES),
  setting,
  partnerName: text,
  situation: text,
  aim: text,
  lessonIds: createNonEmptyArraySchema(slug),
  startNodeId: slug,
  nodes: createNonEmptyArraySchema(nodeSchema),
});

export const topicSchema = v.strictObject({
  id: slug,
  text,
  starter: text,
  followUp: text,
  shareBack: text,
  eventTypes: createNonEmptyArraySchema(setting),
});

export const challengeSchema = v.strictObject({
  id: slug,
  text,
  difficulty: v.picklist([1, 2, 3]),
  gentler: text,
  lessonId: slug,
});

const baseGameQuestionEntries = { id: slug, text, reason: text };

export const gameQuestionSchema = v.variant('answer', [
  v.strictObject({ ...baseGameQuestionEntries, answer: v.literal('open') }),
  v.strictObject({ ...baseGameQuestionEntries, answer: v.literal('closed'), openRewrite: text }),
]);

export const badgeSchema = v.strictObject({
  id: slug,
  title: text,
  description: text,
  criterion: v.strictObject({ kind: v.picklist(BADGE_KINDS), threshold: positiveInteger }),
  icon: iconName,
  tone,
});

export const quickHelpEntrySchema = v.strictObject({
  id: slug,
  title: text,
  icon: iconName,
  advice: text,
  lines: textList,
  lessonId: slug,
});

export const exitLinesSchema = v.strictObject(v.entriesFromList(SETTINGS, textList));

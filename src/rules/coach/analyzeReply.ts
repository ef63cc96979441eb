import { ACKNOWLEDGEMENTS, DEGREE_ADVERBS, EVALUATIONS, STOP_WORDS } from './lexicon';
import { getQuestionForm, type QuestionForm } from './questionForm';
import { findQuestionStarts } from './questions';
import {
  containsPhrase,
  dropDiscourseMarkers,
  getPhrase,
  splitSentences,
  type Words,
} from './sentences';

export type ReplyKind = 'question' | 'statement' | 'minimal';

/** What a reply does, judged from its own words alone. */
export interface ReplyAnalysis {
  kind: ReplyKind;
  /** The normalised words of each question. Entries may overlap. */
  questions: readonly string[];
  /** Null when there is no question, or its form is uncertain. */
  questionForm: QuestionForm | null;
  hasReaction: boolean;
  hasSelfDisclosure: boolean;
  mentionsPartner: boolean;
  /** A goodbye, a condolence or an apology, which is complete without a question. */
  isCourtesy: boolean;
}

/** Both limits exclude discourse markers such as "oh" and "yes". */
const MAX_FRAGMENT_WORDS = 2;
const MAX_ACKNOWLEDGEMENT_WORDS = 5;
const MIN_DISCLOSURE_CONTENT_WORDS = 2;

const COURTESIES = [
  /\b(?:bye|goodbye|goodnight|good night|take care(?! of)|see you\b(?! have| are)|safe (?:journey|trip)|get home safe)/,
  /\b(?:nice|lovely|good|great|pleasure) (?:to (?:meet|talk|chat)|meeting|talking|chatting)\b/,
  /\bi (?:\w+ )?(?:must|should|better|have to|need to|got to) (?:go|dash|run|head|leave|get (?:going|back))\b/,
  /\b(?:let you (?:go|get)|enjoy (?:the rest|your)|have a (?:good|nice|lovely|great) (?:day|evening|night|weekend|one))\b/,
  /\b(?:(?:am|so|very|really) sorry|sorry (?:for|to hear|about)|condolences|sympath(?:y|ies)|thinking of you)\b/,
];
const EXCLAMATIONS = [
  /\b(?:wow|whoa|gosh|blimey|congratulations|well done|good for you|poor you|lucky you|sorry to hear)\b/,
  /^(?:oh (?:, )?(?:no|dear)|no way|ouch|phew)\b/,
];
/** The words that make a following evaluation a reaction: "that sounds [awful]". */
const EVALUATION_PREFIX =
  /(?:^|\b(?:that is|sounds(?: like)?|must (?:be|have been|feel|have felt)|how|what))(?: an?)?$/;
const FIRST_PERSON = /^(?:i|my|we|our)$/;
/** First-person phrases that comment on the partner's news and disclose nothing. */
const COMMENT_PREFIX =
  /^i (?:am (?:\w+ )?(?:sorry|glad|sure)|see|bet|hope|mean|suppose|guess|can(?:'t)? imagine|\w+ your?)\b/;

function isMinimal(words: Words): boolean {
  if (words.length <= MAX_FRAGMENT_WORDS) return true;
  return (
    words.length <= MAX_ACKNOWLEDGEMENT_WORDS && words.every((word) => ACKNOWLEDGEMENTS.has(word))
  );
}

function containsEvaluation(statement: Words): boolean {
  const words = dropDiscourseMarkers(statement).filter((word) => !DEGREE_ADVERBS.has(word));
  return words.some(
    (word, index) =>
      EVALUATIONS.has(word) &&
      (index > 0 || words.length === 1) &&
      EVALUATION_PREFIX.test(words.slice(0, index).join(' ')),
  );
}

function containsSelfDisclosure(statement: Words): boolean {
  const startIndex = statement.findIndex(
    (word, index) => FIRST_PERSON.test(word) && !COMMENT_PREFIX.test(getPhrase(statement, index)),
  );
  if (startIndex < 0) return false;
  const contentWords = dropDiscourseMarkers(statement.slice(startIndex)).filter(
    (word) => !STOP_WORDS.has(word),
  );
  return contentWords.length >= MIN_DISCLOSURE_CONTENT_WORDS;
}

export function analyzeReply(text: string): ReplyAnalysis {
  const sentences = splitSentences(text);
  const questions: string[] = [];
  const statements: Words[] = [];
  for (const sentence of sentences) {
    const starts = findQuestionStarts(sentence);
    questions.push(...starts.map((index) => getPhrase(sentence.words, index)));
    statements.push(sentence.words.slice(0, starts[0]));
  }
  const words = sentences.flatMap((sentence) => dropDiscourseMarkers(sentence.words));
  const kindWithoutQuestion = isMinimal(words) ? 'minimal' : 'statement';

  return {
    kind: questions.length > 0 ? 'question' : kindWithoutQuestion,
    questions,
    questionForm: getQuestionForm(questions),
    hasReaction: containsPhrase(sentences, EXCLAMATIONS) || statements.some(containsEvaluation),
    hasSelfDisclosure: statements.some(containsSelfDisclosure),
    mentionsPartner: words.some((word) => /^your?s?$/.test(word)),
    isCourtesy: containsPhrase(sentences, COURTESIES),
  };
}

/** A reply is a question when one occurs anywhere in `text`, with or without punctuation. */
export function classifyReply(text: string): ReplyKind {
  return analyzeReply(text).kind;
}

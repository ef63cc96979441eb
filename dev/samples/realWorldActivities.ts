import { listChallenges } from '../../src/content/challenges';
import { SETTING_LABELS } from '../../src/content/labels';
import { listTopics } from '../../src/content/topics';
import { formatShortDate } from '../../src/lib/dates';
import { pickRandomItem, shuffleItems } from '../../src/lib/random';
import { NO_REPEAT_DAY_COUNT, pickDailyChallenge } from '../../src/rules/dailyChallenge';
import { CHALLENGE_XP, JOURNAL_ENTRY_XP } from '../../src/rules/xp';
import { SETTINGS } from '../../src/types/enums';
import { addXpEvent, drawComfort, type SampleDay } from './sampleDay';
import {
  CHALLENGE_NOTES,
  FEARS,
  IMPROVE_SENTENCES,
  PEOPLE,
  WENT_WELL_SENTENCES,
} from './sampleText';

function drawItems<Item>(
  day: SampleDay,
  items: readonly Item[],
  minCount: number,
  maxCount: number,
): Item[] {
  const count = minCount + Math.floor(day.getRandom() * (maxCount - minCount + 1));
  return shuffleItems(items, day.getRandom).slice(0, count);
}

export function addChallenge(day: SampleDay): void {
  const { data, date, getRandom, experience } = day;
  const recentIds = data.challengeDays
    .slice(-NO_REPEAT_DAY_COUNT)
    .map(({ challengeId }) => challengeId);
  const hasPrediction = getRandom() < 0.55;
  data.challengeDays.push({
    date,
    challengeId: pickDailyChallenge(date, listChallenges(), recentIds).id,
    done: true,
    note: getRandom() < 0.5 ? pickRandomItem(CHALLENGE_NOTES, getRandom) : null,
    doneAt: day.createTimestamp(),
    isGentler: getRandom() < 0.25,
    expectedComfort: hasPrediction ? drawComfort(day, 2 + experience) : null,
    fear: hasPrediction ? pickRandomItem(FEARS, getRandom) : null,
    actualComfort: hasPrediction ? drawComfort(day, 3 + experience) : null,
  });
  addXpEvent(day, 'challenge', date, CHALLENGE_XP);
}

/** Assumes at most two entries a day. */
export function addJournalEntry(day: SampleDay): void {
  const id = day.createId();
  const createdAt = day.createTimestamp();
  const setting = pickRandomItem(SETTINGS, day.getRandom);
  day.data.journalEntries.push({
    id,
    date: day.date,
    setting,
    who: day.getRandom() < 0.8 ? pickRandomItem(PEOPLE[setting], day.getRandom) : null,
    wentWell: drawItems(day, WENT_WELL_SENTENCES, 1, 4).join(' '),
    improve: drawItems(day, IMPROVE_SENTENCES, 0, 2).join(' '),
    comfort: drawComfort(day, (setting === 'party' ? 1.4 : 2.3) + 1.7 * day.experience),
    techniqueLessonIds: drawItems(day, day.data.lessonProgress, 0, 3).map(
      ({ lessonId }) => lessonId,
    ),
    createdAt,
    updatedAt: createdAt,
  });
  addXpEvent(day, 'journal', id, JOURNAL_ENTRY_XP);
}

export function addPrepList(day: SampleDay): void {
  const eventType = pickRandomItem(SETTINGS, day.getRandom);
  const matchingTopics = listTopics().filter(({ eventTypes }) => eventTypes.includes(eventType));
  day.data.prepLists.push({
    id: day.createId(),
    name: `${SETTING_LABELS[eventType]}, ${formatShortDate(day.date)}`,
    topicIds: drawItems(day, matchingTopics, 3, 5).map(({ id }) => id),
    createdAt: day.createTimestamp(),
    eventType,
    notes: '',
  });
}

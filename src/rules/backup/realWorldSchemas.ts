/** Schemas of the records about real conversations: challenges, the journal and prep lists. */
import * as v from 'valibot';

import { SETTINGS } from '../../types/enums';
import { MAX_PREP_LIST_NAME_LENGTH, MAX_TEXT_LENGTH } from '../textLimits';
import {
  booleanSchema,
  comfortSchema,
  createEnumSchema,
  createLimitedTextSchema,
  idListSchema,
  idSchema,
  localDateSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

const longTextSchema = createLimitedTextSchema(MAX_TEXT_LENGTH);
const settingSchema = createEnumSchema(SETTINGS);

export const challengeDaySchema = v.pipe(
  v.strictObject({
    date: localDateSchema,
    challengeId: idSchema,
    done: booleanSchema,
    note: v.nullable(longTextSchema),
    doneAt: v.nullable(timestampSchema),
    isGentler: booleanSchema,
    expectedComfort: v.nullable(comfortSchema),
    fear: v.nullable(longTextSchema),
    actualComfort: v.nullable(comfortSchema),
  }),
  v.check(
    ({ done, doneAt }) => done === (doneAt !== null),
    'must have a finish time if it is done, and none if it is not',
  ),
);

export const journalEntrySchema = v.pipe(
  v.strictObject({
    id: idSchema,
    date: localDateSchema,
    setting: settingSchema,
    who: v.nullable(longTextSchema),
    wentWell: longTextSchema,
    improve: longTextSchema,
    comfort: comfortSchema,
    techniqueLessonIds: idListSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(
    ({ wentWell, improve }) => wentWell !== '' || improve !== '',
    'must say what went well or what to improve',
  ),
);

export const journalDraftSchema = v.strictObject({
  entryId: idSchema,
  date: localDateSchema,
  setting: settingSchema,
  who: textSchema,
  wentWell: textSchema,
  improve: textSchema,
  comfort: v.nullable(comfortSchema),
  techniqueLessonIds: idListSchema,
  updatedAt: timestampSchema,
});

export const prepListSchema = v.strictObject({
  id: idSchema,
  name: v.pipe(createLimitedTextSchema(MAX_PREP_LIST_NAME_LENGTH), v.nonEmpty('is empty')),
  topicIds: idListSchema,
  createdAt: timestampSchema,
  eventType: settingSchema,
  notes: longTextSchema,
});

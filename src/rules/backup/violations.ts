import * as v from 'valibot';

import { formatLongDate, isValidLocalDate } from '../../lib/dates';
import { formatInteger } from '../../lib/text';
import type { LearnerData } from '../../types/records';
import { KEY_LABELS, RECORD_LABELS } from './labels';

interface RecordLocation {
  section: keyof LearnerData;
  /** Absent for `profile` and `milestones`, which are not lists. */
  index?: number;
  /** The record as it is in the file, so possibly of any shape. */
  value: unknown;
}

/** One broken rule of the export format. */
export interface Violation {
  /** Absent when the rule concerns the header or a whole section. */
  record?: RecordLocation;
  /** Absent when the rule concerns a whole record. */
  fieldName?: string;
  /** Completes a sentence whose subject is the field, or else the record. */
  message: string;
}

/** The fields that date a record, most telling first. */
const DATE_FIELD_NAMES = [
  'date',
  'localDate',
  'at',
  'startedAt',
  'createdAt',
  'completedAt',
  'earnedAt',
];

const MAX_QUOTED_KEY_LENGTH = 40;

/** Paths are `data.<section>.<field>`, or `data.<section>.<index>.<field>` in a list. */
function locateRecord([, sectionItem, childItem]: v.IssuePathItem[]): RecordLocation | undefined {
  if (sectionItem?.value === undefined) return undefined;
  const section = sectionItem.key as keyof LearnerData;
  if (childItem?.type === 'array') return { section, index: childItem.key, value: childItem.value };
  const isSingleRecord = section === 'profile' || section === 'milestones';
  return isSingleRecord ? { section, value: sectionItem.value } : undefined;
}

export function convertIssueToViolation(issue: v.BaseIssue<unknown>): Violation {
  const path = issue.path ?? [];
  const record = locateRecord(path);
  const key = path
    .map((item) => item.key)
    .filter((pathKey) => typeof pathKey === 'string')
    .at(-1);

  if (issue.type === 'strict_object' && issue.expected === 'never') {
    const quotedKey = `"${key?.slice(0, MAX_QUOTED_KEY_LENGTH)}"`;
    return { record, message: `has a part called ${quotedKey} that Thaw doesn't know` };
  }
  return {
    record,
    fieldName: key === record?.section ? undefined : key,
    message: issue.input === undefined ? 'is missing' : issue.message,
  };
}

function describeRecord({ section, index, value }: RecordLocation): string {
  if (index === undefined) return RECORD_LABELS[section];
  const name = `${RECORD_LABELS[section]} ${formatInteger(index + 1)}`;
  const fields = value as Record<string, unknown> | null;
  const date = DATE_FIELD_NAMES.map((fieldName) => fields?.[fieldName])
    .filter((field) => typeof field === 'string')
    .map((text) => text.slice(0, 10))
    .find(isValidLocalDate);
  return date ? `${name} (${formatLongDate(date)})` : name;
}

/** Example: "Reflection 2 (7 January 2027): the comfort rating is missing." */
export function describeViolation({ record, fieldName, message }: Violation): string {
  const fieldLabel = fieldName && KEY_LABELS[fieldName];
  if (!record) return `The ${fieldLabel ?? 'file'} ${message}.`;
  return `${describeRecord(record)}: ${fieldLabel ? `the ${fieldLabel}` : 'it'} ${message}.`;
}

import * as v from 'valibot';

import { fileSchema, headerSchema } from './fileSchema';
import { FORMAT_VERSION, REPLACEMENT_CHARACTER, type Backup } from './format';
import { findIntegrityViolation } from './integrity';
import { REFUSALS, type Refusal } from './refusals';
import { convertIssueToViolation, describeViolation, type Violation } from './violations';

export type ParseResult = { isValid: true; backup: Backup } | { isValid: false; refusal: Refusal };

/** An opening brace in UTF-16, after an optional byte-order mark, when decoded as UTF-8. */
const UTF16_START_PATTERN = /^\uFFFD*\0?\{\0/;

/** `message` applies where a schema has none of its own: to a wrong type of object or list. */
const PARSE_CONFIG = { abortEarly: true, message: "isn't in the form that Thaw writes" };

function refuseFile(refusal: Refusal): ParseResult {
  return { isValid: false, refusal };
}

function refuseViolation(violation: Violation): ParseResult {
  return refuseFile({
    title: "Part of this file isn't right",
    message: describeViolation(violation),
  });
}

function classifyInvalidJson(text: string): Refusal {
  if (text === '') return REFUSALS.empty;
  if (UTF16_START_PATTERN.test(text)) return REFUSALS.wrongEncoding;
  const resemblesExport = text.startsWith('{') || text.includes('"formatVersion"');
  return resemblesExport ? REFUSALS.malformed : REFUSALS.foreign;
}

function validateRecords(json: unknown): ParseResult {
  const result = v.safeParse(fileSchema, json, PARSE_CONFIG);
  if (!result.success) return refuseViolation(convertIssueToViolation(result.issues[0]));

  const { exportedAt, data: fileData } = result.output;
  const data = { ...fileData, profile: { ...fileData.profile, lastExportAt: exportedAt } };
  const violation = findIntegrityViolation(data);
  return violation ? refuseViolation(violation) : { isValid: true, backup: { exportedAt, data } };
}

/** Validates the text of an export file, stopping at the first fault. Never throws. */
export function parseBackup(fileText: string): ParseResult {
  // `trim` also removes a byte-order mark, which `JSON.parse` rejects.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuseFile(classifyInvalidJson(text));
  }

  if (!v.is(headerSchema, json)) return refuseFile(REFUSALS.foreign);
  if (typeof json.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION) {
    return refuseFile(REFUSALS.newer);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return refuseFile(REFUSALS.wrongEncoding);
  return validateRecords(json);
}

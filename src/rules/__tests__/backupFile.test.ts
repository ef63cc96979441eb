import * as fc from 'fast-check';

import { editExport, EXPORT_V1_TEXT } from '../../../test/actions/backupActions';
import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { parseBackup } from '../backup/parseBackup';
import { REFUSALS } from '../backup/refusals';

const EXPECTED_BACKUP = { exportedAt: '2027-01-07T10:30:00.000Z', data: LEARNER_V1 };

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
  return text.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** What a phone reads from a file that an editor saved in `encoding`. */
function decodeAsUtf8(text, encoding) {
  return Buffer.from(text, encoding).toString('utf8');
}

test('the version 1 export opens with every record', () => {
  expect(parseBackup(EXPORT_V1_TEXT).backup).toEqual(EXPECTED_BACKUP);
});

test.each([
  ['a byte-order mark', `\uFEFF${EXPORT_V1_TEXT}`],
  ['CRLF line ends', `${EXPORT_V1_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(EXPORT_V1_TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(EXPORT_V1_TEXT))],
  ['another key order', JSON.stringify(JSON.parse(EXPORT_V1_TEXT), reverseKeys)],
  ['no milliseconds', EXPORT_V1_TEXT.replaceAll('.000Z', 'Z')],
  ['another UTC offset', EXPORT_V1_TEXT.replace('T10:30:00.000Z', ' 16:00:00+05:30')],
  ['escaped non-ASCII text', escapeNonAscii(EXPORT_V1_TEXT)],
])('a file with %s gives the same records', (_description, text) => {
  expect(parseBackup(text).backup).toEqual(EXPECTED_BACKUP);
});

test.each([
  ['a blank file', ' \n', 'empty'],
  ['plain text', 'Dear diary', 'foreign'],
  ['an export after a line of text', `Sent from my phone\n${EXPORT_V1_TEXT}`, 'malformed'],
  ['a JSON array', '[1, 2]', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ["another app's export", '{"app": "other", "formatVersion": 7}', 'foreign'],
  ['a later format', '{"app": "thaw", "formatVersion": 2, "records": []}', 'newer'],
  ['UTF-16', decodeAsUtf8(`\uFEFF${EXPORT_V1_TEXT}`, 'utf16le'), 'wrongEncoding'],
  [
    'Latin-1',
    decodeAsUtf8(EXPORT_V1_TEXT.replace(/[\u0100-\uffff]/g, '?'), 'latin1'),
    'wrongEncoding',
  ],
])('%s is refused with its cause', (_description, text, cause) => {
  expect(parseBackup(text).refusal).toBe(REFUSALS[cause]);
});

test('a file truncated at any offset is refused as incomplete', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: EXPORT_V1_TEXT.length - 1 }), (length) => {
      expect(parseBackup(EXPORT_V1_TEXT.slice(0, length)).refusal).toBe(REFUSALS.malformed);
    }),
  );
});

test('an arbitrary value in place of a section or a record is refused in a full sentence', () => {
  const sectionName = fc.constantFrom(...Object.keys(LEARNER_V1));
  const section = fc.oneof(fc.object(), fc.string(), fc.constant(null), fc.tuple(fc.jsonValue()));
  fc.assert(
    fc.property(sectionName, section, (name, value) => {
      const text = editExport((file) => Object.assign(file.data, { [name]: value }));
      expect(parseBackup(text).refusal.message).toMatch(/^(?!.*undefined)[A-Z].+\.$/s);
    }),
  );
});

import { buildJournalEntry } from '../../../test/records';
import { hasErrors } from '../../lib/form';
import {
  createJournalEntry,
  getFormValues,
  shouldKeepDraft,
  validateJournalForm,
} from '../journalForm';

const TODAY = '2027-01-08';
const entry = buildJournalEntry({ date: TODAY });

const buildValues = (fields = {}) => ({ ...getFormValues(entry), ...fields });

test.each([
  ['only what went well', { wentWell: 'a', improve: '' }],
  ['only what to improve', { wentWell: '', improve: 'a' }],
  ['2,000 emoji', { wentWell: '🙂'.repeat(2000) }],
])('a form with %s is valid', (_description, fields) => {
  expect(hasErrors(validateJournalForm(buildValues(fields), TODAY))).toBe(false);
});

test('white space alone does not count as text', () => {
  const errors = validateJournalForm(buildValues({ wentWell: ' ', improve: '\n' }), TODAY);
  expect(errors.wentWell).toBeDefined();
});

test('text is trimmed only at its ends', () => {
  const { wentWell } = createJournalEntry(buildValues({ wentWell: ' a  b\n\nc\n' }), {});
  expect(wentWell).toBe('a  b\n\nc');
});

test('a blank "who" becomes null', () => {
  expect(createJournalEntry(buildValues({ who: ' ' }), {}).who).toBeNull();
});

test('an edit that equals the saved entry needs no draft', () => {
  expect(shouldKeepDraft(buildValues(), entry)).toBe(false);
});

test('an edit of the comfort alone needs a draft', () => {
  expect(shouldKeepDraft(buildValues({ comfort: 5 }), entry)).toBe(true);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../../test/records';
import { LabelledInput, ScreenLayout, Text, Touchable } from '../../../components/ui';
import { openJournal, openSavedEntry, waitForAutosave } from './journalHelpers';

/** Replaces a primitive with a spy that renders the real one, so that each call is one render. */
function mockCountRenders(name) {
  const actualModule = jest.requireActual(`../../../components/ui/${name}`);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock('../../../components/ui/LabelledInput', () => mockCountRenders('LabelledInput'));
jest.mock('../../../components/ui/ScreenLayout', () => mockCountRenders('ScreenLayout'));
jest.mock('../../../components/ui/Text', () => mockCountRenders('Text'));
jest.mock('../../../components/ui/Touchable', () => mockCountRenders('Touchable'));

/** Returns what `action` renders on every mounted screen, including those below the visible one. */
async function recordRenders(action) {
  [LabelledInput, ScreenLayout, Text, Touchable].forEach((spy) => spy.mockClear());
  await action();
  return {
    inputLabels: LabelledInput.mock.calls.map(([props]) => props.label),
    texts: Text.mock.calls.map(([props]) => props.children),
    controlCount: Touchable.mock.calls.length,
    screenCount: ScreenLayout.mock.calls.length,
  };
}

test.each(['What went well', 'What to improve', 'Who (optional)'])(
  'a keystroke in "%s" and its autosave render that field once and nothing else',
  async (label) => {
    const app = await openSavedEntry();
    const renders = await recordRenders(async () => {
      await fireEvent.changeText(screen.getByLabelText(label), 'a');
      await waitForAutosave(app);
    });
    expect(renders).toEqual({
      inputLabels: [label],
      texts: [],
      controlCount: 0,
      screenCount: 0,
    });
  },
);

test('a keystroke in the search field renders only the field and its clear button', async () => {
  await openJournal({ journalEntries: [buildJournalEntry()] });
  const label = 'Search reflections';
  const renders = await recordRenders(() =>
    fireEvent.changeText(screen.getByLabelText(label), 'a'),
  );
  expect(renders).toEqual({ inputLabels: [label], texts: [], controlCount: 1, screenCount: 0 });
});

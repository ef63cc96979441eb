import { AUTOSAVE_DELAY_MS, createAutosave } from '../autosave';

function createTestAutosave() {
  let text = '';
  const saveValues = jest.fn(async () => true);
  const autosave = createAutosave(() => text, saveValues);
  function typeText(newText) {
    text = newText;
    autosave.scheduleSave();
  }
  return { autosave, saveValues, typeText };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('continuous typing does not postpone the save', async () => {
  const { saveValues, typeText } = createTestAutosave();
  typeText('a');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  typeText('ab');
  await jest.advanceTimersByTimeAsync(1);
  expect(saveValues.mock.calls).toEqual([['ab']]);
});

test('unchanged values are not written', async () => {
  const { autosave, saveValues } = createTestAutosave();
  await autosave.flushChanges();
  expect(saveValues).not.toHaveBeenCalled();
});

test('a change made during a write stays unsaved', async () => {
  const { autosave, typeText } = createTestAutosave();
  typeText('a');
  const pendingWrite = autosave.flushChanges();
  typeText('ab');
  await pendingWrite;
  expect(autosave.getState().hasUnsavedChanges).toBe(true);
});

test('a save that falls due during the final write is skipped', async () => {
  const { autosave, saveValues, typeText } = createTestAutosave();
  typeText('a');
  await autosave.runFinalWrite(async () => {
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    return true;
  });
  await jest.runAllTimersAsync();
  expect(saveValues).not.toHaveBeenCalled();
});

test.each([
  ['is refused', () => Promise.resolve(false)],
  ['rejects', () => Promise.reject(new Error('SQLITE_FULL'))],
])('autosaving resumes when the final write %s', async (_outcome, write) => {
  const { autosave, saveValues, typeText } = createTestAutosave();
  typeText('a');
  await Promise.allSettled([autosave.runFinalWrite(write)]);
  await jest.runAllTimersAsync();
  expect(saveValues.mock.calls).toEqual([['a']]);
});

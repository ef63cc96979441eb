import { createTestStore } from '../../../test/createTestStore';
import { completeChallenge, saveChallengeForm } from '../thunks/challenge';

const TODAY = '2027-01-08';
const VALUES = { isGentler: false, expectedComfort: null, fear: '', actualComfort: null, note: '' };

test('completing a day again earns nothing', async () => {
  const { store } = await createTestStore();
  await store.dispatch(completeChallenge(TODAY, VALUES));
  await store.dispatch(completeChallenge(TODAY, VALUES));
  expect(store.getState().progress.totalXp).toBe(15);
});

test('an autosave cannot change a day that is done', async () => {
  const { store } = await createTestStore();
  await store.dispatch(completeChallenge(TODAY, { ...VALUES, note: 'Final' }));
  await store.dispatch(saveChallengeForm(TODAY, { ...VALUES, note: 'Stale' }));
  expect(store.getState().today.challengeDay).toMatchObject({ done: true, note: 'Final' });
});

test('a text that is too long does not stop the other fields from being stored', async () => {
  const { store } = await createTestStore();
  await store.dispatch(saveChallengeForm(TODAY, { ...VALUES, note: 'Fits' }));
  await store.dispatch(
    saveChallengeForm(TODAY, { ...VALUES, fear: 'Silence', note: 'x'.repeat(2001) }),
  );
  expect(store.getState().today.challengeDay).toMatchObject({ fear: 'Silence', note: 'Fits' });
});

import * as fc from 'fast-check';

import { createTestStore } from '../../../../test/createTestStore';
import { UNMATCHED_REPLY } from '../../../../test/scenarioFixtures';
import { listScenarioSummaries, loadScenario } from '../../../content/scenarios';
import { countScenarioTurns } from '../../../rules/scenarioConversation';
import { SCENARIO_XP_CAP } from '../../../rules/xp';
import { openScenario, submitReply } from '../../../store/thunks/scenarioPlay';
import { INPUT_METHODS } from '../../../types/enums';

const FIRST_OPTION = { inputMethod: 'tap', optionIndex: 0 };

/** A spoken or typed choice whose `index` is past the last option matches none of them. */
const choiceArbitrary = fc.record({
  inputMethod: fc.constantFrom(...INPUT_METHODS),
  index: fc.nat(4),
});

function buildReply({ options }, { inputMethod, index }) {
  return inputMethod === 'tap'
    ? { inputMethod, optionIndex: index % options.length }
    : { inputMethod, text: options[index]?.text ?? UNMATCHED_REPLY };
}

/** Reopens the scenario before every turn, so each stored prefix must also be resumable. */
async function playAttempt(store, scenario, choices) {
  for (const [turnIndex, choice] of choices.entries()) {
    await store.dispatch(openScenario(scenario.id));
    const { currentNodeId } = store.getState().scenarioSession[scenario.id].attempt;
    const node = scenario.nodes.find(({ id }) => id === currentNodeId);
    await store.dispatch(submitReply(scenario.id, turnIndex, buildReply(node, choice)));
  }
}

test.each(listScenarioSummaries().map(({ id }) => id))(
  'random paths through %s finish and pay the capped best score in total',
  async (scenarioId) => {
    const scenario = loadScenario(scenarioId);
    const turnCount = countScenarioTurns(scenario);
    const paths = fc.sample(
      fc.array(choiceArbitrary, { minLength: turnCount, maxLength: turnCount }),
      6,
    );
    const { store, database } = await createTestStore();

    for (const choices of paths) await playAttempt(store, scenario, choices);

    const attempts = database.queryRows('SELECT status, score FROM attempts');
    const bestScore = Math.max(...attempts.map(({ score }) => score));
    expect(attempts.map(({ status }) => status)).toEqual(paths.map(() => 'finished'));
    expect(store.getState().progress.totalXp).toBe(Math.min(bestScore, SCENARIO_XP_CAP));
  },
);

test('a repeated reply to the same turn is ignored', async () => {
  const { store, database } = await createTestStore();
  await store.dispatch(openScenario('coffee-queue'));
  await store.dispatch(submitReply('coffee-queue', 0, FIRST_OPTION));
  await store.dispatch(submitReply('coffee-queue', 0, FIRST_OPTION));
  expect(database.queryRows('SELECT * FROM attempt_turns')).toHaveLength(1);
});

test('two concurrent replies to the same turn store one', async () => {
  const { store, database } = await createTestStore();
  await store.dispatch(openScenario('coffee-queue'));
  await Promise.allSettled([
    store.dispatch(submitReply('coffee-queue', 0, FIRST_OPTION)),
    store.dispatch(submitReply('coffee-queue', 0, FIRST_OPTION)),
  ]);
  expect(database.queryRows('SELECT * FROM attempt_turns')).toHaveLength(1);
});

test('a session continues after another scenario was played over it', async () => {
  const { store } = await createTestStore();
  for (const scenarioId of ['coffee-queue', 'the-slow-lift']) {
    await store.dispatch(openScenario(scenarioId));
    await store.dispatch(submitReply(scenarioId, 0, FIRST_OPTION));
  }
  await store.dispatch(submitReply('coffee-queue', 1, FIRST_OPTION));
  expect(store.getState().scenarioSession['coffee-queue'].turns).toHaveLength(2);
});

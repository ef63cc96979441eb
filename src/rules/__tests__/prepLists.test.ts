import * as fc from 'fast-check';

import { listScenarioSummaries } from '../../content/scenarios';
import { DIFFICULTIES, SETTINGS } from '../../types/enums';
import {
  choosePrepListEventType,
  chooseRehearsalScenario,
  validatePrepListName,
} from '../prepLists';

describe('validatePrepListName', () => {
  test.each([
    ['one character', 'a'],
    ['40 characters between spaces', ` ${'a'.repeat(40)} `],
    ['40 emoji', '🎉'.repeat(40)],
  ])('accepts %s', (_description, name) => {
    expect(validatePrepListName(name)).toBeUndefined();
  });

  test.each(['', '   '])('refuses the blank name "%s"', (name) => {
    expect(validatePrepListName(name)).toBe('Give your list a name.');
  });

  test('refuses 41 characters', () => {
    expect(validatePrepListName('a'.repeat(41))).toMatch(/1 character too long/);
  });
});

describe('choosePrepListEventType', () => {
  const buildStars = (eventTypes) => eventTypes.map((eventType) => ({ eventType }));

  test('chooses the event type with the most stars', () => {
    expect(choosePrepListEventType(buildStars(['date', 'work', 'work', 'party']))).toBe('work');
  });

  test('gives a tie to the event type that was starred first', () => {
    expect(choosePrepListEventType(buildStars(['party', 'work']))).toBe('party');
  });
});

describe.each(SETTINGS)('chooseRehearsalScenario for %s', (setting) => {
  const scenarios = listScenarioSummaries().filter((scenario) => scenario.setting === setting);
  const scenarioIds = scenarios.map(({ id }) => id);
  const getDifficultyRank = ({ difficulty }) => DIFFICULTIES.indexOf(difficulty);

  test('chooses the easiest unfinished scenario', () => {
    fc.assert(
      fc.property(fc.subarray(scenarioIds, { maxLength: scenarios.length - 1 }), (finishedIds) => {
        const unfinishedScenarios = scenarios.filter(({ id }) => !finishedIds.includes(id));
        const scenario = chooseRehearsalScenario(setting, new Set(finishedIds), () => 0.99);
        expect(unfinishedScenarios).toContain(scenario);
        expect(getDifficultyRank(scenario)).toBe(
          Math.min(...unfinishedScenarios.map(getDifficultyRank)),
        );
      }),
    );
  });

  test('chooses at random once all are finished', () => {
    const finishedIds = new Set(scenarioIds);
    expect(chooseRehearsalScenario(setting, finishedIds, () => 0)).toBe(scenarios[0]);
    expect(chooseRehearsalScenario(setting, finishedIds, () => 0.99)).toBe(scenarios.at(-1));
  });
});

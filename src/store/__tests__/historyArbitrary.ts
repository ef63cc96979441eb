/** Generates histories: lists of learner actions, each at an instant in a time zone. */
import * as fc from 'fast-check';

import { listLessons } from '../../content/lessons';
import { listScenarioSummaries } from '../../content/scenarios';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** Both sides of the date line, both hemispheres' DST, a 30-minute DST and a 45-minute offset. */
const zoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Shortly before each DST change of those zones, a new year and a leap day. */
const startDateArbitrary = fc.constantFrom(
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-10-01',
  '2027-10-29',
  '2027-11-05',
  '2027-12-29',
  '2028-02-26',
);

function createMinutesArbitrary(min, max) {
  return fc.record({ minutes: fc.integer({ min, max }) });
}

/** The weights keep several actions on most dates, and most dates consecutive. */
const clockChangeArbitrary = fc.oneof(
  { weight: 20, arbitrary: createMinutesArbitrary(0, 90) },
  { weight: 7, arbitrary: createMinutesArbitrary(DAY_MINUTES / 2, DAY_MINUTES + 60) },
  { weight: 3, arbitrary: fc.record({ zone: zoneArbitrary }) },
  { weight: 2, arbitrary: createMinutesArbitrary(-3 * DAY_MINUTES, 3 * DAY_MINUTES) },
  { weight: 2, arbitrary: createMinutesArbitrary(-15 * DAY_MINUTES, 15 * DAY_MINUTES) },
);

/** Few ids, so that histories repeat lessons and scenarios. */
function createIdArbitrary(items, idCount) {
  return fc.constantFrom(...items.slice(0, idCount).map(({ id }) => id));
}

function createWeightedAction(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const scenarioIdArbitrary = createIdArbitrary(listScenarioSummaries(), 2);

/** `entryIndex` counts from the newest entry. An action on a missing entry does nothing. */
const actionArbitrary = fc.oneof(
  createWeightedAction(1, 'doNothing'),
  createWeightedAction(2, 'restartApp'),
  createWeightedAction(2, 'completeLesson', { lessonId: createIdArbitrary(listLessons(), 5) }),
  createWeightedAction(3, 'playScenario', {
    scenarioId: scenarioIdArbitrary,
    optionIndexes: fc.array(fc.nat(2), { minLength: 2, maxLength: 6 }),
  }),
  createWeightedAction(1, 'restartScenario', { scenarioId: scenarioIdArbitrary }),
  createWeightedAction(1, 'finishQuiz', { correctCount: fc.nat(5) }),
  createWeightedAction(3, 'finishGame', { correctCount: fc.nat(25) }),
  createWeightedAction(3, 'completeChallenge'),
  createWeightedAction(7, 'addEntry', { backdatedDayCount: fc.nat(2) }),
  createWeightedAction(1, 'editEntry', { entryIndex: fc.nat(1) }),
  createWeightedAction(4, 'deleteEntry', { entryIndex: fc.nat(1) }),
);

const relativeStepArbitrary = fc.record({
  clockChange: clockChangeArbitrary,
  // When false, the action runs before the app's poll has noticed the clock change.
  isClockPolled: fc.boolean(),
  action: actionArbitrary,
});

function resolveClockChanges([startDate, startZone, relativeSteps]) {
  let epochMs = Date.parse(startDate);
  let zone = startZone;
  return relativeSteps.map(({ clockChange, isClockPolled, action }) => {
    epochMs += (clockChange.minutes ?? 0) * MINUTE_MS;
    zone = clockChange.zone ?? zone;
    return { timestamp: new Date(epochMs).toISOString(), zone, isClockPolled, action };
  });
}

export const historyArbitrary = fc
  .tuple(
    startDateArbitrary,
    zoneArbitrary,
    fc.array(relativeStepArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
  )
  .map(resolveClockChanges);

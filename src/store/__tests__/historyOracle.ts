/** A naive model of XP, streaks and levels. It shares content with the app, but no rule or constant. */
import { loadScenario } from '../../content/scenarios';

const DAY_MS = 86_400_000;

function getLocalDate({ timestamp, zone }) {
  // The Swedish date format is YYYY-MM-DD.
  return new Date(timestamp).toLocaleDateString('sv-SE', { timeZone: zone });
}

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function sumAmounts(events) {
  return events.reduce((sum, { amount }) => sum + amount, 0);
}

function countStreakEndingOn(events, date) {
  if (!events.some(({ localDate }) => localDate === date)) return 0;
  return 1 + countStreakEndingOn(events, shiftDate(date, -1));
}

function listTodayEvents({ events, today }, source) {
  return events.filter((event) => event.source === source && event.localDate === today);
}

/** Returns the event, which is added to `model.events` only if `amount` is positive. */
function addEvent(model, source, amount) {
  const event = { source, amount, at: model.timestamp, localDate: model.today };
  if (amount > 0) model.events = [...model.events, event];
  return event;
}

const ACTION_HANDLERS = {
  doNothing() {},
  restartApp() {},
  editEntry() {},

  completeLesson(model, { lessonId }) {
    if (!model.lessonIds.has(lessonId)) addEvent(model, 'lesson', 20);
    model.lessonIds.add(lessonId);
  },
  playScenario(model, { scenarioId, optionIndexes }) {
    const { nodes, startNodeId } = loadScenario(scenarioId);
    const getNode = (nodeId) => nodes.find(({ id }) => id === nodeId);
    model.attempts[scenarioId] ??= { node: getNode(startNodeId), score: 0 };
    const attempt = model.attempts[scenarioId];
    for (const optionIndex of optionIndexes) {
      if (attempt.node.isEnd) break;
      const { points, nextNodeId } = attempt.node.options[optionIndex];
      attempt.score += points;
      attempt.node = getNode(nextNodeId);
    }
    if (!attempt.node.isEnd) return;

    const previousXp = model.scenarioXp[scenarioId] ?? 0;
    model.scenarioXp[scenarioId] = Math.max(previousXp, Math.min(attempt.score, 30));
    addEvent(model, 'scenario', model.scenarioXp[scenarioId] - previousXp);
    delete model.attempts[scenarioId];
  },
  restartScenario(model, { scenarioId }) {
    delete model.attempts[scenarioId];
  },
  finishQuiz(model, { correctCount }) {
    addEvent(model, 'quiz', 5 * correctCount);
  },
  finishGame(model, { correctCount }) {
    addEvent(
      model,
      'game',
      Math.min(correctCount, 20 - sumAmounts(listTodayEvents(model, 'game'))),
    );
  },
  completeChallenge(model) {
    const isDone = listTodayEvents(model, 'challenge').length > 0;
    if (model.shownDate === model.today && !isDone) addEvent(model, 'challenge', 15);
  },
  addEntry(model) {
    const amount = listTodayEvents(model, 'journal').length < 2 ? 10 : 0;
    model.entryEvents.unshift(addEvent(model, 'journal', amount));
  },
  deleteEntry(model, { entryIndex }) {
    const [entryEvent] = model.entryEvents.splice(entryIndex, 1);
    if (entryEvent?.localDate !== model.today) return;
    model.events = model.events.filter((event) => event !== entryEvent);
  },
};

/** Returns the expected values after each step of `history`. */
export function predictHistory(history) {
  const model = {
    today: getLocalDate(history[0]),
    events: [],
    lessonIds: new Set(),
    attempts: {},
    scenarioXp: {},
    entryEvents: [],
  };
  let longestStreak = 0;
  let highestLevel = 1;

  return history.map((step) => {
    const today = getLocalDate(step);
    model.shownDate = step.isClockPolled ? today : model.today;
    model.today = today;
    model.timestamp = step.timestamp;
    ACTION_HANDLERS[step.action.type](model, step.action);

    const { events } = model;
    const currentStreak =
      countStreakEndingOn(events, today) || countStreakEndingOn(events, shiftDate(today, -1));
    for (const date of new Set(events.map(({ localDate }) => localDate))) {
      longestStreak = Math.max(longestStreak, countStreakEndingOn(events, date));
    }
    while (sumAmounts(events) >= 50 * highestLevel ** 2) highestLevel += 1;
    return { today, events, currentStreak, longestStreak, highestLevel };
  });
}

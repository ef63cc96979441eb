import type { ScenarioSession } from '../../rules/scenarioSession';
import type { Tables } from '../../storage/tables';
import type { Thunk } from '../createStore';

export interface ScenarioStatuses {
  /** Keyed by scenario id. A scenario that was never finished is absent. */
  bestScores: Map<string, number>;
  inProgressScenarioIds: string[];
}

export interface AttemptResult extends ScenarioSession {
  earnedXp: number;
  /** 0 when the attempt is the first that was finished. */
  previousBestScore: number;
}

async function readSession(tables: Tables, attemptId: string): Promise<ScenarioSession> {
  const attempt = await tables.attempts.findById(attemptId);
  if (!attempt) throw new Error(`Unknown attemptId "${attemptId}"`);
  return { attempt, turns: await tables.attemptTurns.listByAttemptId(attemptId) };
}

export function loadScenarioStatuses(): Thunk<ScenarioStatuses> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery(async ({ attempts }) => ({
      bestScores: await attempts.getBestScores(),
      inProgressScenarioIds: (await attempts.listInProgress()).map(({ scenarioId }) => scenarioId),
    }));
}

export function loadAttempt(attemptId: string): Thunk<ScenarioSession> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => readSession(tables, attemptId));
}

export function loadAttemptResult(attemptId: string): Thunk<AttemptResult> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery(async (tables) => {
      const session = await readSession(tables, attemptId);
      const xpEvent = await tables.xpEvents.findByReference('scenario', attemptId);
      const previousBestScore = await tables.attempts.getBestScoreExcluding(session.attempt);
      return { ...session, earnedXp: xpEvent?.amount ?? 0, previousBestScore };
    });
}

import { loadScenario } from '../../content/scenarios';
import type { Reply } from '../../rules/scenarioReply';
import { applyReply, canResumeSession, createSession } from '../../rules/scenarioSession';
import { calculateScenarioXp } from '../../rules/xp';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';
import { scenarioSessionChanged } from '../slices/scenarioSessionSlice';

/** 'outdated' means that a content update made the attempt in progress unplayable. */
export type OpenScenarioResult = 'new' | 'resumable' | 'outdated';

/** The attempt is stored with its first reply, not here. */
function startSession(scenarioId: string): Thunk {
  return async (dispatch, _getState, { device }) => {
    const { timestamp } = device.clock.getNow();
    const session = createSession(loadScenario(scenarioId), device.createId(), timestamp);
    dispatch(scenarioSessionChanged(session));
  };
}

/** Abandons the attempt in progress and starts a new session. */
export function restartScenario(scenarioId: string): Thunk {
  return async (dispatch) => {
    await dispatch(commitAction(({ tables }) => tables.attempts.abandonInProgress(scenarioId)));
    await dispatch(startSession(scenarioId));
  };
}

/** Puts the attempt in progress into the store, or a new session if none can be resumed. */
export function openScenario(scenarioId: string): Thunk<OpenScenarioResult> {
  return async (dispatch, _getState, { repository }) => {
    const session = await repository.runQuery(async (tables) => {
      const attempt = await tables.attempts.findInProgress(scenarioId);
      return attempt && { attempt, turns: await tables.attemptTurns.listByAttemptId(attempt.id) };
    });

    if (!session) {
      await dispatch(startSession(scenarioId));
      return 'new';
    }
    if (!canResumeSession(loadScenario(scenarioId), session)) {
      await dispatch(restartScenario(scenarioId));
      return 'outdated';
    }
    dispatch(scenarioSessionChanged(session));
    return 'resumable';
  };
}

/**
 * Stores `reply` as turn `turnIndex` of the open session; the last turn also pays the XP.
 * Does nothing if that turn already has a reply, so a repeated call cannot answer the next one.
 */
export function submitReply(scenarioId: string, turnIndex: number, reply: Reply): Thunk {
  return async (dispatch, getState) => {
    const session = getState().scenarioSession[scenarioId];
    if (session?.turns.length !== turnIndex) return;

    const scenario = loadScenario(scenarioId);
    const nextSession = await dispatch(
      commitAction(async ({ tables, now, awardXp }) => {
        const { attempt, turns } = applyReply(scenario, session, reply, now.timestamp);
        await tables.attempts.saveAttempt(attempt);
        await tables.attemptTurns.insertMany(turns.slice(turnIndex));
        if (attempt.status === 'finished') {
          const previousBestScore = await tables.attempts.getBestScoreExcluding(attempt);
          await awardXp(
            'scenario',
            attempt.id,
            calculateScenarioXp(attempt.score, previousBestScore),
          );
        }
        return { attempt, turns };
      }),
    );
    dispatch(scenarioSessionChanged(nextSession));
  };
}

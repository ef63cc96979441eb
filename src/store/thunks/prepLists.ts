import {
  choosePrepListEventType,
  chooseRehearsalScenario,
  type TopicStar,
} from '../../rules/prepLists';
import type { Setting } from '../../types/enums';
import type { PageRequest } from '../../types/paging';
import type { PrepList } from '../../types/records';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';

export function loadPrepLists(request: PageRequest<PrepList>): Thunk<PrepList[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => tables.prepLists.listPage(request));
}

export function loadPrepList(id: string): Thunk<PrepList | null> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => tables.prepLists.findById(id));
}

export function loadRehearsalScenarioId(setting: Setting): Thunk<string> {
  return async (_dispatch, _getState, { repository, device }) => {
    const bestScores = await repository.runQuery((tables) => tables.attempts.getBestScores());
    return chooseRehearsalScenario(setting, new Set(bestScores.keys()), device.getRandom).id;
  };
}

/** Repeated calls with the same `id` store one list. */
export function createPrepList(id: string, name: string, stars: readonly TopicStar[]): Thunk {
  return commitAction(({ tables, now }) =>
    tables.prepLists.saveList({
      id,
      name,
      topicIds: stars.map(({ topic }) => topic.id),
      createdAt: now.timestamp,
      eventType: choosePrepListEventType(stars),
      notes: '',
    }),
  );
}

export function updatePrepList(
  id: string,
  changes: Partial<Pick<PrepList, 'name' | 'notes'>>,
): Thunk {
  return commitAction(async ({ tables }) => {
    const storedList = await tables.prepLists.findById(id);
    if (!storedList) throw new Error(`No prep list has id "${id}"`);
    await tables.prepLists.saveList({ ...storedList, ...changes });
  });
}

export function deletePrepList(id: string): Thunk {
  return commitAction(({ tables }) => tables.prepLists.deleteById(id));
}

import { createTestStore } from '../../../test/createTestStore';
import { loadPrepLists } from '../thunks/prepLists';

function buildList(id, date) {
  return {
    id,
    name: id,
    topicIds: [],
    createdAt: `${date}T12:00:00.000Z`,
    eventType: 'work',
    notes: '',
  };
}

test('a page boundary between equal createdAt values skips and repeats no list', async () => {
  const prepLists = [
    buildList('a', '2027-01-01'),
    buildList('b', '2027-01-02'),
    buildList('c', '2027-01-02'),
    buildList('d', '2027-01-03'),
  ];
  const { store } = await createTestStore({ data: { prepLists } });
  const firstPage = await store.dispatch(loadPrepLists({ lastItem: null, limit: 2 }));
  const secondPage = await store.dispatch(loadPrepLists({ lastItem: firstPage.at(-1), limit: 2 }));
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['d', 'b', 'c', 'a']);
});

import { RATINGS } from '../../src/types/enums';
import { listIds } from './collections';
import { choiceNodes, scenarioOptions } from './contentFiles';

function findOption(node, rating) {
  return node.options.find((option) => option.rating === rating);
}

test.each(RATINGS)('every node with options has one rated %s', (rating) => {
  expect(listIds(choiceNodes.filter((node) => !findOption(node, rating)))).toEqual([]);
});

test.each([
  ['good', 10],
  ['okay', 5],
  ['weak', 0],
])('every %s option is worth %i points', (rating, expectedPoints) => {
  const invalidOptions = scenarioOptions.filter(
    (option) => option.rating === rating && option.points !== expectedPoints,
  );
  expect(listIds(invalidOptions)).toEqual([]);
});

test('the weak and good options lead to different nodes in at least 95% of nodes', () => {
  const divergingNodes = choiceNodes.filter(
    (node) => findOption(node, 'weak').nextNodeId !== findOption(node, 'good').nextNodeId,
  );
  expect(divergingNodes.length / choiceNodes.length).toBeGreaterThanOrEqual(0.95);
});

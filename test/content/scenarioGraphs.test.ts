import { findDuplicates, findUnknownIds, listIds } from './collections';
import { scenarios } from './contentFiles';

const TURN_COUNTS = { beginner: 4, intermediate: 5, advanced: 6 };

/** Returns every route to an end node that continues `path`, each as an array of node ids. */
function listPaths(scenario, path = [scenario.startNodeId]) {
  const node = scenario.nodes.find(({ id }) => id === path.at(-1));
  if (!node) throw new Error(`Unknown node id at the end of path ${path.join(' > ')}`);
  if (findDuplicates(path).length > 0) throw new Error(`Cycle in path ${path.join(' > ')}`);
  if (node.isEnd) return [path];

  const nextNodeIds = new Set(node.options.map((option) => option.nextNodeId));
  return [...nextNodeIds].flatMap((nextNodeId) => listPaths(scenario, [...path, nextNodeId]));
}

describe.each(scenarios)('scenario $id', (scenario) => {
  const options = scenario.nodes.flatMap((node) => node.options);

  test('has unique node ids', () => {
    expect(findDuplicates(listIds(scenario.nodes))).toEqual([]);
  });

  test('refers only to its own nodes', () => {
    const nodeIds = [scenario.startNodeId, ...options.map((option) => option.nextNodeId)];
    expect(findUnknownIds(nodeIds, scenario.nodes)).toEqual([]);
  });

  test('has no unreachable node', () => {
    const reachableIds = new Set(listPaths(scenario).flat());
    expect(listIds(scenario.nodes).filter((id) => !reachableIds.has(id))).toEqual([]);
  });

  test('has the turn count of its difficulty on every path', () => {
    const turnCounts = new Set(listPaths(scenario).map((path) => path.length - 1));
    expect([...turnCounts]).toEqual([TURN_COUNTS[scenario.difficulty]]);
  });

  test('has at least 2 different endings', () => {
    const outcomes = scenario.nodes.filter((node) => node.isEnd).map((node) => node.outcome);
    expect(new Set(outcomes).size).toBeGreaterThanOrEqual(2);
  });
});

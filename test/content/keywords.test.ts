import { scoreReply } from '../../src/rules/voiceScore';
import { findDuplicates, listIds } from './collections';
import { choiceNodes, scenarioOptions } from './contentFiles';

const FUNCTION_WORDS = new Set(
  `a an the and or but if so as at by for from in into of on onto to with about
  i me my mine you your yours he him his she her hers it its we us our they them their
  this that these those is am are was were be been being do does did have has had
  will would can could shall should may might must not
  what how why where when who which there here than then just very`.split(/\s+/),
);

/** Returns the option that `reply` matches by keyword, or undefined when none matches. */
function findMatchingOption(reply, node) {
  const score = scoreReply(reply, node.options);
  return score?.hasKeywordMatch ? node.options[score.optionIndex] : undefined;
}

test('every option has 6 to 12 keywords', () => {
  const invalidOptions = scenarioOptions.filter(
    ({ keywords }) => keywords.length < 6 || keywords.length > 12,
  );
  expect(listIds(invalidOptions)).toEqual([]);
});

test('every keyword is a single lower-case word', () => {
  const invalidOptions = scenarioOptions.filter(({ keywords }) =>
    keywords.some((keyword) => !/^[a-z0-9]+$/.test(keyword)),
  );
  expect(listIds(invalidOptions)).toEqual([]);
});

test('no keyword is a function word', () => {
  const invalidOptions = scenarioOptions.filter(({ keywords }) =>
    keywords.some((keyword) => FUNCTION_WORDS.has(keyword)),
  );
  expect(listIds(invalidOptions)).toEqual([]);
});

test('no keyword occurs twice in a node', () => {
  const invalidNodes = choiceNodes.filter(
    ({ options }) => findDuplicates(options.flatMap((option) => option.keywords)).length > 0,
  );
  expect(listIds(invalidNodes)).toEqual([]);
});

test('the text of every option matches that option', () => {
  const invalidNodes = choiceNodes.filter((node) =>
    node.options.some((option) => findMatchingOption(option.text, node) !== option),
  );
  expect(listIds(invalidNodes)).toEqual([]);
});

test('"How did you get into this line of work?" matches a 10-point option that asks it', () => {
  const reply = 'How did you get into this line of work?';
  const matchedOptions = choiceNodes.flatMap((node) => findMatchingOption(reply, node) ?? []);
  expect(matchedOptions).toContainEqual(
    expect.objectContaining({ points: 10, text: expect.stringContaining('line of work') }),
  );
});

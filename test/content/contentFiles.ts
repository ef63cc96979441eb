/** Reads the bundled JSON from disk, independently of the app's content modules. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '../../assets/content');

export function readContentFile(relativePath) {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns the JSON files in `directory`, as sorted paths relative to assets/content. */
export function listContentFiles(directory) {
  return readdirSync(path.join(CONTENT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => `${directory}/${fileName}`);
}

export const badges = readContentFile('badges.json');
export const challenges = readContentFile('challenges.json');
export const exitLines = readContentFile('exit-lines.json');
export const gameQuestions = readContentFile('game-questions.json');
export const quickHelpEntries = readContentFile('quick-help.json');
export const sources = readContentFile('sources.json');
export const topics = readContentFile('topics.json');
export const tracks = readContentFile('tracks.json');

export const lessons = listContentFiles('lessons').flatMap(readContentFile);
export const quizQuestions = listContentFiles('quiz').flatMap(readContentFile);
export const scenarios = listContentFiles('scenarios').map(readContentFile);

/** Every lesson card, with an `id` of the form "lessonId/index" for failure messages. */
export const lessonCards = lessons.flatMap((lesson) =>
  lesson.cards.map((card, index) => ({ ...card, id: `${lesson.id}/${index}` })),
);

/** Every node that has options, with an `id` of the form "scenarioId/nodeId". */
export const choiceNodes = scenarios.flatMap((scenario) =>
  scenario.nodes
    .filter((node) => !node.isEnd)
    .map((node) => ({ ...node, id: `${scenario.id}/${node.id}` })),
);

/** Every option, with an `id` of the form "scenarioId/nodeId/index". */
export const scenarioOptions = choiceNodes.flatMap((node) =>
  node.options.map((option, index) => ({ ...option, id: `${node.id}/${index}` })),
);

import { renderApp } from '../../../../test/renderApp';
import { listSteps } from '../../../../test/scenarioFixtures';
import { SETTING_LABELS } from '../../../content/labels';
import { loadScenario } from '../../../content/scenarios';
import { DOUBLE_TAP_INTERVAL_MS } from '../components/DoubleTapGuard';

export const scenario = loadScenario('coffee-queue');

const ENTRY_LABELS = { tap: 'Scenarios', voice: 'Voice practice', text: 'Type your replies' };

/** Renders the app and opens `scenario` from the Practice hub. Takes the options of `renderApp`. */
export async function renderPlayer({ inputMethod = 'tap', ...options } = {}) {
  const app = await renderApp(options);

  /** Waits first, so that the press is not taken for the second half of a double tap. */
  async function pressButton(name) {
    await app.advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await app.pressButton(name);
  }

  async function tapReplies(ratings) {
    for (const { option } of listSteps(scenario, ratings)) await pressButton(option.text);
  }

  async function typeReply(text) {
    await app.fillInput('Your reply', text);
    await pressButton('Send');
  }

  async function recordSpeech(transcript) {
    app.device.speech.queueTranscript(transcript);
    await pressButton('Start recording');
  }

  async function speakReply(transcript) {
    await recordSpeech(transcript);
    await pressButton('Stop and send');
  }

  const openScenario = () => app.pressButton(new RegExp(scenario.title));

  await app.openTab('Practice');
  await app.pressButton(ENTRY_LABELS[inputMethod]);
  await app.pressButton(/^Setting:/);
  await app.pressRole('radio', SETTING_LABELS[scenario.setting]);
  await openScenario();

  return {
    ...app,
    pressButton,
    pressImmediately: app.pressButton,
    openScenario,
    tapReplies,
    typeReply,
    recordSpeech,
    speakReply,
    listAttempts: () => app.database.queryRows('SELECT * FROM attempts ORDER BY rowid'),
    listTurns: () => app.database.queryRows('SELECT * FROM attempt_turns ORDER BY rowid'),
    listXpEvents: () => app.database.queryRows('SELECT * FROM xp_events ORDER BY rowid'),
  };
}

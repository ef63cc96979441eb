import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { renderPlayer } from './renderPlayer';

const DENIED_TITLE = "Thaw can't use the microphone";
const WORDS = 'How did you get';

function renderVoicePlayer(configureSpeech?) {
  const device = createTestDevice();
  configureSpeech?.(device.speech);
  return renderPlayer({ inputMethod: 'voice', device });
}

async function failRecording(error, transcript?) {
  const app = await renderVoicePlayer((speech) => speech.queueError(error, transcript));
  await app.pressButton('Start recording');
  return app;
}

test.each(['', '?!'])(
  'the transcript "%s" asks for another try and stores nothing',
  async (transcript) => {
    const app = await renderVoicePlayer();
    await app.speakReply(transcript);
    expect(screen.getByText("Didn't catch that — try again")).toBeOnTheScreen();
    expect(app.listAttempts()).toEqual([]);
  },
);

test('a failed write keeps the transcript, and its retry stores it once', async () => {
  const app = await renderVoicePlayer();
  app.database.failNextWrite();
  await app.speakReply(WORDS);
  expect(screen.getByText(WORDS)).toBeOnTheScreen();
  await app.pressButton('Retry');
  expect(app.listTurns()).toMatchObject([{ inputMethod: 'voice', replyText: WORDS }]);
});

test('a language error resets the microphone and offers tap mode', async () => {
  await failRecording('language_unavailable');
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Switch to tap mode' })).toBeOnTheScreen();
  expect(screen.getByText('Turn 1 of 4 · 0 points')).toBeOnTheScreen();
});

test('without on-device speech the player offers typing in place of voice', async () => {
  const device = createTestDevice();
  device.speech.setAvailability({ isAvailable: false, reason: 'os_too_old' });
  const app = await renderPlayer({ device });
  await app.pressButton('Type your reply');
  expect(screen.queryByRole('button', { name: /Speak/ })).toBeNull();
});

describe('microphone permission', () => {
  const renderDenied = () => renderVoicePlayer((speech) => speech.setPermission('denied'));

  test('a denial is explained on opening voice mode', async () => {
    await renderDenied();
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  test('the explanation links to the system settings', async () => {
    const app = await renderDenied();
    await app.pressButton('Open settings');
    expect(app.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings restores the microphone on return', async () => {
    const app = await renderDenied();
    await app.setAppState('background');
    app.device.speech.setPermission('granted');
    await app.setAppState('active');
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  test('a refused prompt stays explained while the system would still ask again', async () => {
    const app = await renderVoicePlayer((speech) => speech.denyNextPrompt());
    await app.pressButton('Start recording');
    app.device.speech.setPermission('undetermined');
    await app.setAppState('active');
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });
});

describe('words captured before an error', () => {
  test.each(['interrupted', 'language_unavailable'])('can be sent after "%s"', async (error) => {
    const app = await failRecording(error, WORDS);
    await app.pressButton('Send');
    expect(app.listTurns()).toMatchObject([{ inputMethod: 'voice', replyText: WORDS }]);
  });

  test('are continued by the next recording', async () => {
    const app = await failRecording('interrupted', WORDS);
    await app.speakReply('into that?');
    expect(app.listTurns()).toMatchObject([{ replyText: `${WORDS} into that?` }]);
  });

  test('survive cancelling the next recording', async () => {
    const app = await failRecording('interrupted', WORDS);
    await app.recordSpeech('misheard words');
    await app.pressButton('Cancel');
    expect(screen.getByText(WORDS)).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    const app = await failRecording('interrupted', WORDS);
    await app.pressButton('Discard');
    expect(screen.queryByText(WORDS)).toBeNull();
  });

  test('can be finished by typing once permission is lost', async () => {
    const app = await failRecording('permission_denied', WORDS);
    await app.pressButton('Type instead');
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(WORDS);
  });

  test('move to the text field when voice becomes unavailable', async () => {
    const app = await failRecording('interrupted', WORDS);
    app.device.speech.setAvailability({ isAvailable: false, reason: 'model_not_installed' });
    await app.setAppState('active');
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(WORDS);
  });
});

import { act, screen } from '@testing-library/react-native';

import { buildMatchingReply, listSteps } from '../../../../test/scenarioFixtures';
import { getLesson } from '../../../content/lessons';
import { MAX_RECORDING_MS } from '../../../device/speech/types';
import * as transcriptModule from '../components/chat/Transcript';
import { renderPlayer, scenario } from './renderPlayer';

const [step] = listSteps(scenario, ['good']);
const reply = buildMatchingReply(step);
const renderVoicePlayer = () => renderPlayer({ inputMethod: 'voice' });

test('a recording shows the live transcript and the input level', async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  expect(screen.getByText(reply)).toBeOnTheScreen();
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 50 });
});

test('transcript and level updates do not re-render the chat', async () => {
  const renderSpy = jest.spyOn(transcriptModule, 'Transcript');
  const app = await renderVoicePlayer();
  const startRecording = jest.spyOn(app.device.speech, 'startRecording');
  await app.recordSpeech('');
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  const [{ onLevel, onTranscript }] = startRecording.mock.lastCall;
  await act(async () => {
    onLevel(0.8);
    onTranscript(reply);
  });
  expect(renderSpy).not.toHaveBeenCalled();
});

test("the recogniser receives the node's keywords", async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  const keywords = step.node.options.flatMap((option) => option.keywords);
  expect(new Set(app.device.speech.recordings[0].vocabularyHints)).toEqual(new Set(keywords));
});

test('the time left counts down', async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  await app.advanceTime(21_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:09');
});

test('the 30-second stop scores what was heard', async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  await app.advanceTime(MAX_RECORDING_MS);
  expect(app.listTurns()).toMatchObject([{ inputMethod: 'voice', replyText: reply, points: 10 }]);
});

test('the first spoken reply earns a badge', async () => {
  const app = await renderVoicePlayer();
  await app.speakReply(reply);
  expect(screen.getByText('New badge')).toBeOnTheScreen();
});

test('a haptic plays only after the recording has ended', async () => {
  const app = await renderVoicePlayer();
  app.device.haptics.playEffect.mockClear();
  await app.recordSpeech(reply);
  expect(app.device.haptics.playEffect).not.toHaveBeenCalled();
  await app.pressButton('Stop and send');
  expect(app.device.haptics.playEffect).toHaveBeenCalledWith('correct');
});

test('a double tap on the microphone does not stop the recording', async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  await app.pressImmediately('Stop and send');
  expect(app.device.speech.recordings).toMatchObject([{ status: 'recording' }]);
});

test('Cancel discards the recording', async () => {
  const app = await renderVoicePlayer();
  await app.recordSpeech('misheard words');
  await app.pressButton('Cancel');
  await app.speakReply(reply);
  expect(app.listTurns()).toMatchObject([{ replyText: reply }]);
});

test.each(['Close', 'Choose a reply'])('pressing "%s" cancels a recording', async (label) => {
  const app = await renderVoicePlayer();
  await app.recordSpeech(reply);
  await app.pressButton(label);
  expect(app.device.speech.recordings).toMatchObject([{ status: 'cancelled' }]);
});

test('granting the permission prompt starts the recording', async () => {
  const app = await renderVoicePlayer();
  app.device.speech.setPermission('undetermined');
  await app.recordSpeech(reply);
  expect(screen.getByText(reply)).toBeOnTheScreen();
});

test('leaving during the permission prompt starts no recording', async () => {
  const app = await renderVoicePlayer();
  let resolvePrompt;
  app.device.speech.setPermission('undetermined');
  app.device.speech.requestPermission = () => new Promise((resolve) => (resolvePrompt = resolve));
  await app.pressButton('Start recording');
  await app.pressButton('Close');
  await act(async () => resolvePrompt(true));
  expect(app.device.speech.recordings).toEqual([]);
});

test('a hint names the technique without giving the reply away', async () => {
  const app = await renderVoicePlayer();
  await app.pressButton('Hint');
  expect(screen.getByText(getLesson(step.option.lessonId).title)).toBeOnTheScreen();
  expect(screen.queryByText(step.option.text, { exact: false })).toBeNull();
});

test('a hint shows the good reply on request', async () => {
  const app = await renderVoicePlayer();
  await app.pressButton('Hint');
  await app.pressButton('Show an example');
  expect(screen.getByText(step.option.text, { exact: false })).toBeOnTheScreen();
});

import { AppState, Settings, type AppStateStatus } from 'react-native';

import { mockPlatform } from '../../__tests__/mockPlatform';
import { expoSpeech } from '../expoSpeech';
import { ABORT_TIMEOUT_MS, END_TIMEOUT_MS } from '../recordingSession';
import {
  emitEnd,
  emitError,
  emitFinal,
  emitPartial,
  ExpoSpeechRecognitionModule as nativeModule,
  nativeEvents,
  resetSpeechModule,
} from './mockSpeechModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./mockSpeechModule'));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

function requestRecording() {
  const callbacks = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return {
    ...callbacks,
    ...expoSpeech.startRecording({ vocabularyHints: ['work'], ...callbacks }),
  };
}

async function startRecording() {
  const recording = requestRecording();
  await jest.advanceTimersByTimeAsync(0);
  nativeEvents.emit('start', null);
  return recording;
}

function emitAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetSpeechModule();
  mockPlatform('ios');
  jest.mocked(Settings.get).mockReturnValue(['en-GB']);
  await expoSpeech.getAvailability();
});

afterEach(async () => {
  // Lets the timeouts release any session that the test left open.
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

describe('starting', () => {
  test('requests continuous on-device recognition with punctuation and no audio file', async () => {
    await startRecording();
    expect(nativeModule.start).toHaveBeenCalledWith({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings: ['work'],
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  });

  test('never starts the recogniser on Android 12', async () => {
    mockPlatform('android', 32);
    await expoSpeech.getAvailability();
    const { onEnd } = await startRecording();
    expect(nativeModule.start).not.toHaveBeenCalled();
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', error: 'language_unavailable' }]]);
  });

  test('reports an exception from the native start call', async () => {
    nativeModule.start.mockImplementation(() => {
      throw new Error('React context lost');
    });
    const { onEnd } = await startRecording();
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', error: 'interrupted' }]]);
  });

  test('ends a recording that is still active', async () => {
    const { onEnd } = await startRecording();
    emitPartial('Hello');
    requestRecording();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'Hello', error: 'interrupted' }]]);
  });

  test('ignores the events of a cancelled recording', async () => {
    (await startRecording()).cancel();
    const { onEnd } = await startRecording();
    emitError('aborted');
    emitFinal('Stale words');
    emitEnd();
    await jest.advanceTimersByTimeAsync(0);
    emitFinal('New words');
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'New words', error: null }]]);
  });

  test('proceeds when a cancelled recording never sends end', async () => {
    (await startRecording()).cancel();
    requestRecording();
    await jest.advanceTimersByTimeAsync(ABORT_TIMEOUT_MS);
    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('the transcript', () => {
  test('is reported whole after each result', async () => {
    const { onTranscript } = await startRecording();
    emitPartial('high');
    emitFinal('Hi.');
    emitPartial(' How');
    expect(onTranscript.mock.calls.flat()).toEqual(['high', 'Hi.', 'Hi. How']);
  });

  test('joins several finals and is delivered once, at end', async () => {
    const { stop, onEnd } = await startRecording();
    emitFinal('That sounds fun.');
    emitFinal(' How did you');
    stop();
    emitFinal(' get into it?');
    emitEnd();
    emitEnd();
    expect(onEnd.mock.calls).toEqual([
      [{ transcript: 'That sounds fun. How did you get into it?', error: null }],
    ]);
  });

  test.each([true, false])('survives empty results (isFinal: %s)', async (isFinal) => {
    const { onEnd } = await startRecording();
    emitPartial('Hello there');
    nativeEvents.emit('result', { isFinal, results: [] });
    emitEnd();
    expect(onEnd).toHaveBeenCalledWith({ transcript: 'Hello there', error: null });
  });

  test('survives nomatch in the middle of a recording', async () => {
    mockPlatform('android');
    const { onEnd } = await startRecording();
    emitPartial('Well I');
    nativeEvents.emit('nomatch', null);
    emitFinal('like hiking');
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'Well I like hiking', error: null }]]);
  });

  test('survives a restart without a final on iOS 17', async () => {
    mockPlatform('ios', '17.6');
    const { onEnd } = await startRecording();
    emitPartial('I moved here in May');
    jest.advanceTimersByTime(3_000);
    emitPartial('What');
    emitFinal('What about you?');
    emitEnd();
    expect(onEnd).toHaveBeenCalledWith({
      transcript: 'I moved here in May What about you?',
      error: null,
    });
  });

  test('accepts a much shorter revision on iOS 18', async () => {
    const { onTranscript } = await startRecording();
    emitPartial('twenty five thousand');
    emitPartial('25,000');
    expect(onTranscript).toHaveBeenLastCalledWith('25,000');
  });
});

describe('stopping', () => {
  test('treats a client error in place of the final as success', async () => {
    mockPlatform('android');
    const { stop, onEnd } = await startRecording();
    emitPartial('How was the trip');
    stop();
    emitError('client', 5);
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'How was the trip', error: null }]]);
  });

  test('delivers the words and aborts the recogniser when end never arrives', async () => {
    const { stop, onEnd } = await startRecording();
    emitPartial('How was the trip');
    stop();
    jest.advanceTimersByTime(END_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'How was the trip', error: null }]]);
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  test('happens automatically at 30 seconds', async () => {
    await startRecording();
    jest.advanceTimersByTime(29_999);
    expect(nativeModule.stop).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('delivers the final that follows the automatic stop', async () => {
    const { onEnd } = await startRecording();
    emitPartial('And then');
    jest.advanceTimersByTime(30_000);
    emitFinal('And then we left');
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'And then we left', error: null }]]);
  });

  test('is idempotent', async () => {
    const { stop } = await startRecording();
    stop();
    stop();
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('before the recogniser starts gives an empty transcript', async () => {
    const { stop, onEnd } = requestRecording();
    stop();
    await jest.runAllTimersAsync();
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', error: null }]]);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });
});

describe('errors', () => {
  test.each([
    ['no-speech', null],
    ['speech-timeout', null],
    ['aborted', null],
    ['not-allowed', 'permission_denied'],
    ['service-not-allowed', 'language_unavailable'],
    ['interrupted', 'interrupted'],
    ['audio-capture', 'interrupted'],
    ['busy', 'interrupted'],
    ['too-many-requests', 'interrupted'],
    ['client', 'interrupted'],
    ['network', 'interrupted'],
    ['unknown', 'interrupted'],
  ] as const)('%s is reported as %s, with the captured words', async (nativeError, expected) => {
    const { onEnd } = await startRecording();
    emitPartial('I was saying');
    emitError(nativeError);
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'I was saying', error: expected }]]);
  });

  test('Android error code 9 is a permission denial', async () => {
    const { onEnd } = await startRecording();
    emitError('service-not-allowed', 9);
    emitEnd();
    expect(onEnd).toHaveBeenCalledWith({ transcript: '', error: 'permission_denied' });
  });

  test('start, a language error and end report the language as unavailable', async () => {
    const { onEnd } = await startRecording();
    emitError('language-not-supported', 13);
    emitEnd();
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', error: 'language_unavailable' }]]);
  });

  test('an error without end is reported after the timeout', async () => {
    const { onEnd } = await startRecording();
    emitError('not-allowed');
    jest.advanceTimersByTime(END_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', error: 'permission_denied' }]]);
  });
});

describe('leaving', () => {
  test('cancel aborts the recogniser', async () => {
    (await startRecording()).cancel();
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  test.each(['onTranscript', 'onLevel', 'onEnd'] as const)(
    '%s is not called after cancel',
    async (callbackName) => {
      const recording = await startRecording();
      recording.cancel();
      emitPartial('Late words');
      nativeEvents.emit('volumechange', { value: 4 });
      emitError('aborted');
      emitEnd();
      await jest.runAllTimersAsync();
      expect(recording[callbackName]).not.toHaveBeenCalled();
    },
  );

  test('cancel on a finished recording does not abort the next one', async () => {
    const { cancel } = await startRecording();
    emitEnd();
    await startRecording();
    cancel();
    expect(nativeModule.abort).not.toHaveBeenCalled();
  });

  test('the background state aborts the recogniser and keeps the words', async () => {
    const { onEnd } = await startRecording();
    emitPartial('I was saying');
    emitAppState('background');
    emitError('aborted');
    emitEnd();
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'I was saying', error: 'interrupted' }]]);
  });

  test('the inactive state does not end the recording', async () => {
    const { onEnd } = await startRecording();
    emitAppState('inactive');
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('after end', () => {
  test('no listener or timer remains', async () => {
    await startRecording();
    emitEnd();
    expect(nativeEvents.eventNames()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the iOS audio session is restored', async () => {
    await startRecording();
    emitEnd();
    expect(nativeModule.setCategoryIOS).toHaveBeenCalledWith({
      category: 'soloAmbient',
      categoryOptions: [],
      mode: 'default',
    });
    expect(nativeModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  test.each(['setCategoryIOS', 'setAudioSessionActiveIOS'] as const)(
    'the result is delivered when %s throws',
    async (functionName) => {
      nativeModule[functionName].mockImplementation(() => {
        throw new Error('Audio session is busy');
      });
      const { onEnd } = await startRecording();
      emitFinal('Hello');
      emitEnd();
      expect(onEnd).toHaveBeenCalledWith({ transcript: 'Hello', error: null });
    },
  );
});

test.each([
  [-120, 0],
  [4, 0.5],
  [14, 1],
])('a volume of %d is reported as level %d', async (value, expected) => {
  const { onLevel } = await startRecording();
  nativeEvents.emit('volumechange', { value });
  expect(onLevel).toHaveBeenCalledWith(expected);
});

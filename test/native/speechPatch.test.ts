import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findFiles } from './manifests';
import { PROJECT_ROOT } from './projectCopy';

const LIBRARY_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/expo-speech-recognition');
const ANDROID_SERVICE_PATH =
  'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

function readLibrarySource(relativePath: string): string {
  return readFileSync(path.join(LIBRARY_DIRECTORY, relativePath), 'utf8');
}

test('iOS refuses to create a request when on-device recognition is unsupported', () => {
  const source = readLibrarySource('ios/ExpoSpeechRecognizer.swift').replace(/\s+/g, ' ');
  expect(source).toContain(
    'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition { ' +
      'errorHandler(RecognizerError.recognizerIsUnavailable) reset(andEmitEnd: true) return } ' +
      'do { let request = Self.prepareRequest(',
  );
});

test("Android's speech service logs nothing but the name of a recognition service", () => {
  expect(readLibrarySource(ANDROID_SERVICE_PATH).match(/\bLog\.\w+\(.*/g)).toEqual([
    expect.stringContaining('Found service for package'),
  ]);
});

test('the library has no precompiled binary that would replace the patched source', () => {
  expect(findFiles(LIBRARY_DIRECTORY, /local-maven-repo|xcframework/)).toEqual([]);
});

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** The library leaves the iOS audio session active in a recording mode that quietens playback. */
export function restoreAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'soloAmbient',
      categoryOptions: [],
      mode: 'default',
    });
  } catch {
    // Throws while a call owns the audio session. Deactivation can still succeed.
  }
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch {
    // Throws while audio input is still closing. The transcript is unaffected.
  }
}

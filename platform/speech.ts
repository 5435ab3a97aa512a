import { once } from 'es-toolkit/function';
import * as Speech from 'expo-speech';

import type { PlaybackResult } from '@/services/audio/clipPlayer';
import type { Speed } from '@/services/content/identifiers';

const SPEECH_RATES: Record<Speed, number> = { normal: 0.9, slow: 0.6 };

/** Browsers flag remote voices with `localService`. Android puts "network" in the identifier. */
function isOnDeviceVoice(voice: Speech.Voice | Speech.WebVoice): boolean {
  return 'localService' in voice ? voice.localService : !voice.identifier.includes('network');
}

/** Queries the speech engine once per launch. A device with no engine has no voice. */
export const findJapaneseVoiceId = once(async (): Promise<string | undefined> => {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.find((voice) => /^ja([-_]|$)/.test(voice.language) && isOnDeviceVoice(voice))
    ?.identifier;
});

export function speakJapanese(
  text: string,
  voiceId: string,
  speed: Speed,
): Promise<PlaybackResult> {
  return new Promise((resolve) => {
    Speech.speak(text, {
      language: 'ja-JP',
      voice: voiceId,
      rate: SPEECH_RATES[speed],
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

export function stopSpeech(): void {
  void Speech.stop();
}

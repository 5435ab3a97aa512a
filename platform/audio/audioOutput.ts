import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioOutput, ClipListener } from '@/services/audio/clipPlayer';

import { getClipAsset } from './clipAssets';

/** Reuses one native player: Android allows an app only a few dozen audio tracks. */
export function createAudioOutput(): AudioOutput {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  // iOS would otherwise deactivate the session between the two clips of a number phrase.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let activeListener: ClipListener | undefined;

  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) activeListener?.onError();
    // Events name no clip, so a finish at position 0 is a late event of the replaced clip.
    else if (status.didJustFinish && player.currentTime > 0) activeListener?.onFinish();
    else if (status.playing) activeListener?.onProgress();
  });

  return {
    play: (clipPath, listener) => {
      activeListener = listener;
      player.volume = 1;
      player.replace(getClipAsset(clipPath));
      player.play();
    },
    stop: () => {
      activeListener = undefined;
      player.pause();
      // The native module resumes an interrupted player on foreground, even after pause().
      player.volume = 0;
    },
  };
}

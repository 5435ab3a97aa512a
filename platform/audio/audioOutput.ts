import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioOutput, ClipListener } from '@/services/audio/clipPlayer';

import { getClipAsset } from './clipAssets';

/** Reuses one native player: Android allows an app only a few dozen audio tracks. */
export function createAudioOutput(): AudioOutput {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer();
  let activeListener: ClipListener | undefined;

  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) activeListener?.onError();
    else if (status.didJustFinish) activeListener?.onFinish();
    else if (status.playing) activeListener?.onProgress();
  });

  return {
    play: (clipPath, listener) => {
      activeListener = listener;
      player.replace(getClipAsset(clipPath));
      player.play();
    },
    stop: () => {
      activeListener = undefined;
      player.pause();
    },
  };
}

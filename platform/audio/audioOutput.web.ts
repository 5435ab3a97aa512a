import { Asset } from 'expo-asset';

import type { AudioOutput, ClipListener } from '@/services/audio/clipPlayer';

import { getClipAsset } from './clipAssets';

/** expo-audio's browser player leaves the rejection of an interrupted `play()` unhandled. */
export function createAudioOutput(): AudioOutput {
  const element = new Audio();
  let activeListener: ClipListener | undefined;

  element.ontimeupdate = () => activeListener?.onProgress();
  element.onended = () => activeListener?.onFinish();
  element.onerror = () => activeListener?.onError();

  return {
    play: (clipPath, listener) => {
      activeListener = listener;
      element.src = Asset.fromModule(getClipAsset(clipPath)).uri;
      element.play().catch(() => {
        if (activeListener === listener) listener.onError();
      });
    },
    stop: () => {
      activeListener = undefined;
      element.pause();
    },
  };
}

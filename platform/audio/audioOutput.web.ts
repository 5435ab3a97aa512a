import { noop } from 'es-toolkit/function';
import { Asset } from 'expo-asset';

import type { AudioOutput, ClipListener } from '@/services/audio/clipPlayer';

/** The URLs of all clips add 0.4 MB to the web bundle, so they load at the first touch. */
function loadClipAssets(): Promise<typeof import('./clipAssets')> {
  return import('./clipAssets');
}

/** expo-audio's browser player leaves the rejection of an interrupted `play()` unhandled. */
export function createAudioOutput(): AudioOutput {
  const element = new Audio();
  let activeListener: ClipListener | undefined;

  element.ontimeupdate = () => activeListener?.onProgress();
  element.onended = () => activeListener?.onFinish();
  element.onerror = () => activeListener?.onError();
  window.addEventListener('pointerdown', () => loadClipAssets().catch(noop), { once: true });

  async function startClip(clipPath: string, listener: ClipListener): Promise<void> {
    const { getClipAsset } = await loadClipAssets();
    if (activeListener !== listener) return;
    element.src = Asset.fromModule(getClipAsset(clipPath)).uri;
    await element.play();
  }

  return {
    play: (clipPath, listener) => {
      activeListener = listener;
      startClip(clipPath, listener).catch((error: Error) => {
        if (activeListener !== listener) return;
        // A browser blocks autoplay before the first touch. The clip itself is available.
        if (error.name === 'NotAllowedError') listener.onFinish();
        else listener.onError();
      });
    },
    stop: () => {
      activeListener = undefined;
      element.pause();
    },
  };
}

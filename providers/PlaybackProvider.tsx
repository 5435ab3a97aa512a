import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { createAudioOutput } from '@/platform/audio/audioOutput';
import { releaseAudioSession } from '@/platform/audio/audioSession';
import { speakJapanese, stopSpeech } from '@/platform/speech';
import { createClipPlayer, type PlaybackResult } from '@/services/audio/clipPlayer';
import { getClipPath } from '@/services/content/clips';
import { showNotice } from '@/store/notice';
import { selectSettings } from '@/store/settings';

import { createRequiredContext } from './createRequiredContext';

/** Bundled clips in sequence, or text for the device's speech engine. */
export type Sound = { clipIds: readonly string[] } | { speechText: string; voiceId: string };

interface Playback {
  /** Stops the current sound and plays `sound` in the saved voice and speed. */
  playSound: (sound: Sound) => Promise<void>;
  stopSound: () => void;
}

const [PlaybackContext, usePlayback] = createRequiredContext<Playback>('PlaybackProvider');
export { usePlayback };

const ActiveSoundKeyContext = createContext<string | undefined>(undefined);

function getSoundKey(sound: Sound): string {
  return 'clipIds' in sound ? sound.clipIds.join() : sound.speechText;
}

export function useIsPlaying(sound: Sound): boolean {
  return useContext(ActiveSoundKeyContext) === getSoundKey(sound);
}

export function PlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const store = useAppStore();
  const [clipPlayer] = useState(() => createClipPlayer(createAudioOutput()));
  const [activeSoundKey, setActiveSoundKey] = useState<string>();
  const activeRequest = useRef<{ result: Promise<PlaybackResult>; stop: () => void }>(undefined);

  const playback = useMemo((): Playback => {
    function stopSound(): void {
      activeRequest.current?.stop();
      activeRequest.current = undefined;
      setActiveSoundKey(undefined);
      releaseAudioSession();
    }

    async function playSound(sound: Sound): Promise<void> {
      stopSound();
      releaseAudioSession.cancel();
      const { voice, speed } = selectSettings(store.getState());
      const request =
        'clipIds' in sound
          ? {
              result: clipPlayer.play(sound.clipIds.map((id) => getClipPath(id, voice, speed))),
              stop: clipPlayer.stop,
            }
          : { result: speakJapanese(sound.speechText, sound.voiceId, speed), stop: stopSpeech };
      activeRequest.current = request;
      setActiveSoundKey(getSoundKey(sound));

      const result = await request.result;
      if (activeRequest.current !== request) return;
      stopSound();
      if (result === 'failed') store.dispatch(showNotice('audioUnavailable'));
    }

    return { playSound, stopSound };
  }, [clipPlayer, store]);

  useEffect(() => {
    // The system pauses the player for a call or in the background, which would look like a stall.
    const subscription = AppState.addEventListener('change', playback.stopSound);
    return () => subscription.remove();
  }, [playback]);

  return (
    <PlaybackContext value={playback}>
      <ActiveSoundKeyContext value={activeSoundKey}>{children}</ActiveSoundKeyContext>
    </PlaybackContext>
  );
}

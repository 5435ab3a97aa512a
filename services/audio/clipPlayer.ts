export interface ClipListener {
  onProgress: () => void;
  onFinish: () => void;
  onError: () => void;
}

/** The device's one audio player. After `play` or `stop`, no earlier listener is called. */
export interface AudioOutput {
  play: (clipPath: string, listener: ClipListener) => void;
  stop: () => void;
}

export type PlaybackResult = 'finished' | 'stopped' | 'failed';

export interface ClipPlayer {
  /** Stops any playback, then plays `clipPaths` in sequence. Never rejects. */
  play: (clipPaths: readonly string[]) => Promise<PlaybackResult>;
  stop: () => void;
}

/** Playback fails when the output reports no progress for this long. */
export const STALL_TIMEOUT_MS = 3000;

export function createClipPlayer(output: AudioOutput): ClipPlayer {
  let resolvePlayback: ((result: PlaybackResult) => void) | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function endPlayback(result: PlaybackResult): void {
    if (!resolvePlayback) return;
    clearTimeout(stallTimer);
    output.stop();
    resolvePlayback(result);
    resolvePlayback = undefined;
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => endPlayback('failed'), STALL_TIMEOUT_MS);
  }

  function playSequence([clipPath, ...remainingPaths]: readonly string[]): void {
    if (clipPath === undefined) return endPlayback('finished');
    restartStallTimer();
    try {
      output.play(clipPath, {
        onProgress: restartStallTimer,
        onFinish: () => playSequence(remainingPaths),
        onError: () => endPlayback('failed'),
      });
    } catch {
      endPlayback('failed');
    }
  }

  return {
    play: (clipPaths) => {
      endPlayback('stopped');
      return new Promise((resolve) => {
        resolvePlayback = resolve;
        playSequence(clipPaths);
      });
    },
    stop: () => endPlayback('stopped'),
  };
}

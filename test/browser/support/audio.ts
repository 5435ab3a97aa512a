import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    audioLog: { players: Set<HTMLMediaElement>; finishedUrls: string[] };
  }
}

/** Observes the real audio elements without changing playback. Call before `openApp`. */
export async function recordAudio(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.audioLog = { players: new Set(), finishedUrls: [] };
    const { players, finishedUrls } = window.audioLog;
    const originalPlay = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      if (!players.has(this)) {
        players.add(this);
        // The capture phase runs before the app's handler replaces `src` with the next clip.
        this.addEventListener('ended', () => finishedUrls.push(this.src), { capture: true });
      }
      return originalPlay.call(this);
    };
  });
}

/** Returns the clips that played to their end since launch, as `<voice>/<speed>/<clipId>.mp3`. */
export async function getFinishedClips(page: Page): Promise<string[]> {
  const urls = await page.evaluate(() => window.audioLog.finishedUrls);
  return urls.map((url) => url.replace(/^.*\/audio\//, '').replace(/\.[0-9a-f]{32}\./, '.'));
}

export async function expectFinishedClips(page: Page, expectedClips: string[]): Promise<void> {
  await expect.poll(() => getFinishedClips(page), { intervals: [100] }).toEqual(expectedClips);
}

export function countAudioPlayers(page: Page): Promise<number> {
  return page.evaluate(() => window.audioLog.players.size);
}

import { getButton, getRadio, getVisibleText, openApp } from './support/app';
import {
  countAudioPlayers,
  expectFinishedClips,
  getFinishedClips,
  recordAudio,
} from './support/audio';
import { expect, test } from './support/fixtures';
import { tapRepeatedly, tapInSequence } from './support/gestures';

const HELLO_CLIP_URL = '**/phrase-hello.*';

test.beforeEach(({ page }) => recordAudio(page));

test('the male voice is still selected after a restart', async ({ page }) => {
  await openApp(page, '/phrase/hello');
  await getRadio(page, 'Male').tap();
  await expect(getRadio(page, 'Male')).toBeChecked();
  await page.reload();
  await getButton(page, 'Play').tap();

  await expectFinishedClips(page, ['male/normal/phrase-hello.mp3']);
});

test('the button shows "Playing" until the clips end', async ({ page }) => {
  await openApp(page, '/phrase/table-for', { settings: { speed: 'slow' } });
  await getButton(page, 'Play').tap();

  await expect(getButton(page, 'Playing')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await getFinishedClips(page)).toHaveLength(2);
});

test('a new clip stops the one that is playing', async ({ page }) => {
  await openApp(page, '/phrases/category/greetings');
  await tapInSequence([getButton(page, 'Play: Hello.'), getButton(page, 'Play: Thank you.')]);

  await expectFinishedClips(page, ['female/normal/phrase-thank-you.mp3']);
});

test('a missing clip shows "Audio unavailable", and the next clip plays', async ({ page }) => {
  await page.route(HELLO_CLIP_URL, (route) => route.fulfill({ status: 404 }));
  await openApp(page, '/phrases/category/greetings');
  await getButton(page, 'Play: Hello.').tap();
  await expect(getVisibleText(page, 'Audio unavailable')).toBeVisible();

  await getButton(page, 'Play: Thank you.').tap();
  await expectFinishedClips(page, ['female/normal/phrase-thank-you.mp3']);
});

test('a stalled clip shows "Audio unavailable", and the next clip plays', async ({ page }) => {
  await page.route(HELLO_CLIP_URL, () => {});
  await openApp(page, '/phrases/category/greetings');
  await getButton(page, 'Play: Hello.').tap();
  await expect(getVisibleText(page, 'Audio unavailable')).toBeVisible();

  await getButton(page, 'Play: Thank you.').tap();
  await expectFinishedClips(page, ['female/normal/phrase-thank-you.mp3']);
});

test('a hundred quick taps use one player, which still finishes the clip', async ({ page }) => {
  await openApp(page, '/phrase/hello');
  await tapRepeatedly(getButton(page, 'Play'), 100);

  await expect.poll(() => getFinishedClips(page)).toContain('female/normal/phrase-hello.mp3');
  expect(await getVisibleText(page, 'Audio unavailable').count()).toBe(0);
  expect(await countAudioPlayers(page)).toBe(1);
});

test('in listen mode, a kana cell plays its clip', async ({ page }) => {
  await openApp(page, '/learn/reference');
  await page.getByRole('switch', { name: 'Tap to listen' }).tap();
  await getButton(page, 'か ka').tap();

  await expectFinishedClips(page, ['female/normal/kana-ka.mp3']);
});

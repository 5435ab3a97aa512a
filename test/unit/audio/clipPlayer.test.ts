import { createClipPlayer, STALL_TIMEOUT_MS } from '@/services/audio/clipPlayer';

let output;
let player;

function getListener() {
  return output.play.mock.lastCall[1];
}

beforeEach(() => {
  jest.useFakeTimers();
  output = { play: jest.fn(), stop: jest.fn() };
  player = createClipPlayer(output);
});

afterEach(() => jest.useRealTimers());

test('the second clip starts when the first finishes', () => {
  player.play(['first.mp3', 'second.mp3']);
  getListener().onFinish();
  expect(output.play.mock.calls.map(([clipPath]) => clipPath)).toEqual(['first.mp3', 'second.mp3']);
});

test('new playback stops the current playback', async () => {
  const firstResult = player.play(['first.mp3']);
  player.play(['second.mp3']);
  expect(await firstResult).toBe('stopped');
});

test('an output error fails the playback', async () => {
  const result = player.play(['first.mp3', 'second.mp3']);
  getListener().onError();
  expect(await result).toBe('failed');
});

test('a missing asset fails the playback', async () => {
  output.play.mockImplementation(() => {
    throw new Error('Cannot find module');
  });
  expect(await player.play(['missing.mp3'])).toBe('failed');
});

test('a stall fails the playback', async () => {
  const result = player.play(['first.mp3']);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await result).toBe('failed');
});

test('a clip longer than the stall timeout finishes while it reports progress', async () => {
  const result = player.play(['long.mp3']);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  getListener().onProgress();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  getListener().onFinish();
  expect(await result).toBe('finished');
});

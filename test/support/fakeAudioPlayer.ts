/** The members of expo-audio's AudioPlayer that the app uses. */
export const fakeAudioPlayer = {
  currentTime: 0,
  replace: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn(),
};

export function getPlayedClipPaths() {
  return fakeAudioPlayer.replace.mock.calls.map(([clipPath]) => clipPath);
}

export function emitPlaybackStatus({ currentTime = 1, ...status }) {
  fakeAudioPlayer.currentTime = currentTime;
  const [, listener] = fakeAudioPlayer.addListener.mock.lastCall;
  listener({ error: null, didJustFinish: false, playing: false, ...status });
}

/** Replaces the native modules that jest-expo does not mock. */
jest.mock('expo-audio', () => {
  const { fakeAudioPlayer } = jest.requireActual('./fakeAudioPlayer');
  return {
    createAudioPlayer: jest.fn(() => fakeAudioPlayer),
    setAudioModeAsync: jest.fn(),
    setIsAudioActiveAsync: jest.fn(async () => {}),
  };
});

// Only Metro provides require.context, so the clip's path stands in for its asset reference.
jest.mock('@/platform/audio/clipAssets', () => ({
  getClipAsset: (clipPath) => {
    jest.requireActual('node:fs').accessSync(`assets/audio/${clipPath}`);
    return clipPath;
  },
}));

jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageTag: 'en-US' }]) }));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///cache/card.png'),
}));

// FlashList's documented Jest setup: without a measured size it renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

beforeEach(() => jest.clearAllMocks());

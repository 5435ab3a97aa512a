import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPlayedClipPaths } from '@/test/support/fakeAudioPlayer';
import { flushUpdates, pressControl, pressElement, renderApp } from '@/test/support/renderApp';

getAvailableVoicesAsync.mockResolvedValue([
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  { identifier: 'ja-jp-x-htm-network', language: 'ja-JP' },
  { identifier: 'ja-jp-x-htm-local', language: 'ja-JP' },
]);

async function firePanGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

test('a reading is spoken by the on-device Japanese voice', async () => {
  await renderApp('/kanji/駅');
  await pressControl('Play: エキ');
  expect(speak).toHaveBeenCalledWith(
    'エキ',
    expect.objectContaining({ voice: 'ja-jp-x-htm-local' }),
  );
});

test('Next shows the following character', async () => {
  await renderApp('/kana/あ');
  await pressControl('Next');
  expect(screen.getByTestId('character')).toHaveTextContent('い');
});

test('in listen mode a kana cell plays its clip', async () => {
  await renderApp('/learn/reference');
  await pressControl('Tap to listen', 'switch');
  await pressElement(screen.getByText('ka'));
  expect(getPlayedClipPaths()).toEqual(['female/normal/kana-ka.mp3']);
});

test('in listen mode a Pro kana cell opens the Paywall', async () => {
  await renderApp('/learn/reference');
  await pressControl('Tap to listen', 'switch');
  await pressElement(screen.getByText('ga'));
  expect(screen).toHavePathname('/paywall');
});

test('a left swipe shows the next study card', async () => {
  await renderApp('/learn/level/hiragana-1');
  await firePanGesture('pager-gesture', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: -20 },
    { state: State.END, translationX: -150 },
  ]);
  expect(screen.getByTestId('character')).toHaveTextContent('あ');
});

test.each([
  ['left to right', [24, 80, 140, 194], 'Well written!'],
  ['right to left', [194, 140, 80, 24], 'Start that stroke from its other end.'],
])('tracing 一 from %s', async (_direction, xValues, expectedMessage) => {
  await renderApp('/trace/一');
  fireEvent(screen.getByTestId('trace-area'), 'layout', {
    nativeEvent: { layout: { width: 218, height: 218 } },
  });
  await flushUpdates();
  await firePanGesture(
    'trace-gesture',
    xValues.map((x) => ({ x, y: 105 })),
  );
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

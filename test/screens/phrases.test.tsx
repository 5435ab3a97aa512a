import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { emitPlaybackStatus, getPlayedClipPaths } from '@/test/support/fakeAudioPlayer';
import { flushUpdates, pressControl, renderApp } from '@/test/support/renderApp';
import { createFavoritesState } from '@/test/support/storedValues';

test('launching without a link opens Phrases', async () => {
  await renderApp('/');
  expect(screen).toHavePathname('/phrases');
});

test('a phrase plays within two taps of the home screen', async () => {
  await renderApp('/phrases');
  await pressControl(/Greetings/);
  await pressControl('Play: Thank you.');
  expect(getPlayedClipPaths()).toEqual(['female/normal/phrase-thank-you.mp3']);
});

test('audio is set to play in silent mode', async () => {
  await renderApp('/phrases');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('the voice and speed toggles select the clip', async () => {
  await renderApp('/phrase/hello');
  await pressControl('Male', 'radio');
  await pressControl('Slow', 'radio');
  await pressControl('Play');
  expect(getPlayedClipPaths()).toEqual(['male/slow/phrase-hello.mp3']);
});

test('a number phrase plays its template and then its number', async () => {
  await renderApp('/phrase/total-yen?number=2500');
  await pressControl('Increase by 1,000');
  await pressControl('Play');
  await act(async () => emitPlaybackStatus({ didJustFinish: true }));
  expect(getPlayedClipPaths()).toEqual([
    'female/normal/phrase-total-yen.mp3',
    'female/normal/number-yen-3500.mp3',
  ]);
});

test('a late finish event of a replaced clip does not end the new clip', async () => {
  await renderApp('/phrase/hello');
  await pressControl('Play');
  await act(async () => emitPlaybackStatus({ didJustFinish: true, currentTime: 0 }));
  expect(screen.getByRole('button', { name: 'Playing' })).toBeOnTheScreen();
});

test('the audio session is released after playback on iOS only', async () => {
  await renderApp('/phrase/hello');
  await pressControl('Play');
  await act(async () => emitPlaybackStatus({ didJustFinish: true }));
  await flushUpdates(1000);
  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

test('the stepper is disabled at the end of its range', async () => {
  await renderApp('/phrase/table-for?number=11');
  expect(screen.getByRole('button', { name: 'Increase by 1' })).toBeDisabled();
});

test('a hundred taps use one native player', async () => {
  await renderApp('/phrase/hello');
  const playButton = screen.getByRole('button', { name: 'Play' });
  for (let tapCount = 0; tapCount < 100; tapCount += 1) fireEvent.press(playButton);
  await flushUpdates();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('a player error shows "Audio unavailable"', async () => {
  await renderApp('/phrase/hello');
  await pressControl('Play');
  await act(async () => emitPlaybackStatus({ error: 'Source error' }));
  expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();
});

test('Close dismisses the details sheet', async () => {
  await renderApp('/phrase/hello');
  await pressControl('Close');
  expect(screen).toHavePathname('/phrases');
});

test('the ambulance button dials 119', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/phrases/category/emergencies');
  await pressControl(/Call 119/);
  expect(openUrlSpy).toHaveBeenCalledWith('tel:119');
});

test('typing in the native search bar lists results', async () => {
  await renderApp('/phrases/search');
  fireEvent(screen.UNSAFE_getByType('RNSSearchBar'), 'changeText', {
    nativeEvent: { text: 'restroom' },
  });
  await flushUpdates();
  expect(screen.getAllByTestId('japanese')[0]).toHaveTextContent('トイレはどこですか？');
});

test('a favorite can be removed without a swipe', async () => {
  await renderApp('/phrases/favorites', { storedState: createFavoritesState(['phrase:hello']) });
  await pressControl('Edit');
  await pressControl('Remove from favorites');
  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});

async function shareCurrentCard() {
  await pressControl('Share');
  fireEvent(screen.getByText('Kotoeki', { includeHiddenElements: true }), 'layout');
  await flushUpdates();
}

test('Share hands the captured image to the share sheet', async () => {
  await renderApp('/phrase/hello');
  await shareCurrentCard();
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/card.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('a failed share is reported', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity found'));
  await renderApp('/phrase/hello');
  await shareCurrentCard();
  expect(screen.getByText(/Couldn’t share the card/)).toBeOnTheScreen();
});

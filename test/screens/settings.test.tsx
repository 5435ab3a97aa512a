import { screen } from 'expo-router/testing-library';
import { Alert, Appearance } from 'react-native';

import germanInterface from '@/locales/de/interface.json';
import { createAppStore } from '@/store/createAppStore';
import { selectFavorites } from '@/store/favorites';
import { pressAlertButton, pressControl, renderApp } from '@/test/support/renderApp';
import { createFavoritesState } from '@/test/support/storedValues';

test('the dark theme is applied to native views', async () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/settings');
  await pressControl('Dark', 'radio');
  expect(setColorSchemeSpy).toHaveBeenLastCalledWith('dark');
});

test('a language applies at once', async () => {
  await renderApp('/settings/language');
  await pressControl('Deutsch', 'radio');
  expect(screen.getByText(germanInterface.settings.deviceLanguage)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with showFurigana=%s a phrase shows its reading %d times',
  async (showFurigana, expectedCount) => {
    await renderApp('/phrase/water-please', { storedState: { settings: { showFurigana } } });
    expect(screen.queryAllByText('みず', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  ['Cancel', 1],
  ['Reset', 0],
])('choosing %s in the reset alert leaves %d favorites', async (buttonText, expectedCount) => {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const dependencies = await renderApp('/settings', {
    storedState: createFavoritesState(['phrase:hello']),
  });
  await pressControl('Reset progress');
  await pressAlertButton(alertSpy, buttonText);
  expect(selectFavorites(createAppStore(dependencies).getState())).toHaveLength(expectedCount);
});

import { screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

test.each([
  '/unknown',
  '/phrase/unknown',
  '/phrases/category/unknown',
  '/kanji/x',
  '/learn/level/unknown',
  '/learn/exam/n9',
  '/tip/unknown',
])('the link %s shows the not-found screen', async (url) => {
  await renderApp(url);
  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('a device with no Japanese voice shows no speech buttons', async () => {
  await renderApp('/kanji/駅');
  expect(screen.getByText('エキ')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play: エキ' })).toBeNull();
});

test('the recovery screen retries after a render error', async () => {
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderApp('/unstable', { routeOverrides: { unstable: UnstableScreen } });

  shouldThrow = false;
  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  consoleErrorSpy.mockRestore();
});

import { screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '@/test/support/renderApp';

test('no stamp is collected until Tips is opened', async () => {
  const { storage } = await renderApp('/phrases');
  expect(storage.getString('stamps')).toBeUndefined();
});

test('midnight with Tips open collects the next stamp', async () => {
  const { clock } = await renderApp('/tips');
  clock.advanceHours(12);
  await flushUpdates(5000);
  expect(screen.getAllByTestId('stamp-collected')).toHaveLength(2);
});

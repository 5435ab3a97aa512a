import { screen } from 'expo-router/testing-library';

import { RateStatus } from '@/components/converter/RateStatus';
import { pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('@/components/converter/RateStatus', () => ({ RateStatus: jest.fn() }));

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

describe('a render error', () => {
  let consoleErrorSpy;

  beforeEach(async () => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    RateStatus.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp('/converter');
    RateStatus.mockImplementation(() => null);
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is recovered from with Try again', async () => {
    await pressControl('Try again');
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});

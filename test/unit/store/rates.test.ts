import { createAppStore } from '@/store/createAppStore';
import { refreshRates, selectCachedRates } from '@/store/rates';
import { createFakeDependencies } from '@/test/support/fakes';

let dependencies;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = createFakeDependencies();
  store = createAppStore(dependencies);
  await store.dispatch(refreshRates());
  dependencies.rateSource.fetchRates.mockClear();
});

afterEach(() => jest.useRealTimers());

test('fetched rates survive a restart', () => {
  expect(selectCachedRates(createAppStore(dependencies).getState()).rates.USD).toBe(0.0067);
});

test.each([
  [6, 0],
  [6.01, 1],
  [-1, 1],
])('a cache aged %d hours causes %d requests', async (ageHours, expectedRequestCount) => {
  dependencies.clock.advanceHours(ageHours);
  await store.dispatch(refreshRates());
  expect(dependencies.rateSource.fetchRates).toHaveBeenCalledTimes(expectedRequestCount);
});

test('no request is made offline', async () => {
  dependencies.clock.advanceHours(7);
  dependencies.isOnline.mockResolvedValue(false);
  await store.dispatch(refreshRates());
  expect(dependencies.rateSource.fetchRates).not.toHaveBeenCalled();
});

test.each(['hang', 'fail', 'malformed'])(
  'the source behavior "%s" leaves the cache within 8 s',
  async (behavior) => {
    const expectedRates = selectCachedRates(store.getState());
    dependencies.clock.advanceHours(7);
    dependencies.rateSource.behavior = behavior;

    const refresh = store.dispatch(refreshRates());
    await jest.advanceTimersByTimeAsync(8000);
    await refresh;

    expect(selectCachedRates(store.getState())).toBe(expectedRates);
  },
);

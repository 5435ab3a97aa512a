import { CURRENCIES } from '@/services/money/rates';

export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    isFull: false,
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    getSnapshot: () => Object.fromEntries(values),
    set(key, value) {
      if (this.isFull) throw new Error(`Storage is full, cannot write key "${key}"`);
      values.set(key, value);
    },
  };
}

export function createFakeClock(initialTime = '2027-01-08T12:00:00') {
  let now = new Date(initialTime);
  return {
    getNow: () => now,
    setTime: (time) => (now = new Date(time)),
    advanceHours: (hours) => (now = new Date(now.getTime() + hours * 3_600_000)),
  };
}

/** Each method is a Jest mock, so that a test can set any outcome. */
export function createFakeBilling() {
  return {
    getPrice: jest.fn(async () => '$9.99'),
    buy: jest.fn(async () => 'success'),
    restore: jest.fn(async () => 'notFound'),
    getFamilyEntitlement: jest.fn(async () => false),
  };
}

export function createRateSet(fetchedAt, rate = 0.0067) {
  const rates = Object.fromEntries(CURRENCIES.map((currency) => [currency, rate]));
  return { base: 'JPY', rates, fetchedAt: fetchedAt.toISOString() };
}

/** `behavior` is "succeed", "hang", "fail" or "malformed". */
export function createFakeRateSource(clock) {
  const behaviors = {
    succeed: async () => createRateSet(clock.getNow()),
    hang: () => new Promise(() => {}),
    fail: () => Promise.reject(new Error('Request failed with status 503')),
    malformed: async () => createRateSet(clock.getNow(), -1),
  };
  const source = { behavior: 'succeed', fetchRates: jest.fn(() => behaviors[source.behavior]()) };
  return source;
}

export function createFakeDependencies(overrides = {}) {
  const clock = createFakeClock();
  return {
    clock,
    getNow: clock.getNow,
    storage: createFakeStorage(),
    billing: createFakeBilling(),
    rateSource: createFakeRateSource(clock),
    isOnline: jest.fn(async () => true),
    ...overrides,
  };
}

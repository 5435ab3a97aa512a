import { mapValues, omit, pick } from 'es-toolkit/object';

import { ALL_KANJI } from '@/services/content/learningItems';
import { createAppStore } from '@/store/createAppStore';
import { selectFavorites, toggleFavorite } from '@/store/favorites';
import { recordAnswer } from '@/store/itemStats';
import { selectContinueLevel } from '@/store/learningPath';
import { selectNotice } from '@/store/notice';
import { resetProgress } from '@/store/reset';
import { changeSettings, selectSettings } from '@/store/settings';
import format1Fixture from '@/test/fixtures/storage-format-1.json';
import { createFakeDependencies, createFakeStorage } from '@/test/support/fakes';
import {
  createCompletedLevelsState,
  createFavoritesState,
  encodeStoredValues,
} from '@/test/support/storedValues';

const FIXTURE_VALUES = mapValues(format1Fixture, (value) => JSON.stringify(value));
const HELLO = { itemType: 'phrase', itemId: 'hello' };

const UNREADABLE_VALUES = [
  ['truncated', FIXTURE_VALUES.favorites.slice(0, 50)],
  ['empty', ''],
  ['null', 'null'],
  ['wrong-shaped', '{"version":1,"data":[1,2]}'],
  ['newer-versioned', '{"version":2,"data":{}}'],
];

function openStore(storage) {
  return createAppStore(createFakeDependencies({ storage }));
}

test.each(Object.entries(format1Fixture))('format 1 key "%s" opens whole', (key, { data }) => {
  const state = openStore(createFakeStorage(FIXTURE_VALUES)).getState();
  expect(state[key.split('.')[0]]).toMatchObject(data);
});

test('the favorites of the format 1 fixture exist in the content', () => {
  expect(selectFavorites(openStore(createFakeStorage(FIXTURE_VALUES)).getState())).toHaveLength(3);
});

describe.each(UNREADABLE_VALUES)('a %s value', (_description, unreadableValue) => {
  test.each(Object.keys(FIXTURE_VALUES))('under "%s" leaves the other keys unchanged', (key) => {
    const storage = createFakeStorage({ ...FIXTURE_VALUES, [key]: unreadableValue });
    openStore(storage);
    expect(storage.getSnapshot()).toMatchObject(omit(FIXTURE_VALUES, [key]));
  });

  test('is quarantined before its key is rewritten', () => {
    const storage = createFakeStorage({ favorites: unreadableValue });
    openStore(storage).dispatch(toggleFavorite(HELLO));
    expect(storage.getString('quarantine.1.favorites')).toBe(unreadableValue);
  });
});

test('a second unreadable value does not replace the first in quarantine', () => {
  const storage = createFakeStorage({ favorites: 'second', 'quarantine.1.favorites': 'first' });
  openStore(storage).dispatch(toggleFavorite(HELLO));
  expect(storage.getSnapshot()).toMatchObject({
    'quarantine.1.favorites': 'first',
    'quarantine.2.favorites': 'second',
  });
});

test('a valid entry beside an invalid one survives', () => {
  const favorites = { ...createFavoritesState(['phrase:hello']).favorites, invalid: { itemId: 7 } };
  const state = openStore(createFakeStorage(encodeStoredValues({ favorites }))).getState();
  expect(Object.keys(state.favorites)).toEqual(['phrase:hello']);
});

test('an invalid setting does not reset the others', () => {
  const storage = createFakeStorage(
    encodeStoredValues({ settings: { voice: 'robot', speed: 'slow' } }),
  );
  expect(selectSettings(openStore(storage).getState())).toMatchObject({
    voice: 'female',
    speed: 'slow',
  });
});

test('a favorite of removed content is not listed', () => {
  const storage = createFakeStorage(encodeStoredValues(createFavoritesState(['phrase:removed'])));
  expect(selectFavorites(openStore(storage).getState())).toEqual([]);
});

test('progress on a removed level does not affect Continue', () => {
  const storage = createFakeStorage(encodeStoredValues(createCompletedLevelsState(['removed-1'])));
  expect(selectContinueLevel(openStore(storage).getState()).id).toBe('hiragana-1');
});

describe('a failed write', () => {
  let storage;
  let store;

  beforeEach(() => {
    storage = createFakeStorage(FIXTURE_VALUES);
    store = openStore(storage);
    storage.isFull = true;
    store.dispatch(toggleFavorite(HELLO));
  });

  test('raises a notice', () => {
    expect(selectNotice(store.getState()).kind).toBe('saveFailed');
  });

  test('keeps the stored value', () => {
    expect(storage.getSnapshot()).toEqual(FIXTURE_VALUES);
  });

  test('is retried with the next change to any slice', () => {
    storage.isFull = false;
    store.dispatch(changeSettings({ speed: 'normal' }));
    expect(openStore(storage).getState().favorites).toHaveProperty(['phrase:hello']);
  });
});

test('reset clears a shard that a partly failed save had written', () => {
  const storage = createFakeStorage();
  const store = openStore(storage);
  storage.isFull = true;
  store.dispatch(recordAnswer('あ', true));
  storage.isFull = false;
  const writeValue = storage.set.bind(storage);
  jest.spyOn(storage, 'set').mockImplementationOnce((key, value) => {
    writeValue(key, value);
    storage.isFull = true;
  });
  store.dispatch(recordAnswer('い', true));
  storage.isFull = false;

  store.dispatch(resetProgress());

  expect(openStore(storage).getState().itemStats).toEqual({});
});

test('one answer rewrites under a tenth of the item stats', () => {
  const storage = createFakeStorage();
  const store = openStore(storage);
  for (const kanji of ALL_KANJI) store.dispatch(recordAnswer(kanji.id, true));
  const setSpy = jest.spyOn(storage, 'set');

  store.dispatch(recordAnswer('駅', false));

  const writtenLength = setSpy.mock.calls.map(([, value]) => value).join('').length;
  expect(writtenLength).toBeLessThan(JSON.stringify(store.getState().itemStats).length / 10);
});

describe('reset', () => {
  let storage;

  beforeEach(() => {
    storage = createFakeStorage(FIXTURE_VALUES);
    openStore(storage).dispatch(resetProgress());
  });

  test.each(['favorites', 'levelProgress', 'itemStats', 'examResults', 'stamps'])(
    'clears %s',
    (sliceName) => {
      expect(openStore(storage).getState()[sliceName]).toEqual({});
    },
  );

  test('keeps Pro, settings, rates and the install date', () => {
    expect(storage.getSnapshot()).toMatchObject(
      pick(FIXTURE_VALUES, ['entitlement', 'settings', 'rates', 'installation']),
    );
  });
});

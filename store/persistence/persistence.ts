import type { Middleware } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit/object';

import { showNotice } from '../notice';
import type { AppState } from '../types';
import { openRepository } from './repository';
import { STORED_KINDS } from './storageFormat';
import type { Entries, KeyValueStorage } from './storedKind';

type StoredKindName = keyof typeof STORED_KINDS;

interface Persistence {
  preloadedState: Partial<AppState>;
  /** Saves synchronously after each action. A failed write is retried with the next change. */
  middleware: Middleware<object, AppState>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const kindNames = Object.keys(STORED_KINDS) as StoredKindName[];
  const repositories = mapValues(STORED_KINDS, (kind, name) => openRepository(storage, name, kind));

  const middleware: Persistence['middleware'] = (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    if (kindNames.every((name) => state[name] === previousState[name])) return result;

    for (const name of kindNames) {
      try {
        repositories[name].saveEntries(state[name] as Entries);
      } catch {
        store.dispatch(showNotice('saveFailed'));
      }
    }
    return result;
  };

  // Each entry has passed the schema that STORED_KINDS types against its slice.
  const preloadedState = mapValues(repositories, ({ initialEntries }) => initialEntries);
  return { preloadedState: preloadedState as Partial<AppState>, middleware };
}

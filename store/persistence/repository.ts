import { pickBy } from 'es-toolkit/object';

import { decodeEntries, encodeEntries } from './envelope';
import { type Entries, getStorageKey, type KeyValueStorage, type StoredKind } from './storedKind';

export interface Repository {
  /** Every valid entry that was in storage when the repository was opened. */
  initialEntries: Entries;
  /** Writes each key whose entries changed since it was last written. Throws on failure. */
  saveEntries: (entries: Entries) => void;
}

function quarantineValue(storage: KeyValueStorage, key: string, value: string): void {
  let copyNumber = 1;
  while (storage.getString(`quarantine.${copyNumber}.${key}`) !== undefined) copyNumber += 1;
  storage.set(`quarantine.${copyNumber}.${key}`, value);
}

export function openRepository(
  storage: KeyValueStorage,
  kindName: string,
  kind: StoredKind,
): Repository {
  const initialEntries: Record<string, unknown> = {};
  const unreadableValues = new Map<string, string>();

  for (const key of storage.getAllKeys()) {
    if (key.split('.')[0] !== kindName) continue;
    const storedValue = storage.getString(key) ?? '';
    const { entries, isComplete } = decodeEntries(storedValue, kind);
    Object.assign(initialEntries, entries);
    if (!isComplete) unreadableValues.set(key, storedValue);
  }

  let previousEntries: Entries = initialEntries;
  const dirtyKeys = new Set<string>();

  function getChangedKeys(entries: Entries): string[] {
    if (entries === previousEntries) return [];
    const changedIds = [...Object.keys(entries), ...Object.keys(previousEntries)].filter(
      (entryId) => entries[entryId] !== previousEntries[entryId],
    );
    return changedIds.map((entryId) => getStorageKey(kindName, kind, entryId));
  }

  function writeKey(key: string, entries: Entries): void {
    const unreadableValue = unreadableValues.get(key);
    if (unreadableValue !== undefined) {
      quarantineValue(storage, key, unreadableValue);
      unreadableValues.delete(key);
    }
    const keyEntries = pickBy(
      entries,
      (_, entryId) => getStorageKey(kindName, kind, entryId) === key,
    );
    storage.set(key, encodeEntries(keyEntries));
  }

  return {
    initialEntries,
    saveEntries: (entries) => {
      for (const key of getChangedKeys(entries)) dirtyKeys.add(key);
      previousEntries = entries;
      for (const key of dirtyKeys) {
        writeKey(key, entries);
        dirtyKeys.delete(key);
      }
    },
  };
}

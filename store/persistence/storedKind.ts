import type { ZodType } from 'zod';

/** The subset of MMKV that persistence uses. `set` throws on failure and keeps the old value. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  getAllKeys(): string[];
}

export type Entries = Readonly<Record<string, unknown>>;

/** Describes how one slice is stored. Each top-level property of the slice is one entry. */
export interface StoredKind {
  /** Returns undefined when `entryId` is not an entry of this kind. */
  getEntrySchema: (entryId: string) => ZodType | undefined;
  /** Present on kinds that grow. Entries are then stored under `<kind>.<shard>`. */
  getShard?: (entryId: string) => string;
}

export function getStorageKey(kindName: string, kind: StoredKind, entryId: string): string {
  return kind.getShard ? `${kindName}.${kind.getShard(entryId)}` : kindName;
}

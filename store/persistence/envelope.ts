import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import type { Entries, StoredKind } from './storedKind';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  data: z.record(z.string(), z.unknown()),
});

export function encodeEntries(entries: Entries): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: entries });
}

/** Returns the valid entries of `storedValue`. `isComplete` is false when anything was left out. */
export function decodeEntries(
  storedValue: string,
  kind: StoredKind,
): { entries: Entries; isComplete: boolean } {
  const [, json] = attempt((): unknown => JSON.parse(storedValue));
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { entries: {}, isComplete: false };

  const entries: Record<string, unknown> = {};
  let isComplete = true;
  for (const [entryId, value] of Object.entries(envelope.data.data)) {
    const entry = kind.getEntrySchema(entryId)?.safeParse(value);
    if (entry?.success) entries[entryId] = entry.data;
    else isComplete = false;
  }
  return { entries, isComplete };
}

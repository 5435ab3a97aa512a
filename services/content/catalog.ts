export interface Catalog<Entry> {
  /** For ids from deep links and storage, which the content may not have. */
  find: (id: string) => Entry | undefined;
  /** For ids from the content itself. Throws when `id` is unknown. */
  get: (id: string) => Entry;
}

export function createCatalog<Entry extends { id: string }>(
  entryName: string,
  entries: readonly Entry[],
): Catalog<Entry> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return {
    find: (id) => entriesById.get(id),
    get: (id) => {
      const entry = entriesById.get(id);
      if (!entry) throw new Error(`No ${entryName} has id "${id}"`);
      return entry;
    },
  };
}

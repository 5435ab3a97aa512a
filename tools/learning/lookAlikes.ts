import assert from 'node:assert/strict';

import { union, without } from 'es-toolkit';

import { readSourceTable } from './sourceTable';

/** Maps each item id to the ids that share a row of `fileName` with it, so the result is symmetric. */
export function readLookAlikes(fileName: string, itemIds: string[]): Map<string, string[]> {
  const lookAlikesById = new Map<string, string[]>();
  for (const row of readSourceTable(fileName, ['characters'])) {
    const groupIds = row.characters.split(' ');
    for (const id of groupIds) {
      assert(itemIds.includes(id), `${fileName} lists the unknown item ${id}`);
      lookAlikesById.set(id, union(lookAlikesById.get(id) ?? [], without(groupIds, id)));
    }
  }
  return lookAlikesById;
}

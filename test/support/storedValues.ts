const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const PRO_STATE = { entitlement: { pro: true, source: 'purchase', verifiedAt: TIMESTAMP } };

export function createCompletedLevelsState(levelIds) {
  const entries = levelIds.map((levelId) => [
    levelId,
    { levelId, bestScore: 100, completed: true, updatedAt: TIMESTAMP },
  ]);
  return { levelProgress: Object.fromEntries(entries) };
}

/** Each of `favoriteIds` has the form `<itemType>:<itemId>`. */
export function createFavoritesState(favoriteIds) {
  const entries = favoriteIds.map((favoriteId) => {
    const [itemType, itemId] = favoriteId.split(':');
    return [favoriteId, { itemType, itemId, addedAt: TIMESTAMP }];
  });
  return { favorites: Object.fromEntries(entries) };
}

/** Converts `{ [storageKey]: entries }` to the strings of storage format 1. */
export function encodeStoredValues(entriesByKey) {
  return Object.fromEntries(
    Object.entries(entriesByKey).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
  );
}

import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findItem } from '@/services/content/learningItems';
import { findPhrase } from '@/services/content/phrases';

import { resetProgress } from './reset';
import type { AppState, AppThunk } from './types';

export interface FavoriteTarget {
  itemType: 'phrase' | 'kanji' | 'kana';
  itemId: string;
}

export interface Favorite extends FavoriteTarget {
  addedAt: string;
}

export function getFavoriteId({ itemType, itemId }: FavoriteTarget): string {
  return `${itemType}:${itemId}`;
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: {} as Record<string, Favorite>,
  reducers: {
    addFavorite: (state, { payload }: PayloadAction<Favorite>) => {
      state[getFavoriteId(payload)] = payload;
    },
    removeFavorite: (state, { payload }: PayloadAction<FavoriteTarget>) => {
      delete state[getFavoriteId(payload)];
    },
  },
  extraReducers: (builder) => builder.addCase(resetProgress, () => ({})),
});

export const { removeFavorite } = favoritesSlice.actions;

export function selectIsFavorite(state: AppState, target: FavoriteTarget): boolean {
  return getFavoriteId(target) in state.favorites;
}

/** Newest first, without favorites whose item the content no longer has. */
export const selectFavorites = createSelector(
  (state: AppState) => state.favorites,
  (favorites): Favorite[] =>
    Object.values(favorites)
      .filter(({ itemType, itemId }) =>
        itemType === 'phrase' ? findPhrase(itemId) : findItem(itemId),
      )
      .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt)),
);

export function toggleFavorite(target: FavoriteTarget): AppThunk {
  return (dispatch, getState, { getNow }) => {
    if (selectIsFavorite(getState(), target)) dispatch(removeFavorite(target));
    else
      dispatch(favoritesSlice.actions.addFavorite({ ...target, addedAt: getNow().toISOString() }));
  };
}

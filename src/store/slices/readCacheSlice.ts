import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

/** Android's AsyncStorage cannot read an entry over 2 MB, and escaping and UTF-8 both add to this count. */
export const READ_CACHE_MAX_CHARACTERS = 600_000;

type CacheEntry = { key: string; json: string };

/** Ordered from the most to the least recently fetched. */
const initialState: { entries: CacheEntry[] } = { entries: [] };

function takeEntriesWithinLimit(entries: CacheEntry[]): CacheEntry[] {
  let characterCount = 0;
  return entries.filter(({ key, json }) => {
    const entryLength = key.length + json.length;
    if (characterCount + entryLength > READ_CACHE_MAX_CHARACTERS) return false;
    characterCount += entryLength;
    return true;
  });
}

export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState,
  reducers: {
    responseCached: (state, { payload }: PayloadAction<CacheEntry>) => {
      state.entries = takeEntriesWithinLimit([payload, ...state.entries.filter(({ key }) => key !== payload.key)]);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectCachedJson: (state, key: string) => state.entries.find((entry) => entry.key === key)?.json,
  },
});

export const { responseCached } = readCacheSlice.actions;
export const { selectCachedJson } = readCacheSlice.selectors;

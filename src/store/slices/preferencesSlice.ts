import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'fr' | 'ar';
};

const initialState: Preferences = { appearance: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance: (state, { payload }: PayloadAction<Preferences['appearance']>) => {
      state.appearance = payload;
    },
    setLanguage: (state, { payload }: PayloadAction<Preferences['language']>) => {
      state.language = payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectLanguage: (state) => state.language,
  },
});

export const { setAppearance, setLanguage } = preferencesSlice.actions;
export const { selectAppearance, selectLanguage } = preferencesSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: AppearancePreference;
}

const initialState: PreferencesState = { appearance: 'system' };

/** Settings of the device. They hold no member data and outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<AppearancePreference>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;

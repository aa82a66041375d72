import { createSlice } from '@reduxjs/toolkit';

/** Whether the member has agreed to what AI requests send to the model. */
export const aiConsentSlice = createSlice({
  name: 'aiConsent',
  initialState: { isGranted: false },
  reducers: {
    aiConsentGranted(state) {
      state.isGranted = true;
    },
  },
  selectors: {
    selectHasAiConsent: (state) => state.isGranted,
  },
});

export const { aiConsentGranted } = aiConsentSlice.actions;
export const { selectHasAiConsent } = aiConsentSlice.selectors;

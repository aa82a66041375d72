import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The app is online when the latest evidence, from NetInfo or a request, says so. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

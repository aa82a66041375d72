import { createSlice } from '@reduxjs/toolkit';

import { socketDisconnected, socketReady } from './chatEvents';

export const socketSlice = createSlice({
  name: 'socket',
  initialState: { isReady: false },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(socketReady, () => ({ isReady: true }))
      .addCase(socketDisconnected, () => ({ isReady: false }));
  },
  selectors: {
    selectIsSocketReady: (state) => state.isReady,
  },
});

export const { selectIsSocketReady } = socketSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    setOnline: (state, { payload }) => {
      state.isOnline = payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { setOnline } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

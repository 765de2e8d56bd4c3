import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    setOnline: (state, { payload }) => {
      state.isOnline = payload;
    },
    setForeground: (state, { payload }) => {
      state.isForeground = payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { setForeground, setOnline } = connectivitySlice.actions;
export const { selectIsForeground, selectIsOnline } = connectivitySlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { account: null },
  reducers: {
    mergeAccountState: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectIsSignedIn: state => state.account !== null,
  },
});

export const { mergeAccountState } = accountSlice.actions;
export const { selectIsSignedIn } = accountSlice.selectors;

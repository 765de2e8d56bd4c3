import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

const STORAGE_KEY = 'account';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    // `{ id, email }` while the phone holds a token.
    account: null,
    // The address of the account that the phone's records last synced with.
    ownerEmail: null,
    isSessionExpired: false,
    cursor: null,
    lastSyncedAt: null,
  },
  reducers: {
    mergeAccountState: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectAccountState: state => state,
    /** False until somebody else who signs in has chosen what happens to the phone's records. */
    selectIsSignedIn: ({ account, ownerEmail }) => account !== null && account.email === ownerEmail,
    selectIsOwnerDifferent: ({ account, ownerEmail }) =>
      account !== null && account.email !== ownerEmail,
  },
});

const { mergeAccountState } = accountSlice.actions;
export const { selectAccountState, selectIsOwnerDifferent, selectIsSignedIn } =
  accountSlice.selectors;

/** True from signing in until one sync has finished. The phone may lack records until then. */
export function selectIsFirstSyncDue(state) {
  return selectIsSignedIn(state) && selectAccountState(state).lastSyncedAt === null;
}

/** Stores first, so that a failed write cannot leave the state ahead of the next launch. */
export function updateAccountState(changes) {
  return async (dispatch, getState) => {
    const nextState = { ...selectAccountState(getState()), ...changes };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
    dispatch(mergeAccountState(changes));
  };
}

export function loadAccountState() {
  return async (dispatch, getState, { crashReporter, tokenStorage }) => {
    dispatch(mergeAccountState(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))));
    if (!selectAccountState(getState()).account) {
      // The iOS keychain outlives a reinstall. A keychain failure must not lock the logbook.
      await tokenStorage.clearToken().catch(error => crashReporter.recordError(error));
    }
  };
}

/** Keeps the records, the queue and the cursor, so that signing in again continues from there. */
export function endSession({ isSessionExpired }) {
  return async (dispatch, getState, { tokenStorage }) => {
    await dispatch(updateAccountState({ account: null, isSessionExpired }));
    await tokenStorage.clearToken();
  };
}

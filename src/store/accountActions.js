import { endSession, selectAccountState, updateAccountState } from './accountSlice';
import { invalidateAllRecords } from './databaseApi';
import { runWithSyncPaused } from './syncActions';
import { eraseAllRecords, hasAnyRecord } from '../database/localRecords';
import AppError from '../domain/AppError';

/** Returns a thunk that runs `thunk` while no sync is running. */
function pauseSyncFor(thunk) {
  return dispatch => dispatch(runWithSyncPaused(() => dispatch(thunk)));
}

/** If the phone holds another account's records, sync waits for the person's choice. */
export function signIn({ email, code }) {
  return pauseSyncFor(async (dispatch, getState, { api, database, tokenStorage }) => {
    const { token, account } = await api.createToken({ email, code });
    const { ownerEmail } = selectAccountState(getState());
    const shouldKeepOwner = ownerEmail !== null && (await hasAnyRecord(database));
    await tokenStorage.setToken(token);
    await dispatch(
      updateAccountState({
        account,
        ownerEmail: shouldKeepOwner ? ownerEmail : account.email,
        isSessionExpired: false,
        lastSyncedAt: null,
      }),
    );
  });
}

function transferOwnership(dispatch, getState) {
  const { account } = selectAccountState(getState());
  return dispatch(updateAccountState({ ownerEmail: account.email, cursor: null }));
}

/** A sync without a cursor queues every record. */
export function addRecordsToAccount() {
  return pauseSyncFor(transferOwnership);
}

export function removeRecordsFromPhone() {
  return pauseSyncFor(async (dispatch, getState, { database }) => {
    await eraseAllRecords(database);
    dispatch(invalidateAllRecords());
    await dispatch(transferOwnership);
  });
}

/** Works offline too: the token is then not revoked, but its only copy is erased. */
export function signOut() {
  return pauseSyncFor(async (dispatch, getState, { api, crashReporter }) => {
    try {
      await api.deleteToken();
    } catch (error) {
      if (!(error instanceof AppError)) {
        crashReporter.recordError(error);
      }
    }
    await dispatch(endSession({ isSessionExpired: false }));
  });
}

/** Erases the server's copy. The phone keeps its records. */
export function deleteAccount() {
  return pauseSyncFor(async (dispatch, getState, { api }) => {
    try {
      await api.deleteAccount();
    } catch (error) {
      if (error.code === 'unauthorized') {
        await dispatch(endSession({ isSessionExpired: true }));
      }
      throw error;
    }
    await dispatch(endSession({ isSessionExpired: false }));
  });
}

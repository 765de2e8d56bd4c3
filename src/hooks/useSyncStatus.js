import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import useFormatter from './useFormatter';
import { getSyncStatus } from '../domain/syncStatus';
import { selectAccountState, selectIsOwnerDifferent } from '../store/accountSlice';
import { selectIsOnline } from '../store/connectivitySlice';
import { useCountQueueEntriesQuery } from '../store/syncEndpoints';
import { selectSyncState } from '../store/syncSlice';
import { describeSyncStatus } from '../utils/syncText';

/** Returns the account, the state of sync, its `status`, and the `description` to show for it. */
export default function useSyncStatus() {
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const accountState = useSelector(selectAccountState);
  const { data: queueCounts } = useCountQueueEntriesQuery(undefined, {
    skip: !accountState.account || !isFocused,
  });
  const state = {
    ...accountState,
    ...useSelector(selectSyncState),
    pendingCount: queueCounts?.pendingCount ?? 0,
    rejectedCount: queueCounts?.rejectedCount ?? 0,
    isOnline: useSelector(selectIsOnline),
    isOwnerDifferent: useSelector(selectIsOwnerDifferent),
  };
  const status = getSyncStatus(state);
  return { ...state, status, description: describeSyncStatus(status, state, formatter) };
}

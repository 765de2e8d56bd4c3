import { useDispatch } from 'react-redux';

import RejectedRecords from './RejectedRecords';
import SyncLayout from './SyncLayout';
import useAccountActions from '../../hooks/useAccountActions';
import useFormatter from '../../hooks/useFormatter';
import { requestSync } from '../../store/syncActions';
import { joinDetails } from '../../utils/text';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import ProgressCard from '../common/ProgressCard';
import SectionHeader from '../common/SectionHeader';

// A smaller upload ends before a bar could show anything.
const MIN_PROGRESS_BAR_COUNT = 500;

export default function SyncOverview({ sync }) {
  const dispatch = useDispatch();
  const { formatCount, formatNumber, formatTimeNear } = useFormatter();
  const { runningAction, signOut, deleteAccount } = useAccountActions(sync);
  const { account, lastSyncedAt, pendingCount, progress, rejectedCount, status } = sync;
  const isBehind = status === 'offline' || status === 'failed';

  return (
    <SyncLayout
      description={sync.description}
      footer={
        <AppButton
          label={status === 'failed' ? 'Try again' : 'Sync now'}
          icon="sync"
          isLoading={status === 'syncing'}
          isDisabled={status === 'offline'}
          onPress={() => dispatch(requestSync())}
        />
      }
    >
      {progress?.totalCount > MIN_PROGRESS_BAR_COUNT && (
        <ProgressCard
          title="Uploading"
          message={`${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)} sent`}
          fraction={progress.completedCount / progress.totalCount}
        />
      )}
      {status === 'failed' && (
        <Notice
          icon="shield-check-outline"
          message={
            pendingCount > 0
              ? `This phone is keeping ${formatCount(pendingCount, 'change')} safe, and tries again on its own.`
              : 'Nothing is lost. This phone tries again on its own.'
          }
        />
      )}
      {rejectedCount > 0 && <RejectedRecords />}
      <SectionHeader title="Account" />
      <ListRow
        icon="account-outline"
        title={account.email}
        subtitle={joinDetails(
          'Signed in',
          isBehind && lastSyncedAt && `Last synced ${formatTimeNear(lastSyncedAt, Date.now())}`,
        )}
      />
      <ListRow
        icon="logout"
        title={runningAction === 'signOut' ? 'Signing out…' : 'Sign out'}
        onPress={signOut}
      />
      <ListRow
        leading={<AppIcon name="delete-outline" color="error" />}
        title={runningAction === 'deleteAccount' ? 'Deleting account…' : 'Delete account'}
        onPress={deleteAccount}
      />
    </SyncLayout>
  );
}

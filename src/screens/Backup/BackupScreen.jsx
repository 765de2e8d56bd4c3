import { useState } from 'react';
import { useDispatch } from 'react-redux';

import RecordCountCard from '../../components/backup/RecordCountCard';
import RestoreView from '../../components/backup/RestoreView';
import AppButton from '../../components/common/AppButton';
import EmptyState from '../../components/common/EmptyState';
import IconTile from '../../components/common/IconTile';
import LinkRow from '../../components/common/LinkRow';
import QueryView from '../../components/common/QueryView';
import SecondaryText from '../../components/common/SecondaryText';
import SectionHeader from '../../components/common/SectionHeader';
import DeliveryButtons from '../../components/export/DeliveryButtons';
import JobFooter from '../../components/export/JobFooter';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import useAdapters from '../../hooks/useAdapters';
import useFeedback from '../../hooks/useFeedback';
import useFileJob from '../../hooks/useFileJob';
import useFormatter from '../../hooks/useFormatter';
import useSettings from '../../hooks/useSettings';
import { inspectBackup } from '../../services/backup/readBackup';
import { backUpRecords } from '../../store/backupActions';
import { useCountLiveRecordsQuery } from '../../store/syncEndpoints';
import { describeBackupError, describeRestoreError } from '../../utils/backupText';

const SUCCESS_MESSAGES = { save: 'Backup saved', share: 'Backup shared' };

export default function BackupScreen() {
  const dispatch = useDispatch();
  const { files } = useAdapters();
  const { lastBackupAt } = useSettings();
  const formatter = useFormatter();
  const { showMessage } = useFeedback();
  const query = useCountLiveRecordsQuery();
  const job = useFileJob();
  const [isRestoreJob, setIsRestoreJob] = useState(false);
  const [backup, setBackup] = useState(null);
  const hasRecords = Object.values(query.data ?? {}).some(count => count > 0);

  function backUp(method) {
    setIsRestoreJob(false);
    job.runJob('Backing up', async onProgress => {
      if (await dispatch(backUpRecords({ method, onProgress }))) {
        showMessage(SUCCESS_MESSAGES[method]);
      }
    });
  }

  function chooseBackup() {
    setIsRestoreJob(true);
    job.runJob('Reading the backup', async onProgress => {
      const file = await files.pickFile();
      if (file) {
        setBackup({ file, ...(await inspectBackup(file, { onProgress })) });
      }
    });
  }

  function renderCounts(counts) {
    if (!hasRecords) {
      return (
        <EmptyState
          icon="backup-restore"
          title="Bring your records along"
          message="On your old phone, open More, then Backup and restore, and share the file to this one."
        />
      );
    }
    return (
      <>
        <RecordCountCard
          icon={lastBackupAt ? 'shield-check-outline' : 'shield-alert-outline'}
          tone={lastBackupAt ? 'success' : 'warning'}
          title="On this phone"
          subtitle={
            lastBackupAt
              ? `Last backup: ${formatter.formatDateTime(lastBackupAt)}`
              : 'No backup yet'
          }
          counts={counts}
        />
        <SecondaryText>
          Keep the file somewhere other than this phone. It shows where you’ve driven, and anyone
          who has it can read it.
        </SecondaryText>
        <SectionHeader title="Restore" />
        <LinkRow
          leading={<IconTile icon="backup-restore" size={40} />}
          title="Choose a backup"
          subtitle="See what it holds first"
          onPress={job.progress ? undefined : chooseBackup}
        />
      </>
    );
  }

  if (backup) {
    return <RestoreView backup={backup} hasRecords={hasRecords} onClose={() => setBackup(null)} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Backup and restore" />
      <ScrollContent>
        <QueryView query={query}>{renderCounts}</QueryView>
      </ScrollContent>
      {query.data && (
        <JobFooter
          job={job}
          describeError={error =>
            isRestoreJob ? describeRestoreError(error) : describeBackupError(error, formatter)
          }
        >
          {hasRecords ? (
            <DeliveryButtons saveLabel="Save backup" onDeliver={backUp} />
          ) : (
            <AppButton
              label="Choose a backup"
              icon="folder-open-outline"
              tone="accent"
              onPress={chooseBackup}
            />
          )}
        </JobFooter>
      )}
    </Screen>
  );
}

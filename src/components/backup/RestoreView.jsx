import { useState } from 'react';
import { useSelector } from 'react-redux';

import RecordCountCard from './RecordCountCard';
import useFormatter from '../../hooks/useFormatter';
import useRestore from '../../hooks/useRestore';
import { selectIsSignedIn } from '../../store/accountSlice';
import { describeRestoreError } from '../../utils/backupText';
import AppButton from '../common/AppButton';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import ChoiceList from '../export/ChoiceList';
import JobFooter from '../export/JobFooter';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import ScrollContent from '../layout/ScrollContent';

const MODES = [
  {
    value: 'merge',
    icon: 'call-merge',
    label: 'Merge',
    description: 'Add to what’s here, and keep your settings',
  },
  {
    value: 'replace',
    icon: 'swap-horizontal',
    label: 'Replace',
    description: 'Keep only the backup’s records and settings',
  },
];

/** The second step of BackupScreen. `backup` is `{ file, createdAt, counts }`. */
export default function RestoreView({ backup, hasRecords, onClose }) {
  const { formatDateTime } = useFormatter();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { job, startRestore } = useRestore(backup.file, onClose);
  // Replace is the default only where it cannot delete anything.
  const [mode, setMode] = useState(hasRecords || isSignedIn ? 'merge' : 'replace');

  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <ScrollContent gap={8}>
        <RecordCountCard
          icon="file-check-outline"
          tone="success"
          title="In this backup"
          subtitle={formatDateTime(backup.createdAt)}
          counts={backup.counts}
        />
        <SectionHeader title="How to restore" />
        <ChoiceList
          label="How to restore"
          options={MODES}
          value={mode}
          isDisabled={job.progress !== null}
          onChange={setMode}
        />
      </ScrollContent>
      <JobFooter job={job} isStaged isCancelable={false} describeError={describeRestoreError}>
        {mode === 'replace' && isSignedIn && (
          <Notice tone="warning" message="You’re signed in, so this changes all your devices." />
        )}
        <AppButton
          label="Restore"
          icon="backup-restore"
          tone="accent"
          onPress={() => startRestore(mode)}
        />
      </JobFooter>
    </Screen>
  );
}

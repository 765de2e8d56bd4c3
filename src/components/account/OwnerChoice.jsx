import SyncLayout from './SyncLayout';
import useAccountActions from '../../hooks/useAccountActions';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import TextButton from '../common/TextButton';

/** Asks what happens to records that last synced with another account. */
export default function OwnerChoice({ sync }) {
  const { runningAction, addRecords, removeRecords, cancelSignIn } = useAccountActions(sync);

  return (
    <SyncLayout
      description={{
        ...sync.description,
        title: 'Keep these records?',
        message: `They belong to ${sync.ownerEmail}`,
      }}
      footer={
        <>
          <AppButton
            label="Add them to my account"
            isLoading={runningAction === 'addRecordsToAccount'}
            onPress={addRecords}
          />
          <AppButton
            label="Remove from this phone"
            tone="error"
            isLoading={runningAction === 'removeRecordsFromPhone'}
            onPress={removeRecords}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        You signed in as <AppText variant="titleSmall">{sync.account.email}</AppText>. Add these
        records to your account, or remove them from this phone and see only your own. Nothing is
        sent until you choose.
      </AppText>
      <TextButton
        label={runningAction === 'signOut' ? 'Signing out…' : 'Sign out instead'}
        onPress={cancelSignIn}
      />
    </SyncLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import useVehicles from '../../hooks/useVehicles';
import { selectIsFirstSyncDue, selectIsSignedIn } from '../../store/accountSlice';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import LinkRow from '../common/LinkRow';
import RowContent from '../common/RowContent';

const WAYS_TO_BRING_RECORDS = [
  { title: 'Restore a backup', icon: 'backup-restore', routeName: 'Backup' },
  { title: 'Sign in to sync', icon: 'cloud-sync-outline', routeName: 'Account' },
  { title: 'Import from another app', icon: 'file-import-outline', routeName: 'Import' },
];

/** What the home screen offers while no vehicle is active. */
export default function FirstSteps() {
  const navigation = useNavigation();
  const hasArchivedVehicles = useVehicles().vehicles.length > 0;
  const isSignedIn = useSelector(selectIsSignedIn);
  const isFirstSyncDue = useSelector(selectIsFirstSyncDue);
  const links = hasArchivedVehicles
    ? [{ title: 'Archived vehicles', icon: 'archive-outline', routeName: 'Vehicles' }]
    : WAYS_TO_BRING_RECORDS.filter(({ routeName }) => routeName !== 'Account' || !isSignedIn);

  return (
    <>
      <Card>
        <RowContent
          leading={<IconTile icon="car-electric" />}
          title={hasArchivedVehicles || isFirstSyncDue ? 'Add a vehicle' : 'Add your first vehicle'}
          subtitle="All you need is its battery size."
        />
        <AppButton
          label="Add vehicle"
          icon="plus"
          onPress={() => navigation.navigate('VehicleEdit')}
        />
      </Card>
      {links.map(({ routeName, ...rowProps }) => (
        <LinkRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
      ))}
    </>
  );
}

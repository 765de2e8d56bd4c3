import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import OwnerChoice from '../../components/account/OwnerChoice';
import SignInForm from '../../components/account/SignInForm';
import SyncOverview from '../../components/account/SyncOverview';
import useFeedback from '../../hooks/useFeedback';
import useSyncStatus from '../../hooks/useSyncStatus';
import useVehicles from '../../hooks/useVehicles';

/** On a phone without records, it shows the first download and then opens the logbook. */
export default function AccountScreen({ navigation }) {
  const sync = useSyncStatus();
  const { vehicles } = useVehicles();
  const { showMessage } = useFeedback();
  const isFocused = useIsFocused();
  const [isFirstRun] = useState(!sync.account && vehicles.length === 0);
  const shouldOpenLogbook = isFirstRun && isFocused && sync.status === 'upToDate';

  useEffect(() => {
    if (shouldOpenLogbook) {
      showMessage('Signed in and up to date');
      navigation.popTo('Tabs', { screen: 'Trips' });
    }
  }, [navigation, shouldOpenLogbook, showMessage]);

  if (!sync.account) {
    return <SignInForm />;
  }
  return sync.isOwnerDifferent ? <OwnerChoice sync={sync} /> : <SyncOverview sync={sync} />;
}

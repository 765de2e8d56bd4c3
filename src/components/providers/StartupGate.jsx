import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import useIsForeground from '../../hooks/useIsForeground';
import { setForeground, setOnline } from '../../store/connectivitySlice';
import { useListNetworksQuery } from '../../store/networkEndpoints';
import { useListSavedLocationsQuery } from '../../store/savedLocationEndpoints';
import { selectStartup, startApp } from '../../store/startupSlice';
import { useListVehiclesQuery } from '../../store/vehicleEndpoints';
import FailureScreen from '../layout/FailureScreen';
import LaunchScreen from '../layout/LaunchScreen';

const MESSAGES = {
  DATABASE_TOO_NEW:
    'It was saved by a newer version of Wattmile. Update the app to open it. Nothing was changed.',
  default:
    'Nothing was changed or deleted. Check that your phone has free storage, then try again.',
};

/** Renders `children` once the database is migrated and the short lists that forms need are read. */
export default function StartupGate({ children }) {
  const dispatch = useDispatch();
  const { connectivity } = useAdapters();
  const isForeground = useIsForeground();
  const startup = useSelector(selectStartup);
  const options = { skip: !startup.isReady };
  const queries = [
    useListVehiclesQuery(undefined, options),
    useListNetworksQuery(undefined, options),
    useListSavedLocationsQuery(undefined, options),
  ];

  useEffect(() => {
    dispatch(startApp());
    return connectivity.subscribe(isOnline => dispatch(setOnline(isOnline)));
  }, [connectivity, dispatch]);

  useEffect(() => {
    dispatch(setForeground(isForeground));
  }, [dispatch, isForeground]);

  if (queries.every(query => query.data)) {
    return children;
  }
  const error = startup.error ?? queries.find(query => query.isError)?.error;
  if (!error) {
    return <LaunchScreen />;
  }
  return (
    <FailureScreen
      title="Couldn’t open your logbook"
      error={error}
      messages={MESSAGES}
      onRetry={() => dispatch(startApp())}
    />
  );
}

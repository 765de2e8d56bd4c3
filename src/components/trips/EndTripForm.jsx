import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import PurposeField from './PurposeField';
import TripEndFields from './TripEndFields';
import { tripEndSchema } from '../../domain/tripSchemas';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';
import { useListRecentTripsQuery, useUpdateTripMutation } from '../../store/tripEndpoints';
import DateTimeField from '../form/DateTimeField';
import FormScreen from '../form/FormScreen';
import MoreDetails from '../form/MoreDetails';
import NotesField from '../form/NotesField';

const REPLACED_ROUTE_NAMES = ['ActiveTrip', 'EndTrip'];

/** Replaces the Active Trip and End Trip screens, so that Back does not return to either. */
function createDetailAction(tripId) {
  return state => {
    const earlierRoutes = state.routes.filter(({ name }) => !REPLACED_ROUTE_NAMES.includes(name));
    const routes = [...earlierRoutes, { name: 'TripDetail', params: { tripId } }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

export default function EndTripForm({ trip }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { currency, defaultPrice } = useSettings();
  const [updateTrip] = useUpdateTripMutation();
  const { data: recentTrips = [] } = useListRecentTripsQuery();
  const hasSettingsCurrency = trip.currency === currency;
  // Settings do not sync, so a second phone can have trips but no default price.
  const lastPrice = recentTrips.find(
    ({ currency: code }) => code === trip.currency,
  )?.homeEnergyPrice;

  async function endTrip({ endAt, homeEnergyPrice }, changes) {
    await updateTrip({
      ...changes,
      id: trip.id,
      status: 'completed',
      endAt,
      homeEnergyPrice,
    }).unwrap();
    // The first price that the person enters becomes the default for later trips.
    if (defaultPrice === null && hasSettingsCurrency) {
      await dispatch(updateSettings({ defaultPrice: homeEnergyPrice }));
    }
    navigation.dispatch(createDetailAction(trip.id));
  }

  const form = useSaveForm({
    schema: tripEndSchema,
    defaultValues: {
      ...trip,
      endAt: Date.now(),
      homeEnergyPrice: (hasSettingsCurrency ? defaultPrice : null) ?? lastPrice ?? null,
    },
    onSave: endTrip,
  });

  return (
    <FormScreen
      title="End trip"
      form={form}
      submitButton={{ label: 'Finish trip', icon: 'flag-checkered' }}
    >
      <TripEndFields isEndingNow />
      <MoreDetails fieldNames={['endAt', 'notes']}>
        <PurposeField />
        <DateTimeField name="endAt" label="Ended" />
        <NotesField />
      </MoreDetails>
    </FormScreen>
  );
}

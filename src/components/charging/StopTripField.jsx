import { isDuringTrip } from '../../domain/stopRules';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import Select from '../form/Select';

export default function StopTripField({ form: { stop, trips, trip, setValues } }) {
  const { formatDateTime } = useFormatter();
  const options = trips.map(option => ({
    value: option.id,
    label: joinDetails(
      getTripTitle(option),
      option.status === 'active' ? 'In progress' : formatDateTime(option.startAt),
    ),
  }));

  return (
    <Select
      label="Trip"
      options={[{ value: null, label: 'Not part of a trip' }, ...options]}
      value={stop.tripId}
      hint={
        trip && !isDuringTrip(stop, trip) ? 'This stop is outside the trip’s times.' : undefined
      }
      onChange={tripId => setValues({ isTripAutomatic: false, tripId })}
    />
  );
}

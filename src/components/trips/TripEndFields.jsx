import { useWatch } from 'react-hook-form';

import useFormatter from '../../hooks/useFormatter';
import FieldRow from '../form/FieldRow';
import LocationField from '../form/LocationField';
import OdometerField from '../form/OdometerField';
import PercentField from '../form/PercentField';
import PricePerKwhField from '../form/PricePerKwhField';

const LOCATION_NAMES = { address: 'endAddress', lat: 'endLat', lng: 'endLng' };

/** `isEndingNow` is for the End Trip screen, where these fields stand alone. */
export default function TripEndFields({ isEndingNow = false }) {
  const { formatOdometer } = useFormatter();
  const [currency, startOdometer, startBatteryPct] = useWatch({
    name: ['currency', 'startOdometer', 'startBatteryPct'],
  });

  return (
    <>
      <FieldRow>
        <OdometerField
          name="endOdometer"
          label="End odometer"
          hint={isEndingNow && `From ${formatOdometer(startOdometer)}`}
          autoFocus={isEndingNow}
          nextField="endBatteryPct"
        />
        <PercentField
          name="endBatteryPct"
          label="End battery"
          hint={isEndingNow && `From ${startBatteryPct}%`}
          nextField="endAddress"
        />
      </FieldRow>
      <LocationField
        label="End location"
        names={LOCATION_NAMES}
        shouldLocateOnOpen={isEndingNow}
        hasDeniedNotice={isEndingNow}
        nextField="homeEnergyPrice"
      />
      <PricePerKwhField
        name="homeEnergyPrice"
        label="Electricity price"
        currency={currency}
        hint="What you paid for the charge you left with."
      />
    </>
  );
}

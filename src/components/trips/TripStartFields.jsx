import FieldRow from '../form/FieldRow';
import LocationField from '../form/LocationField';
import OdometerField from '../form/OdometerField';
import PercentField from '../form/PercentField';

const LOCATION_NAMES = { address: 'startAddress', lat: 'startLat', lng: 'startLng' };

export default function TripStartFields({ shouldLocateOnOpen, nextField }) {
  return (
    <>
      <FieldRow>
        <OdometerField name="startOdometer" label="Start odometer" nextField="startBatteryPct" />
        <PercentField name="startBatteryPct" label="Start battery" nextField="startAddress" />
      </FieldRow>
      <LocationField
        label="Start location"
        names={LOCATION_NAMES}
        shouldLocateOnOpen={shouldLocateOnOpen}
        nextField={nextField}
      />
    </>
  );
}

import { useFormContext, useWatch } from 'react-hook-form';

import { hasPosition } from '../../domain/geography';
import useSavedLocations from '../../hooks/useSavedLocations';
import LocationField from '../form/LocationField';
import AddressResults from '../map/AddressResults';

/** A saved location's position, from GPS or from a search for the typed address. */
export default function PositionField() {
  const { setValue } = useFormContext();
  const savedLocations = useSavedLocations();
  const [address, lat, lng] = useWatch({ name: ['address', 'lat', 'lng'] });

  function choosePlace(place) {
    const options = { shouldDirty: true };
    setValue('address', place.name, options);
    setValue('lat', place.lat, options);
    setValue('lng', place.lng, options);
  }

  return (
    <>
      <LocationField
        label="Address"
        shouldUseSavedName={false}
        emptyHint="Use GPS or pick an address, so it’s recognized when you’re there."
      />
      {!hasPosition({ lat, lng }) && (
        <AddressResults
          searchText={address?.trim() ?? ''}
          near={savedLocations.find(hasPosition)}
          maxCount={4}
          onSelect={choosePlace}
        />
      )}
    </>
  );
}

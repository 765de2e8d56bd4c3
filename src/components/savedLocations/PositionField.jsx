import { useFormContext, useWatch } from 'react-hook-form';

import { hasPosition } from '../../domain/geography';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useSearchAddressesQuery } from '../../store/lookupEndpoints';
import ListRow from '../common/ListRow';
import LocationField from '../form/LocationField';

const MIN_QUERY_LENGTH = 3;
const SUGGESTION_COUNT = 3;

/** A saved location's position, from GPS or from a suggestion for the typed address. */
export default function PositionField() {
  const { setValue } = useFormContext();
  const [address, lat, lng] = useWatch({ name: ['address', 'lat', 'lng'] });
  const query = useDebouncedValue(address?.trim() ?? '');
  const shouldSearch = !hasPosition({ lat, lng }) && query.length >= MIN_QUERY_LENGTH;
  const { data: places = [], isError } = useSearchAddressesQuery(
    { q: query },
    { skip: !shouldSearch },
  );

  function choosePlace(place) {
    ['address', 'lat', 'lng'].forEach(name => setValue(name, place[name], { shouldDirty: true }));
  }

  return (
    <>
      <LocationField
        label="Address"
        shouldUseSavedName={false}
        emptyHint={
          isError
            ? 'Address search needs connection. Use GPS while you’re there.'
            : 'Use GPS or pick an address, so it’s recognized when you’re there.'
        }
      />
      {shouldSearch &&
        !isError &&
        places
          .slice(0, SUGGESTION_COUNT)
          .map(place => (
            <ListRow
              key={`${place.address} ${place.lat} ${place.lng}`}
              icon="map-marker-outline"
              title={place.address}
              onPress={() => choosePlace(place)}
            />
          ))}
    </>
  );
}

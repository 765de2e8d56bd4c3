import DataCredit from './DataCredit';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useSearchAddressesQuery } from '../../store/lookupEndpoints';
import { getErrorMessage } from '../../utils/errorMessages';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';

const MIN_SEARCH_LENGTH = 2;
const ERROR_MESSAGES = { default: 'Needs connection. The search didn’t go through.' };

export default function AddressResults({ searchText, near, maxCount, onSelect }) {
  const debouncedText = useDebouncedValue(searchText);
  const query = useSearchAddressesQuery(
    { q: debouncedText, lat: near?.lat, lng: near?.lng },
    { skip: debouncedText.length < MIN_SEARCH_LENGTH },
  );
  const isSettled = debouncedText === searchText && !query.isFetching;

  function renderPlace({ address, lat, lng }, index) {
    const parts = address.split(', ');
    return (
      <ListRow
        key={index}
        icon="map-marker-outline"
        title={parts[0]}
        subtitle={parts.slice(1).join(', ')}
        onPress={() => onSelect({ name: parts.slice(0, 2).join(', '), lat, lng })}
      />
    );
  }

  if (searchText.length < MIN_SEARCH_LENGTH) {
    return null;
  }
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={getErrorMessage(query.error, ERROR_MESSAGES)}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (!query.data?.length) {
    return isSettled ? (
      <Notice
        icon="map-search-outline"
        title="No places found"
        message="Check the spelling, or try the nearest town."
      />
    ) : (
      <Skeleton rowCount={3} />
    );
  }
  return (
    <>
      {query.data.slice(0, maxCount).map(renderPlace)}
      <DataCredit hasAddresses />
    </>
  );
}

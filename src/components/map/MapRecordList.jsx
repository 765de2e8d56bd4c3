import { useNavigation } from '@react-navigation/native';

import MapTripRow from './MapTripRow';
import RecordRow from './RecordRow';
import SheetList from './SheetList';
import SheetMessage from './SheetMessage';
import useAdapters from '../../hooks/useAdapters';

/** Lists the result of getMapRecords under `listFilter`. A trip opens on a map of its own. */
export default function MapRecordList({ records, listFilter }) {
  const navigation = useNavigation();
  const { MapView } = useAdapters();
  const items = [...records.trips, ...records.separateStops].sort(
    (first, second) => second.startAt - first.startAt,
  );

  function renderRecord(record) {
    if (!MapView || !record.stops) {
      return <RecordRow record={record} />;
    }
    const openTripMap = () => navigation.navigate('TripMap', { tripId: record.id });
    return <MapTripRow trip={record} onPress={openTripMap} />;
  }

  if (items.length > 0) {
    const listKey = JSON.stringify(listFilter.selection);
    return <SheetList key={listKey} items={items} renderItem={renderRecord} />;
  }
  return listFilter.isFiltered ? (
    <SheetMessage
      icon="filter-remove-outline"
      title="No trips match"
      message="Try another vehicle or other dates."
      action={{ label: 'Clear filters', tone: 'info', onPress: listFilter.clearFilter }}
    />
  ) : (
    <SheetMessage
      icon="map-marker-path"
      title="Your trips will show here"
      message="Log a trip or a charge with location on."
      action={{
        label: 'Find chargers nearby',
        icon: 'ev-station',
        onPress: () => navigation.navigate('Nearby'),
      }}
    />
  );
}

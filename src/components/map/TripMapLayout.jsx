import MapLayout from './MapLayout';
import RecordRow from './RecordRow';
import SheetHeader from './SheetHeader';
import SheetList from './SheetList';
import useFormatter from '../../hooks/useFormatter';
import usePinSelection from '../../hooks/usePinSelection';
import useTripMap from '../../hooks/useTripMap';
import { describeRecordCounts, getSiteName } from '../../utils/mapText';

const SHEET_RATIO = 0.36;

function listDistinct(records) {
  return [...new Set(records.filter(Boolean))];
}

/**
 * A map of `records`, which is `{ trips, separateStops }`. While a pin is selected, the cards of
 * its trips and stops replace `sheetHeader` and `children`.
 */
export default function TripMapLayout({ records, controls, sheetHeader, children }) {
  const formatter = useFormatter();
  const map = useTripMap(records);
  const { selectedItems, mapProps, closeAction } = usePinSelection(map.focus);
  const sites = selectedItems ?? [];
  const trips = listDistinct(sites.map(site => site.trip));
  const stops = listDistinct(sites.map(site => site.stop));

  const selectionHeader = (
    <SheetHeader
      title={sites.map(getSiteName).find(Boolean) ?? 'At this spot'}
      subtitle={describeRecordCounts(trips.length, stops.length, formatter)}
      closeAction={closeAction}
    />
  );

  return (
    <MapLayout
      map={{ ...map, ...mapProps }}
      controls={controls}
      sheetRatio={SHEET_RATIO}
      sheetHeader={selectedItems ? selectionHeader : sheetHeader}
    >
      {selectedItems ? (
        <SheetList
          key={mapProps.selectedId}
          items={[...trips, ...stops].sort((first, second) => second.startAt - first.startAt)}
          renderItem={record => <RecordRow record={record} />}
        />
      ) : (
        children
      )}
    </MapLayout>
  );
}

import { useState } from 'react';

import MapLayout from './MapLayout';
import RecordRow from './RecordRow';
import SheetHeader from './SheetHeader';
import SheetList from './SheetList';
import useFormatter from '../../hooks/useFormatter';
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
  const [selection, setSelection] = useState(null);

  // The pins are looked up again, so that an edited or deleted record does not show stale.
  const selectedIds = new Set(selection?.pins.map(pin => pin.id));
  const sites = map.focus.filter(site => selectedIds.has(site.id));
  const trips = listDistinct(sites.map(site => site.trip));
  const stops = listDistinct(sites.map(site => site.stop));
  const hasSelection = sites.length > 0;

  const selectionHeader = (
    <SheetHeader
      title={sites.map(getSiteName).find(Boolean) ?? 'At this spot'}
      subtitle={describeRecordCounts(trips.length, stops.length, formatter)}
      closeAction={{ label: 'Close', onPress: () => setSelection(null) }}
    />
  );

  return (
    <MapLayout
      map={{ ...map, selectedId: hasSelection ? selection.id : null, onSelect: setSelection }}
      controls={controls}
      sheetRatio={SHEET_RATIO}
      sheetHeader={hasSelection ? selectionHeader : sheetHeader}
    >
      {hasSelection ? (
        <SheetList
          key={selection.id}
          items={[...trips, ...stops].sort((first, second) => second.startAt - first.startAt)}
          renderItem={record => <RecordRow record={record} />}
        />
      ) : (
        children
      )}
    </MapLayout>
  );
}

import SheetHeader from './SheetHeader';
import { sumBy } from '../../domain/arithmetic';
import { hasPosition } from '../../domain/geography';
import { listTripSites } from '../../domain/tripGeometry';
import useFormatter from '../../hooks/useFormatter';
import { describeRecordCounts, describeTripLines } from '../../utils/mapText';

/** Counts the result of getMapRecords. Renders nothing when it is empty. */
export default function MapRecordsHeader({ records }) {
  const formatter = useFormatter();
  const { trips, separateStops, isPartial } = records;
  const stopCount = separateStops.length + sumBy(trips, trip => trip.stops.length);
  const title = describeRecordCounts(trips.length, stopCount, formatter);
  const hasSites =
    trips.some(trip => listTripSites(trip).length > 0) || separateStops.some(hasPosition);
  const subtitle = isPartial
    ? 'Only the newest show. Choose dates for more.'
    : describeTripLines(hasSites);

  return title ? <SheetHeader title={title} subtitle={subtitle} /> : null;
}

import SheetHeader from './SheetHeader';
import { sumBy } from '../../domain/arithmetic';
import { buildTripGeometry } from '../../domain/tripGeometry';
import useFormatter from '../../hooks/useFormatter';
import { describeRecordCounts, describeTripLines } from '../../utils/mapText';

/** Counts the result of getMapRecords. Renders nothing when it is empty. */
export default function MapRecordsHeader({ records }) {
  const formatter = useFormatter();
  const { trips, separateStops, isPartial } = records;
  const stopCount = separateStops.length + sumBy(trips, trip => trip.stops.length);
  const title = describeRecordCounts(trips.length, stopCount, formatter);
  const subtitle = isPartial
    ? 'Only the newest show. Choose dates for more.'
    : describeTripLines(buildTripGeometry(records).sites.length > 0);

  return title ? <SheetHeader title={title} subtitle={subtitle} /> : null;
}

import useFormatter from '../../hooks/useFormatter';
import { formatKilometers } from '../../utils/mapText';
import DataCredit from '../map/DataCredit';
import SheetList from '../map/SheetList';
import StationCard from '../stations/StationCard';

/** Lists `stations` of a route beneath `header`. */
export default function RouteStationList({ stations, header }) {
  const formatter = useFormatter();
  return (
    <SheetList
      items={stations}
      header={header}
      renderItem={station => (
        <StationCard
          station={station}
          value={formatKilometers(station.distanceAlongRouteKm, formatter)}
          detail="from start"
        />
      )}
      footer={<DataCredit stations={stations} />}
    />
  );
}

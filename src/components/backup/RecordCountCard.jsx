import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import IconTile from '../common/IconTile';
import RowContent from '../common/RowContent';
import SecondaryText from '../common/SecondaryText';

/** A heading over `counts`, the number of live records by table key. */
export default function RecordCountCard({ icon, tone, title, subtitle, counts }) {
  const { formatCount, formatNumber } = useFormatter();
  const { vehicles, trips, chargingStops, savedLocations, networks } = counts;

  return (
    <Card>
      <RowContent
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
      />
      <FigureRow
        figures={[
          { label: 'Vehicles', value: formatNumber(vehicles) },
          { label: 'Trips', value: formatNumber(trips) },
          { label: 'Charges', value: formatNumber(chargingStops) },
        ]}
      />
      <SecondaryText>
        {joinDetails(
          savedLocations > 0 && formatCount(savedLocations, 'saved location'),
          networks > 0 && formatCount(networks, 'custom network'),
          'Your settings',
        )}
      </SecondaryText>
    </Card>
  );
}

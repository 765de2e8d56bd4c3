import { getOdometerDistance } from '../../domain/import/importTotals';
import useFormatter from '../../hooks/useFormatter';
import { describeStopCost, describeStopEnergy } from '../../utils/stopText';
import { joinDetails } from '../../utils/text';
import { getPurposeOption, getTripTitle } from '../../utils/tripText';
import NetworkTile from '../charging/NetworkTile';
import BatteryBar from '../common/BatteryBar';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SecondaryText from '../common/SecondaryText';

/** A trip or stop that is not stored yet. Its last line shows what a wrong match would distort. */
export default function SampleRow({ kind, record }) {
  const formatter = useFormatter();
  const subtitle = formatter.formatDate(record.startAt);
  const details = joinDetails(formatter.formatTime(record.startAt), record.vehicleName);

  if (kind === 'trips') {
    return (
      <ListRow
        leading={<IconTile icon={getPurposeOption(record.purpose).icon} />}
        title={getTripTitle(record)}
        subtitle={subtitle}
        value={formatter.formatDistance(getOdometerDistance(record))}
        detail={`${record.startBatteryPct}% to ${record.endBatteryPct}%`}
      >
        <SecondaryText>
          {joinDetails(details, formatter.formatOdometer(record.startOdometer))}
        </SecondaryText>
      </ListRow>
    );
  }

  return (
    <ListRow
      leading={<NetworkTile networkId={record.networkId} name={record.networkName} />}
      title={record.stationName ?? record.networkName}
      subtitle={subtitle}
      value={record.cost === null ? 'Cost unknown' : describeStopCost(record, formatter)}
      detail={describeStopEnergy(record, formatter)}
    >
      <BatteryBar startPct={record.startPct} endPct={record.endPct} />
      <SecondaryText>
        {joinDetails(
          details,
          record.stationName && record.networkName,
          record.odometer !== null && formatter.formatOdometer(record.odometer),
        )}
      </SecondaryText>
    </ListRow>
  );
}

import useNetworks from '../../hooks/useNetworks';
import StopRow from '../charging/StopRow';
import TripRow from '../trips/TripRow';

/** The card of a trip or a charging stop, which opens its record. */
export default function RecordRow({ record }) {
  const { getNetwork } = useNetworks();
  return 'networkId' in record ? (
    <StopRow stop={{ ...record, networkName: getNetwork(record.networkId).name }} />
  ) : (
    <TripRow trip={record} />
  );
}

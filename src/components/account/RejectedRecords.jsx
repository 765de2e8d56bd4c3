import { useNavigation } from '@react-navigation/native';

import useFeedback from '../../hooks/useFeedback';
import useFormatter from '../../hooks/useFormatter';
import {
  useListRejectedEntriesQuery,
  useRequeueRejectedEntriesMutation,
} from '../../store/syncEndpoints';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import IconTile from '../common/IconTile';
import LinkRow from '../common/LinkRow';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import SecondaryText from '../common/SecondaryText';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';
import TextButton from '../common/TextButton';

function defineKind(label, icon, routeName, idParameter, getTitle = record => record.name) {
  return { label, icon, routeName, idParameter, getTitle };
}

const KINDS = {
  vehicles: defineKind('Vehicle', 'car-electric', 'VehicleEdit', 'vehicleId'),
  networks: defineKind('Network', 'ev-station', 'NetworkEdit', 'networkId'),
  savedLocations: defineKind(
    'Saved location',
    'map-marker',
    'SavedLocationEdit',
    'savedLocationId',
  ),
  trips: defineKind('Trip', 'road-variant', 'TripEdit', 'tripId', getTripTitle),
  chargingStops: defineKind(
    'Charge',
    'lightning-bolt',
    'StopEdit',
    'stopId',
    stop => stop.stationName ?? stop.address ?? 'Charge',
  ),
};

/** The records that the server refused. Each opens its form, since an edit sends it again. */
export default function RejectedRecords() {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { runAction } = useFeedback();
  const query = useListRejectedEntriesQuery();
  const [requeueEntries] = useRequeueRejectedEntriesMutation();

  function renderEntry({ id, tableKey, record }) {
    const { label, icon, routeName, idParameter, getTitle } = KINDS[tableKey];
    const isDeleted = record.deletedAt !== null;
    const date = record.startAt && formatDate(record.startAt);
    const rowProps = {
      leading: <IconTile icon={icon} tone="warning" size={40} />,
      title: getTitle(record),
      subtitle: joinDetails(label, date, isDeleted && 'Deleted on this phone'),
    };
    const openForm = () => navigation.navigate(routeName, { [idParameter]: record.id });
    return isDeleted ? (
      <ListRow key={id} {...rowProps} />
    ) : (
      <LinkRow key={id} {...rowProps} onPress={openForm} />
    );
  }

  return (
    <>
      <SectionHeader title="Not synced">
        <TextButton label="Send again" onPress={() => runAction(() => requeueEntries().unwrap())} />
      </SectionHeader>
      <SecondaryText>
        The server didn’t accept these, so they’re only on this phone. Open one and correct what
        looks wrong, and it’s sent again when you save.
      </SecondaryText>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {entries => entries.map(renderEntry)}
      </QueryView>
    </>
  );
}

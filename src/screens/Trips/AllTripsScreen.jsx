import IconAction from '../../components/common/IconAction';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import FilterBar from '../../components/lists/FilterBar';
import MonthList from '../../components/lists/MonthList';
import PurposeFilterChip from '../../components/lists/PurposeFilterChip';
import TripRow from '../../components/trips/TripRow';
import useFormatter from '../../hooks/useFormatter';
import useListFilter from '../../hooks/useListFilter';
import useVehicles from '../../hooks/useVehicles';
import { useGetTripPagesInfiniteQuery } from '../../store/tripEndpoints';
import { joinDetails } from '../../utils/text';

/** Params: optionally `vehicleId`, `purpose` and `period`, as the first filter. */
export default function AllTripsScreen({ navigation, route }) {
  const listFilter = useListFilter(route.params);
  const { defaultVehicle } = useVehicles();
  const { currency, formatDistance, formatAmounts } = useFormatter();
  const query = useGetTripPagesInfiniteQuery({ filter: listFilter.filter, currency });
  const addAction = defaultVehicle && {
    label: 'Add a past trip',
    icon: 'plus',
    onPress: () => navigation.navigate('PastTrip'),
  };

  return (
    <Screen>
      <ScreenHeader title="All trips">
        <IconAction icon="magnify" label="Search" onPress={() => listFilter.setSearchText('')} />
        {addAction && <IconAction {...addAction} />}
      </ScreenHeader>
      <FilterBar listFilter={listFilter} searchLabel="Search trips">
        <PurposeFilterChip
          emptyLabel="Purpose"
          value={listFilter.selection.purpose}
          onChange={purpose => listFilter.updateSelection({ purpose })}
        />
      </FilterBar>
      <MonthList
        query={query}
        listFilter={listFilter}
        emptyState={{
          icon: 'road-variant',
          title: 'No trips yet',
          message: 'Finished trips show here, month by month.',
          action: addAction,
        }}
        renderRecord={trip => <TripRow trip={trip} />}
        describeTotals={({ distance, costs }) =>
          joinDetails(formatDistance(distance), formatAmounts(costs))
        }
      />
    </Screen>
  );
}

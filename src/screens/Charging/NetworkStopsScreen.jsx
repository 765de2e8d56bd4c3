import StopList from '../../components/charging/StopList';
import IconAction from '../../components/common/IconAction';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import useListFilter from '../../hooks/useListFilter';

/** Params: `networkId`, and optionally `vehicleId` and `period`, as the first filter. */
export default function NetworkStopsScreen({ route }) {
  const listFilter = useListFilter(route.params);
  return (
    <Screen>
      <ScreenHeader title="Charges">
        <IconAction icon="magnify" label="Search" onPress={() => listFilter.setSearchText('')} />
      </ScreenHeader>
      <StopList listFilter={listFilter} />
    </Screen>
  );
}

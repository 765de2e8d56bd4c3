import { useState } from 'react';
import { StyleSheet } from 'react-native';

import IconAction from '../../components/common/IconAction';
import Skeleton from '../../components/common/Skeleton';
import DataCredit from '../../components/map/DataCredit';
import FloatingCard from '../../components/map/FloatingCard';
import LocationButton from '../../components/map/LocationButton';
import LookupError from '../../components/map/LookupError';
import MapLayout from '../../components/map/MapLayout';
import PositionStatus from '../../components/map/PositionStatus';
import SheetHeader from '../../components/map/SheetHeader';
import SheetList from '../../components/map/SheetList';
import NoStations from '../../components/stations/NoStations';
import StationCard from '../../components/stations/StationCard';
import StationFilters from '../../components/stations/StationFilters';
import { DEFAULT_RADIUS_KM } from '../../domain/searchRadius';
import useFormatter from '../../hooks/useFormatter';
import useNearbyStations from '../../hooks/useNearbyStations';
import usePinSelection from '../../hooks/usePinSelection';
import useStartLocation from '../../hooks/useStartLocation';
import { formatStationDistance } from '../../utils/stationText';

const SHEET_RATIO = 0.44;

// The server returns no more than this.
const MAX_STATION_COUNT = 200;

/** Params: optionally `center`, a `{ name, lat, lng }` to search around in place of the device. */
export default function NearbyScreen({ navigation, route }) {
  const formatter = useFormatter();
  const position = useStartLocation(route.params?.center);
  const center = position.location;
  const [filter, setFilter] = useState({
    radiusKm: DEFAULT_RADIUS_KM,
    connector: null,
    minKw: null,
  });
  const { query, stations, map } = useNearbyStations(center, filter);
  const { selectedItems: selectedStations, mapProps, closeAction } = usePinSelection(stations);
  const listedStations = selectedStations ?? stations;
  const updateFilter = changes => setFilter({ ...filter, ...changes });

  function openSearch() {
    navigation.navigate('LocationSearch', {
      title: 'Find chargers near',
      returnRoute: route.name,
      paramName: 'center',
      near: center,
    });
  }
  const searchAction = { label: 'Search for a place', icon: 'magnify', onPress: openSearch };

  function renderHeader() {
    const count = formatter.formatCount(listedStations.length, 'charger');
    return (
      <SheetHeader
        title={listedStations.length < MAX_STATION_COUNT ? count : `The nearest ${count}`}
        subtitle="Tap one to log a charge there."
        closeAction={selectedStations && closeAction}
      />
    );
  }

  function renderSheet() {
    if (!center) {
      return <PositionStatus position={position} searchAction={searchAction} />;
    }
    if (!stations) {
      return query.isError && !query.isFetching ? (
        <LookupError query={query} changeAction={searchAction} />
      ) : (
        <Skeleton rowCount={3} isInset />
      );
    }
    if (stations.length === 0) {
      return (
        <NoStations filter={filter} searchAction={searchAction} onFilterChange={updateFilter} />
      );
    }
    return (
      <SheetList
        key={mapProps.selectedId ?? query.requestId}
        items={listedStations}
        renderItem={station => (
          <StationCard
            station={station}
            value={formatStationDistance(station.distanceKm, formatter)}
          />
        )}
        footer={<DataCredit stations={listedStations} />}
      />
    );
  }

  const controls = (
    <>
      <FloatingCard>
        <IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <LocationButton
          label="Change place"
          icon="magnify"
          location={center && { name: `Chargers near ${center.isUnnamed ? 'you' : center.name}` }}
          placeholder="Nearby chargers"
          style={styles.search}
          onPress={openSearch}
        />
      </FloatingCard>
      <StationFilters filter={filter} onChange={updateFilter} />
    </>
  );

  return (
    <MapLayout
      map={{ ...map, ...mapProps }}
      controls={controls}
      sheetRatio={SHEET_RATIO}
      sheetHeader={listedStations?.length > 0 && renderHeader()}
    >
      {renderSheet()}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, paddingRight: 12 },
});

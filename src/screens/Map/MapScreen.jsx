import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Skeleton from '../../components/common/Skeleton';
import TextButton from '../../components/common/TextButton';
import PeriodFilterChip from '../../components/lists/PeriodFilterChip';
import VehicleFilterChip from '../../components/lists/VehicleFilterChip';
import FloatingCard from '../../components/map/FloatingCard';
import FloatingChips from '../../components/map/FloatingChips';
import LocationButton from '../../components/map/LocationButton';
import MapRecordList from '../../components/map/MapRecordList';
import MapRecordsHeader from '../../components/map/MapRecordsHeader';
import ReadError from '../../components/map/ReadError';
import TripMapLayout from '../../components/map/TripMapLayout';
import { SPACING } from '../../config/theme';
import useListFilter from '../../hooks/useListFilter';
import { useGetMapRecordsQuery } from '../../store/mapEndpoints';

export default function MapScreen({ navigation }) {
  const listFilter = useListFilter();
  const { selection, filter, updateSelection } = listFilter;
  const query = useGetMapRecordsQuery({ filter }, { skip: !useIsFocused() });
  const records = query.data;

  function renderSheet() {
    if (query.isError) {
      return <ReadError query={query} />;
    }
    return records ? (
      <MapRecordList records={records} listFilter={listFilter} />
    ) : (
      <Skeleton rowCount={2} isInset />
    );
  }

  const controls = (
    <>
      <FloatingCard>
        <LocationButton
          icon="sign-direction"
          placeholder="Plan a route"
          style={styles.planButton}
          onPress={() => navigation.navigate('RoutePlanner')}
        />
        <TextButton
          label="Chargers"
          aria-label="Nearby chargers"
          icon="ev-station"
          style={styles.nearbyButton}
          onPress={() => navigation.navigate('Nearby')}
        />
      </FloatingCard>
      <FloatingChips>
        <VehicleFilterChip
          value={selection.vehicleId}
          onChange={vehicleId => updateSelection({ vehicleId })}
        />
        <PeriodFilterChip
          value={selection.period}
          onChange={period => updateSelection({ period })}
        />
      </FloatingChips>
    </>
  );

  return (
    <TripMapLayout
      records={records}
      controls={controls}
      sheetHeader={records && <MapRecordsHeader records={records} />}
    >
      {renderSheet()}
    </TripMapLayout>
  );
}

const styles = StyleSheet.create({
  planButton: { flex: 1, paddingLeft: SPACING.card },
  nearbyButton: { paddingHorizontal: SPACING.card },
});

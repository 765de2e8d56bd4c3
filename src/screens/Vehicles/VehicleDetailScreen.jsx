import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import QueryView from '../../components/common/QueryView';
import HeroScreen from '../../components/layout/HeroScreen';
import RecordLoader from '../../components/layout/RecordLoader';
import VehicleHero from '../../components/vehicles/VehicleHero';
import VehicleStatistics from '../../components/vehicles/VehicleStatistics';
import { SPACING } from '../../config/theme';
import useBottomClearance from '../../hooks/useBottomClearance';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useGetVehicleStatisticsQuery } from '../../store/statisticsEndpoints';

/** Params: `vehicleId`. */
export default function VehicleDetailScreen({ route }) {
  const { vehicleId } = route.params;
  const { currency } = useSettings();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomClearance();
  const vehicle = useVehicles().vehicles.find(({ id }) => id === vehicleId) ?? null;
  const query = useGetVehicleStatisticsQuery({ vehicleId, currency }, { skip: !isFocused });

  return (
    <RecordLoader title="Vehicle" query={{ data: vehicle }}>
      {() => (
        <HeroScreen>
          {scrollProps => (
            <ScrollView {...scrollProps}>
              <VehicleHero vehicle={vehicle} statistics={query.data} />
              <View style={[styles.body, { paddingBottom }]}>
                <QueryView query={query}>
                  {statistics => <VehicleStatistics vehicle={vehicle} statistics={statistics} />}
                </QueryView>
              </View>
            </ScrollView>
          )}
        </HeroScreen>
      )}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.screen, paddingTop: 12, gap: SPACING.gap },
});

import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import AppButton from '../../components/common/AppButton';
import EmptyState from '../../components/common/EmptyState';
import SwitchRow from '../../components/common/SwitchRow';
import FooterBar from '../../components/layout/FooterBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import VehicleRow from '../../components/vehicles/VehicleRow';
import { SPACING } from '../../config/theme';
import useVehicles from '../../hooks/useVehicles';

export default function VehiclesScreen({ navigation }) {
  const { vehicles, activeVehicles } = useVehicles();
  const [shouldShowArchived, setShouldShowArchived] = useState(activeVehicles.length === 0);
  const archivedVehicles = vehicles.filter(vehicle => vehicle.archived);

  return (
    <Screen>
      <ScreenHeader title="Vehicles" />
      <FlatList
        data={shouldShowArchived ? [...activeVehicles, ...archivedVehicles] : activeVehicles}
        renderItem={({ item }) => <VehicleRow vehicle={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          archivedVehicles.length > 0 && (
            <SwitchRow
              label={`Show archived (${archivedVehicles.length})`}
              value={shouldShowArchived}
              onChange={setShouldShowArchived}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="car-electric"
            title="No vehicles in use"
            message="Add one to start logging. All you need is its battery size."
          />
        }
      />
      <FooterBar>
        <AppButton
          label="Add vehicle"
          icon="plus"
          onPress={() => navigation.navigate('VehicleEdit')}
        />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingVertical: 8, gap: 8 },
});

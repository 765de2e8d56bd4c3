import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/common/AppButton';
import EmptyState from '../../components/common/EmptyState';
import IconAction from '../../components/common/IconAction';
import QueryView from '../../components/common/QueryView';
import SegmentedControl from '../../components/common/SegmentedControl';
import DashboardCards from '../../components/dashboard/DashboardCards';
import DashboardEmptyState from '../../components/dashboard/DashboardEmptyState';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import TabHeader from '../../components/layout/TabHeader';
import VehicleFilterChip from '../../components/lists/VehicleFilterChip';
import { SPACING } from '../../config/theme';
import { DAYS_IN_YEAR, getComparedPeriods } from '../../domain/statistics';
import useIsForeground from '../../hooks/useIsForeground';
import useIsNarrow from '../../hooks/useIsNarrow';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useGetDashboardQuery } from '../../store/statisticsEndpoints';

const DEFAULT_DAY_COUNT = 90;

const RANGE_OPTIONS = [
  { value: 30, label: '30 d' },
  { value: DEFAULT_DAY_COUNT, label: '90 d' },
  { value: DAYS_IN_YEAR, label: '1 y' },
  { value: null, label: 'All' },
];

export default function DashboardScreen({ navigation }) {
  const { currency } = useSettings();
  const { vehicles } = useVehicles();
  const isNarrow = useIsNarrow();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [chosenVehicleId, setChosenVehicleId] = useState(null);
  // The chosen vehicle can be deleted while the tab stays mounted.
  const vehicleId = vehicles.some(({ id }) => id === chosenVehicleId) ? chosenVehicleId : null;
  const { period, previousPeriod } = getComparedPeriods(dayCount, Date.now());
  const query = useGetDashboardQuery(
    { vehicleId, period, previousPeriod, currency },
    { skip: !isFocused || !isForeground },
  );
  const exportAction = {
    label: 'Export report',
    icon: 'export-variant',
    onPress: () => navigation.navigate('Export', { vehicleId, period }),
  };

  function renderDashboard(dashboard) {
    if (dashboard === null) {
      return <DashboardEmptyState vehicleId={vehicleId} />;
    }
    if (dashboard.trips.totals.tripCount + dashboard.stops.totals.stopCount === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing logged in this period"
          message="Your trips and charges are from other dates."
          action={{ label: 'Show all time', onPress: () => setDayCount(null) }}
        />
      );
    }
    // The previous figures stay in place, dimmed, until those of a new selection arrive.
    const isStale = query.isFetching && query.currentData === undefined;
    return (
      <View aria-busy={isStale} style={[styles.cards, isStale && styles.stale]}>
        <DashboardCards dashboard={dashboard} />
        <AppButton {...exportAction} />
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader title="Dashboard">
        <VehicleFilterChip value={vehicleId} onChange={setChosenVehicleId} />
        {query.data && !isNarrow ? (
          <IconAction {...exportAction} label="Export" />
        ) : (
          <View style={styles.headerMargin} />
        )}
      </TabHeader>
      <ScrollContent>
        {query.data !== null && (
          <SegmentedControl
            label="Date range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        )}
        <QueryView query={query}>{renderDashboard}</QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerMargin: { width: 12 },
  cards: { gap: SPACING.gap },
  stale: { opacity: 0.5 },
});

import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function DashboardScreen() {
  return (
    <Screen>
      <TabHeader title="Dashboard" />
      <EmptyState icon="chart-line" title="Log a trip to see trends" />
    </Screen>
  );
}

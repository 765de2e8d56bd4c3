import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function MapScreen() {
  return (
    <Screen>
      <TabHeader title="Map" />
      <EmptyState icon="map-outline" title="Trips with a position show here" />
    </Screen>
  );
}

import AppButton from '../../components/common/AppButton';
import EmptyState from '../../components/common/EmptyState';
import SecondaryText from '../../components/common/SecondaryText';
import FooterBar from '../../components/layout/FooterBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import SavedLocationRow from '../../components/savedLocations/SavedLocationRow';
import { SAME_SITE_RADIUS_KM } from '../../domain/geography';
import useFormatter from '../../hooks/useFormatter';
import useSavedLocations from '../../hooks/useSavedLocations';
import { formatStationDistance } from '../../utils/stationText';

export default function SavedLocationsScreen({ navigation }) {
  const savedLocations = useSavedLocations();
  const radius = formatStationDistance(SAME_SITE_RADIUS_KM, useFormatter());

  return (
    <Screen>
      <ScreenHeader title="Saved locations" />
      <ScrollContent gap={8}>
        {savedLocations.map(location => (
          <SavedLocationRow key={location.id} location={location} />
        ))}
        {savedLocations.length > 0 ? (
          <SecondaryText>
            Within {radius} of one, trips and stops take its name, and a stop works out its cost.
            This works offline too.
          </SecondaryText>
        ) : (
          <EmptyState
            icon="home-lightning-bolt-outline"
            title="No saved locations yet"
            message="Save home, work or a favorite charger with its price, and charges there work out their own cost."
          />
        )}
      </ScrollContent>
      <FooterBar>
        <AppButton
          label="Add location"
          icon="plus"
          onPress={() => navigation.navigate('SavedLocationEdit')}
        />
      </FooterBar>
    </Screen>
  );
}

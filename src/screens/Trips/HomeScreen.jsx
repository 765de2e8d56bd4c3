import { ScrollView, StyleSheet, View } from 'react-native';

import FirstSteps from '../../components/home/FirstSteps';
import HomeHero from '../../components/home/HomeHero';
import RecentTrips from '../../components/home/RecentTrips';
import ShortcutRow from '../../components/home/ShortcutRow';
import WelcomeHero from '../../components/home/WelcomeHero';
import HeroScreen from '../../components/layout/HeroScreen';
import { SPACING } from '../../config/theme';
import useBottomClearance from '../../hooks/useBottomClearance';
import useVehicles from '../../hooks/useVehicles';

export default function HomeScreen() {
  const { defaultVehicle } = useVehicles();
  const paddingBottom = useBottomClearance();

  return (
    <HeroScreen>
      {scrollProps => (
        <ScrollView {...scrollProps}>
          {defaultVehicle ? <HomeHero /> : <WelcomeHero />}
          <View style={[styles.body, { paddingBottom }]}>
            {defaultVehicle ? (
              <>
                <ShortcutRow />
                <RecentTrips />
              </>
            ) : (
              <FirstSteps />
            )}
          </View>
        </ScrollView>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.screen, paddingTop: 18, gap: 8 },
});

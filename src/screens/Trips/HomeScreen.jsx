import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import FirstSyncNotice from '../../components/account/FirstSyncNotice';
import FirstSteps from '../../components/home/FirstSteps';
import HomeHero from '../../components/home/HomeHero';
import RecentTrips from '../../components/home/RecentTrips';
import ShortcutRow from '../../components/home/ShortcutRow';
import WelcomeHero from '../../components/home/WelcomeHero';
import HeroScreen from '../../components/layout/HeroScreen';
import { SPACING } from '../../config/theme';
import useBottomClearance from '../../hooks/useBottomClearance';
import useVehicles from '../../hooks/useVehicles';
import { selectIsFirstSyncDue } from '../../store/accountSlice';

export default function HomeScreen() {
  const { defaultVehicle } = useVehicles();
  const paddingBottom = useBottomClearance();
  const isFirstSyncDue = useSelector(selectIsFirstSyncDue);

  return (
    <HeroScreen>
      {scrollProps => (
        <ScrollView {...scrollProps}>
          {defaultVehicle ? <HomeHero /> : <WelcomeHero />}
          <View style={[styles.body, { paddingBottom }]}>
            {isFirstSyncDue && <FirstSyncNotice />}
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

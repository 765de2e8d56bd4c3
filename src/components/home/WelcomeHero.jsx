import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import BrandMark from '../common/BrandMark';
import RoadIllustration from '../illustrations/RoadIllustration';
import Hero from '../layout/Hero';

export default function WelcomeHero() {
  return (
    <Hero>
      <BrandMark color="onHeader" />
      <RoadIllustration icon="lightning-bolt" isOnHeader />
      <View style={styles.text}>
        <AppText variant="headlineLarge" role="heading" color="onHeader">
          Know what every mile really costs
        </AppText>
        <AppText color="onHeaderVariant">
          Log trips and charges for any electric car. No account needed, and it works offline.
        </AppText>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6, paddingBottom: 4 },
});

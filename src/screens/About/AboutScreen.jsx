import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Card from '../../components/common/Card';
import SecondaryText from '../../components/common/SecondaryText';
import SectionHeader from '../../components/common/SectionHeader';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';

const SECTIONS = {
  Privacy: {
    'Your records': 'They stay on this phone unless you sign in to sync, or export them.',
    Lookups:
      'To find an address, a charger, a route or a model, Wattmile sends that position, location text or VIN to its own server, which doesn’t keep it.',
    Location: 'It’s read once when a screen needs it, and never in the background.',
    Maps: 'Google draws the map, and so learns which area you’re viewing.',
    'Crash reports': 'They say where the app failed, and hold none of your records.',
  },
  Credits: {
    Chargers:
      '© Open Charge Map contributors and its data providers (CC BY 4.0 and other open licenses), and the US Department of Energy’s Alternative Fuels Data Center.',
    'Addresses and routes': '© OpenStreetMap contributors (ODbL). Routing by Valhalla.',
    Towns: 'GeoNames (CC BY 4.0).',
    'VIN decoding': 'The US National Highway Traffic Safety Administration’s vPIC.',
    'Type and icons':
      'Inter by the Inter Project Authors (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache 2.0).',
  },
};

export default function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollContent>
        <Card>
          <BrandMark />
          <SecondaryText>Version {version}. No ads, and every feature is included.</SecondaryText>
        </Card>
        {Object.entries(SECTIONS).map(([sectionTitle, textsByTopic]) => (
          <View key={sectionTitle}>
            <SectionHeader title={sectionTitle} />
            <Card style={styles.topics}>
              {Object.entries(textsByTopic).map(([topic, text]) => (
                <View key={topic} accessible>
                  <AppText variant="titleSmall">{topic}</AppText>
                  <SecondaryText>{text}</SecondaryText>
                </View>
              ))}
            </Card>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { gap: 14 },
});

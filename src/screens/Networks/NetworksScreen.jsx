import { SectionList, StyleSheet } from 'react-native';

import NetworkRow from '../../components/charging/NetworkRow';
import AppButton from '../../components/common/AppButton';
import SectionHeader from '../../components/common/SectionHeader';
import FooterBar from '../../components/layout/FooterBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { SPACING } from '../../config/theme';
import useNetworks from '../../hooks/useNetworks';
import { sortNetworks } from '../../utils/networkOptions';

export default function NetworksScreen({ navigation }) {
  const networks = sortNetworks(useNetworks().networks);
  const sections = [
    { title: 'Your networks', data: networks.filter(network => !network.builtIn) },
    { title: 'Built in', data: networks.filter(network => network.builtIn) },
  ];

  return (
    <Screen>
      <ScreenHeader title="Networks" />
      <SectionList
        sections={sections.filter(section => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item }) => <NetworkRow network={item} />}
        contentContainerStyle={styles.list}
      />
      <FooterBar>
        <AppButton
          label="Add network"
          icon="plus"
          onPress={() => navigation.navigate('NetworkEdit')}
        />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen, paddingBottom: 8, gap: 8 },
});

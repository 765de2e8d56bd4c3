import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import RecordCounts from './RecordCounts';
import { RADIUS, SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import FooterBar from '../layout/FooterBar';
import Hero from '../layout/Hero';
import HeroScreen from '../layout/HeroScreen';
import ScreenHeader from '../layout/ScreenHeader';

/** The sync screen's frame. `description` is a result of describeSyncStatus. */
export default function SyncLayout({ description, footer, children }) {
  const { colors } = useTheme();
  const { icon, tone, title, message } = description;

  return (
    <HeroScreen>
      {scrollProps => (
        <>
          <ScrollView {...scrollProps}>
            <Hero header={<ScreenHeader title="Sync" color="onHeader" />}>
              <View style={styles.status} aria-live="polite">
                <View style={[styles.ring, { backgroundColor: colors.headerOutline }]}>
                  <IconTile
                    icon={icon}
                    tone={tone === 'success' ? 'accent' : tone}
                    size={56}
                    isRound
                  />
                </View>
                <AppText
                  variant="headlineLarge"
                  role="heading"
                  color="onHeader"
                  style={styles.title}
                >
                  {title}
                </AppText>
                <AppText color="onHeaderVariant" style={styles.message}>
                  {message}
                </AppText>
              </View>
              <RecordCounts />
            </Hero>
            <View style={styles.body}>{children}</View>
          </ScrollView>
          <FooterBar>{footer}</FooterBar>
        </>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 2, marginBottom: 4 },
  ring: { padding: 7, borderRadius: RADIUS.pill },
  title: { marginTop: 8, textAlign: 'center' },
  message: { alignSelf: 'stretch', textAlign: 'center' },
  body: { padding: SPACING.screen, paddingTop: 14, gap: 8 },
});

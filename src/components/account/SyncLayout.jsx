import { ScrollView, StyleSheet, View } from 'react-native';

import RecordCounts from './RecordCounts';
import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import FooterBar from '../layout/FooterBar';
import Hero from '../layout/Hero';
import HeroScreen from '../layout/HeroScreen';
import ScreenHeader from '../layout/ScreenHeader';

/** The sync screen's frame. `description` is a result of describeSyncStatus. */
export default function SyncLayout({ description, footer, children }) {
  const { icon, tone, title, message } = description;

  return (
    <HeroScreen>
      {scrollProps => (
        <>
          <ScrollView {...scrollProps}>
            <Hero header={<ScreenHeader title="Sync" color="onHeader" />}>
              <View style={styles.status} aria-live="polite">
                <IconTile
                  icon={icon}
                  tone={tone === 'success' ? 'accent' : tone}
                  size={64}
                  isRound
                />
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
  title: { marginTop: 8, textAlign: 'center' },
  message: { textAlign: 'center' },
  body: { padding: SPACING.screen, paddingTop: 14, gap: 8 },
});

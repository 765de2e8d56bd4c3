import { StyleSheet, View } from 'react-native';

import AppButton from './AppButton';
import AppText from './AppText';
import { SPACING } from '../../config/theme';
import RoadIllustration from '../illustrations/RoadIllustration';

/** An illustration, a sentence and at most one `action`, which holds AppButton's props. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <RoadIllustration icon={icon} tone={tone} />
      </View>
      <AppText variant="headlineSmall" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <AppButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.screen,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  illustration: { width: '100%', maxWidth: 260, marginBottom: 12 },
  text: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: 14, paddingHorizontal: 24 },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Card from './Card';
import TextButton from './TextButton';
import { TONES } from '../../config/theme';

const DEFAULT_ICONS = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted banner. `action` is `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon, title, message, action }) {
  const { background, content } = TONES[tone];

  useEffect(() => {
    if (tone === 'error') {
      AccessibilityInfo.announceForAccessibility(title ?? message);
    }
  }, [message, title, tone]);

  return (
    <Card color={background} style={styles.notice} role={tone === 'error' ? 'alert' : undefined}>
      <AppIcon name={icon ?? DEFAULT_ICONS[tone]} size={22} color={content} />
      <View style={styles.text}>
        {title && <AppText variant="titleSmall">{title}</AppText>}
        {message && (
          <AppText variant="bodySmall" color={title ? 'onSurfaceVariant' : content}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
  action: { marginVertical: -8, maxWidth: '40%' },
});

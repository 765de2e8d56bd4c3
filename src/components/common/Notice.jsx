import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Card from './Card';
import TextButton from './TextButton';
import { TONES } from '../../config/theme';
import useIsNarrow from '../../hooks/useIsNarrow';

const MAX_INLINE_LABEL_LENGTH = 10;

const DEFAULT_ICONS = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted banner. `action` is `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon, title, message, action }) {
  const { background, content } = TONES[tone];
  const isActionBelow = useIsNarrow() || action?.label?.length > MAX_INLINE_LABEL_LENGTH;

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
        {action && isActionBelow && <TextButton {...action} style={styles.actionBelow} />}
      </View>
      {action && !isActionBelow && <TextButton {...action} style={styles.inlineAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
  inlineAction: { marginVertical: -8 },
  actionBelow: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -6,
    marginBottom: -10,
  },
});

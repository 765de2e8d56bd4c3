import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import SecondaryText from './SecondaryText';

/** The layout of a list row: a title over a subtitle, and a `value` over a `detail` at the end. */
export default function RowContent({ leading, title, badge, subtitle, value, detail, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="titleSmall" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText> : null}
      </View>
      {value ? (
        <View style={styles.values}>
          <AppText variant="titleSmall" style={styles.value}>
            {value}
          </AppText>
          {detail ? <SecondaryText style={styles.value}>{detail}</SecondaryText> : null}
        </View>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexShrink: 1 },
  values: { maxWidth: '55%', gap: 1 },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import useBottomClearance from '../../hooks/useBottomClearance';

/** A list of cards between a `header` and a `footer`. Each of `items` has an `id`. */
export default function SheetList({ items, header, footer, renderItem }) {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      ListFooterComponent={<View style={[styles.item, { paddingBottom }]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap, gap: SPACING.gap },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import IconAction from './IconAction';
import Touchable from './Touchable';

/**
 * Opens the actions on the record named `title` in a sheet, within reach of the thumb.
 * `items` are `{ label, icon, onPress, isDestructive? }`; falsy entries are skipped.
 */
export default function OverflowMenu({ title, items, color }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={`Options for ${title}`}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onDismiss={() => setIsOpen(false)}>
          {items.filter(Boolean).map(({ label, icon, isDestructive, onPress }) => (
            <Touchable
              key={label}
              style={styles.item}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            >
              <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />
              <AppText variant="titleSmall" color={isDestructive ? 'error' : 'onSurface'}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 14 },
});

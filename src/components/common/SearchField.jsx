import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from './AppIcon';
import IconAction from './IconAction';
import { FONT_FAMILIES, RADIUS, TOUCH_TARGET_SIZE } from '../../config/theme';

const MAX_SEARCH_LENGTH = 100;

/** Other props go to the TextInput. */
export default function SearchField({ label, onClose, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <AppIcon name="magnify" size={22} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {onClose && <IconAction icon="close" label="Close search" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

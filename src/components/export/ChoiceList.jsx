import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from '../common/AppIcon';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import RowContent from '../common/RowContent';

/** A single choice among `options`, which are `{ value, icon, label, description }`. */
export default function ChoiceList({ label, options, value, isDisabled = false, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
            onPress={() => onChange(option.value)}
          >
            <RowContent
              leading={<IconTile icon={option.icon} size={40} />}
              title={option.label}
              subtitle={option.description}
              trailing={
                <AppIcon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              }
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  option: { paddingHorizontal: 12, paddingVertical: 10, borderWidth: 2 },
});

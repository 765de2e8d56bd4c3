import { FlatList, StyleSheet } from 'react-native';

import AppIcon from './AppIcon';
import BottomSheet from './BottomSheet';
import RowContent from './RowContent';
import Touchable from './Touchable';

/** A single choice among `options`, which are `{ value, label, description? }`. */
export default function OptionSheet({ title, options, value, footer, onSelect, onDismiss }) {
  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={styles.option}
        onPress={() => {
          onDismiss();
          onSelect(option.value);
        }}
      >
        <RowContent
          title={option.label}
          subtitle={option.description}
          leading={
            <AppIcon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'outline'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <FlatList
        data={options}
        initialNumToRender={15}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
      />
      {footer}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, paddingVertical: 6, justifyContent: 'center' },
});

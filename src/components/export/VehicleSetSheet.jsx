import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getVehicleOptions } from '../../utils/vehicleText';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import BottomSheet from '../common/BottomSheet';
import RowContent from '../common/RowContent';
import Touchable from '../common/Touchable';

/** Chooses some of `vehicles`. `value` is their ids, or null for all. */
export default function VehicleSetSheet({ vehicles, value, onSelect, onDismiss }) {
  const [checkedIds, setCheckedIds] = useState(value ?? []);
  const options = [{ value: null, label: 'All vehicles' }, ...getVehicleOptions(vehicles)];

  function toggleVehicle(id) {
    const otherIds = checkedIds.filter(checkedId => checkedId !== id);
    setCheckedIds(checkedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  function renderOption({ item: { value: id, label, description } }) {
    const isChecked = id === null ? checkedIds.length === 0 : checkedIds.includes(id);
    const icon = isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        style={styles.option}
        onPress={() => (id === null ? setCheckedIds([]) : toggleVehicle(id))}
      >
        <RowContent
          leading={<AppIcon name={icon} color={isChecked ? 'primary' : 'outline'} />}
          title={label}
          subtitle={description}
        />
      </Touchable>
    );
  }

  function applySelection() {
    onDismiss();
    onSelect(checkedIds.length > 0 ? checkedIds : null);
  }

  return (
    <BottomSheet title="Vehicles" onDismiss={onDismiss}>
      <FlatList
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
      />
      <AppButton label="Done" style={styles.button} onPress={applySelection} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, paddingVertical: 6, justifyContent: 'center' },
  button: { marginTop: 8 },
});

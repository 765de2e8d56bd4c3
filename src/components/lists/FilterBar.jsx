import { ScrollView, StyleSheet, View } from 'react-native';

import PeriodFilterChip from './PeriodFilterChip';
import VehicleFilterChip from './VehicleFilterChip';
import { SPACING } from '../../config/theme';
import SearchField from '../common/SearchField';

/** The search field and chips for `listFilter`, from useListFilter. `children` are further chips. */
export default function FilterBar({ listFilter, searchLabel, children }) {
  const { selection, searchText, setSearchText, updateSelection } = listFilter;

  return (
    <View>
      {searchText !== null && (
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            value={searchText}
            autoFocus
            onChangeText={setSearchText}
            onClose={() => setSearchText(null)}
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <VehicleFilterChip
          emptyLabel="Vehicle"
          value={selection.vehicleId}
          onChange={vehicleId => updateSelection({ vehicleId })}
        />
        {children}
        <PeriodFilterChip
          emptyLabel="Dates"
          value={selection.period}
          onChange={period => updateSelection({ period })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 4 },
  chips: { paddingHorizontal: SPACING.screen, gap: 8 },
});

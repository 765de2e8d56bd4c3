import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { getDaysPeriod, getRecentPeriod, isSamePeriod } from '../../domain/periods';
import { listPeriodPresets } from '../../utils/periodPresets';
import AppButton from '../common/AppButton';
import AppChip from '../common/AppChip';
import BottomSheet from '../common/BottomSheet';
import ChipRow from '../common/ChipRow';
import DateTimeInput from '../form/DateTimeInput';
import FieldRow from '../form/FieldRow';

/** Offers common periods and a custom one. `value` is a period, or null for all time. */
export default function PeriodSheet({ value, onSelect, onDismiss }) {
  const initialPeriod = value ?? getRecentPeriod(30, Date.now());
  const [firstDay, setFirstDay] = useState(initialPeriod.from);
  const [lastDay, setLastDay] = useState(initialPeriod.to - 1);
  const customPeriod = getDaysPeriod(firstDay, lastDay);
  const isReversed = customPeriod.to <= customPeriod.from;

  function selectPeriod(period) {
    onDismiss();
    onSelect(period);
  }

  return (
    <BottomSheet title="Dates" onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChipRow>
          {listPeriodPresets(Date.now()).map(({ label, period }) => (
            <AppChip
              key={label}
              label={label}
              role="radio"
              aria-checked={isSamePeriod(period, value)}
              isSelected={isSamePeriod(period, value)}
              onPress={() => selectPeriod(period)}
            />
          ))}
        </ChipRow>
        <FieldRow>
          <DateTimeInput label="From" mode="date" value={firstDay} onChange={setFirstDay} />
          <DateTimeInput
            label="To"
            mode="date"
            value={lastDay}
            error={isReversed ? 'Can’t be before the first day.' : undefined}
            onChange={setLastDay}
          />
        </FieldRow>
        <AppButton
          label="Use these dates"
          isDisabled={isReversed}
          onPress={() => selectPeriod(customPeriod)}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.card },
});

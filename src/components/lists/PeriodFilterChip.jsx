import { useState } from 'react';

import PeriodSheet from './PeriodSheet';
import { isSamePeriod } from '../../domain/periods';
import useFormatter from '../../hooks/useFormatter';
import { listPeriodPresets } from '../../utils/periodPresets';
import AppChip from '../common/AppChip';

/** `value` is a period, or null for all time, which shows as `emptyLabel` if given. */
export default function PeriodFilterChip({ value, emptyLabel, onChange }) {
  const { formatPeriod } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const preset = listPeriodPresets(Date.now()).find(({ period }) => isSamePeriod(period, value));
  const periodLabel = preset?.label ?? formatPeriod(value);

  return (
    <>
      <AppChip
        label={(value === null && emptyLabel) || periodLabel}
        aria-label={`Dates: ${periodLabel}`}
        trailingIcon="menu-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet value={value} onSelect={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

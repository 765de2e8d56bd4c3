import { useState } from 'react';

import AppChip from './AppChip';
import OptionSheet from './OptionSheet';

/**
 * A chip that opens an OptionSheet. While `value` is null it shows `emptyLabel`, if given, and is
 * not highlighted.
 */
export default function SelectChip({ title, emptyLabel, options, value, isHighlighted, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label ?? title;
  const label = value === null && emptyLabel ? emptyLabel : selectedLabel;

  return (
    <>
      <AppChip
        label={label}
        aria-label={`${title}: ${selectedLabel}`}
        trailingIcon="menu-down"
        isSelected={isHighlighted ?? value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

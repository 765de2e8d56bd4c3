import AppChip from '../common/AppChip';
import ChipRow from '../common/ChipRow';

/** Toggles the strings of `options` in `values`, which keeps the order of `options`. */
export default function MultiSelectChips({ label, options, values, onChange }) {
  function toggleOption(toggledOption) {
    onChange(options.filter(option => values.includes(option) !== (option === toggledOption)));
  }

  return (
    <ChipRow role="group" aria-label={label}>
      {options.map(option => (
        <AppChip
          key={option}
          label={option}
          icon={values.includes(option) ? 'check' : undefined}
          role="checkbox"
          aria-checked={values.includes(option)}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </ChipRow>
  );
}

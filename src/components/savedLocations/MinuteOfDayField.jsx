import { minutesInHour } from 'date-fns/constants';
import { useController } from 'react-hook-form';

import { convertMinuteToInstant } from '../../utils/tariffText';
import DateTimeInput from '../form/DateTimeInput';

/** Edits the form value `name`, a time of day in minutes after midnight. */
export default function MinuteOfDayField({ name, label, dependentFields }) {
  const { field, fieldState } = useController({ name, rules: { deps: dependentFields } });

  function changeTime(instant) {
    const time = new Date(instant);
    field.onChange(time.getHours() * minutesInHour + time.getMinutes());
  }

  return (
    <DateTimeInput
      label={label}
      mode="time"
      value={field.value === null ? null : convertMinuteToInstant(field.value)}
      error={fieldState.error?.message}
      onChange={changeTime}
    />
  );
}

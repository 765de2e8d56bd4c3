import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

/** Android has no date-and-time dialog, so `datetime` opens the date and then the time dialog. */
export default function DateTimeDialog({ mode, value, onConfirm, onDismiss }) {
  const [dialog, setDialog] = useState({ mode: mode === 'time' ? 'time' : 'date', value });

  // Opening again resets the selection, so new callback props must not run the effect.
  const dismiss = useEffectEvent(() => onDismiss());
  const acceptSelection = useEffectEvent((event, date) => {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: date });
    } else {
      onConfirm(date);
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      onValueChange: acceptSelection,
      onDismiss: dismiss,
      // Opening fails only when the app has no foreground activity.
      onError: dismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
}

import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectSettings } from '../store/settingsSlice';
import { createDateFormatter } from '../utils/dateFormatter';
import { getDeviceLocale } from '../utils/deviceLocale';
import { createNumberFormatter } from '../utils/numberFormatter';

const locale = getDeviceLocale();
const dateFormatter = createDateFormatter({ locale });

const selectFormatter = createSelector(
  [state => selectSettings(state).unit, state => selectSettings(state).currency],
  (unit, currency) => ({ ...dateFormatter, ...createNumberFormatter({ locale, unit, currency }) }),
);

/** Returns the number and date format functions for the person's units, currency and locale. */
export default function useFormatter() {
  return useSelector(selectFormatter);
}

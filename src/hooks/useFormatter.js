import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectSettings } from '../store/settingsSlice';
import { createDateFormatter } from '../utils/dateFormatter';
import { getDeviceLocale } from '../utils/deviceLocale';
import { createNumberFormatter } from '../utils/numberFormatter';

const locale = getDeviceLocale();

// An Intl formatter keeps the time zone that it was created in, and a driver can leave that zone.
const selectDateFormatter = createSelector([() => new Date().getTimezoneOffset()], () =>
  createDateFormatter({ locale }),
);

const selectFormatter = createSelector(
  [
    selectDateFormatter,
    state => selectSettings(state).unit,
    state => selectSettings(state).currency,
  ],
  (dateFormatter, unit, currency) => ({
    ...dateFormatter,
    ...createNumberFormatter({ locale, unit, currency }),
  }),
);

/** Returns the number and date format functions for the person's units, currency and locale. */
export default function useFormatter() {
  return useSelector(selectFormatter);
}

import { mixed, number, object } from 'yup';

import { compareWithField, defineAmount, defineText } from './fieldRules';
import { createEmptyRecord } from './recordFields';
import { hasOffPeakWindow, listHomeLocations } from './tariffs';
import { HOME_NETWORK, OTHER_NETWORK } from '../config/builtInNetworks';

/** The value follows `schema` while the switch is on, and is cleared while it is off. */
function defineOffPeakValue(schema) {
  const clearedValue = mixed()
    .nullable()
    .transform(() => null);
  return mixed().when('hasOffPeak', ([hasOffPeak]) => (hasOffPeak ? schema : clearedValue));
}

/** `hasOffPeak` is the form's switch, and is not stored. */
export const savedLocationSchema = object({
  name: defineText().required('Enter a name, such as Home.'),
  address: defineText(),
  pricePerKwh: defineAmount().when('hasOffPeak', ([hasOffPeak], schema) =>
    hasOffPeak ? schema.required('Enter the peak price.') : schema,
  ),
  pricePerMinute: defineAmount(),
  fixedFee: defineAmount(),
  offPeakPricePerKwh: defineOffPeakValue(defineAmount().required('Enter the off-peak price.')),
  offPeakStartMinute: defineOffPeakValue(number()),
  offPeakEndMinute: defineOffPeakValue(
    compareWithField(
      number(),
      'offPeakStartMinute',
      'Must differ from the start.',
      (endMinute, startMinute) => endMinute !== startMinute,
    ),
  ),
});

export function createStoredLocationDraft(savedLocation) {
  return { ...savedLocation, hasOffPeak: hasOffPeakWindow(savedLocation) };
}

/** Until a home is saved, a new location starts as one, at the default price. */
export function createLocationDraft(savedLocations, { currency, defaultPrice }) {
  const hasHome = listHomeLocations(savedLocations).length > 0;
  return {
    ...createEmptyRecord('savedLocations'),
    ...(hasHome
      ? { networkId: OTHER_NETWORK.id }
      : { name: HOME_NETWORK.name, networkId: HOME_NETWORK.id, pricePerKwh: defaultPrice }),
    currency,
    hasOffPeak: false,
  };
}

import { object } from 'yup';

import { defineAmount, defineNumber } from './fieldRules';
import { KM_PER_MILE } from './units';

const LITERS_PER_US_GALLON = 3.785411784;
const LITERS_PER_IMPERIAL_GALLON = 4.54609;
const MAX_CONSUMPTION = 500;

function defineMilesPerGallon(litersPerGallon) {
  const invertValue = value => litersPerGallon / value;
  return { consumptionUnit: 'mpg', toLitersPerMile: invertValue, fromLitersPerMile: invertValue };
}

const LITER_PRICE = { volumeUnit: 'L', litersPerVolumeUnit: 1 };

const FUEL_UNITS = {
  metric: {
    ...LITER_PRICE,
    consumptionUnit: 'L/100 km',
    toLitersPerMile: consumption => (consumption / 100) * KM_PER_MILE,
    fromLitersPerMile: litersPerMile => (litersPerMile / KM_PER_MILE) * 100,
  },
  // Britain sells fuel by the liter and rates cars in miles per imperial gallon.
  british: { ...LITER_PRICE, ...defineMilesPerGallon(LITERS_PER_IMPERIAL_GALLON) },
  american: {
    volumeUnit: 'gal',
    litersPerVolumeUnit: LITERS_PER_US_GALLON,
    ...defineMilesPerGallon(LITERS_PER_US_GALLON),
  },
};

/** Returns the units in which a person with these settings reads fuel price and consumption. */
export function getFuelUnits({ unit, currency }) {
  if (unit === 'km') {
    return FUEL_UNITS.metric;
  }
  return currency === 'GBP' ? FUEL_UNITS.british : FUEL_UNITS.american;
}

/** `consumption` is in the person's unit, because miles per gallon do not scale linearly. */
export const fuelSchema = object({
  fuelPricePerLiter: defineAmount()
    .required('Enter the price at the pump.')
    .moreThan(0, 'Enter a price above 0.'),
  consumption: defineNumber()
    .required('Enter the gasoline car’s consumption.')
    .min(1, 'Enter at least 1.')
    .max(MAX_CONSUMPTION, 'That’s too high. Check the digits.'),
});

/** Compares `cost` for `distance` miles with the fuel for them. A negative saving is a loss. */
export function calculateFuelSaving({ distance, cost }, { fuelPricePerLiter, fuelLitersPerMile }) {
  const fuelCost = distance * fuelLitersPerMile * fuelPricePerLiter;
  return { fuelCost, saving: fuelCost - cost };
}

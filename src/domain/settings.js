import currencyByRegion from 'country-to-currency';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

export const CURRENCIES = [...new Set(Object.values(currencyByRegion))].sort();

const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI'];

/** Prices are in `currency`: `defaultPrice` per kWh and `mileageRate` per mile. */
export function createDefaultSettings(region = 'US') {
  return {
    unit: REGIONS_WITH_MILES.includes(region) ? 'mi' : 'km',
    currency: currencyByRegion[region] ?? 'USD',
    defaultPrice: null,
    theme: 'system',
    mileageRate: null,
    fuelPricePerLiter: null,
    fuelLitersPerMile: null,
    lastBackupAt: null,
  };
}

export const KM_PER_MILE = 1.609344;

export const DISTANCE_UNITS = ['mi', 'km'];

// Each converter takes miles per kWh, the stored unit.
const EFFICIENCY_CONVERTERS = {
  'mi/kWh': milesPerKwh => milesPerKwh,
  'km/kWh': milesPerKwh => milesPerKwh * KM_PER_MILE,
  'kWh/100 km': milesPerKwh => 100 / (milesPerKwh * KM_PER_MILE),
  'kWh/100 mi': milesPerKwh => 100 / milesPerKwh,
  'Wh/mi': milesPerKwh => 1000 / milesPerKwh,
  'Wh/km': milesPerKwh => 1000 / (milesPerKwh * KM_PER_MILE),
};

export const EFFICIENCY_UNITS = Object.keys(EFFICIENCY_CONVERTERS);

export function convertFromMiles(miles, unit) {
  return unit === 'km' ? miles * KM_PER_MILE : miles;
}

export function convertToMiles(distance, unit) {
  return unit === 'km' ? distance / KM_PER_MILE : distance;
}

/** Converts an amount per mile to an amount per `unit`. */
export function convertRateFromMiles(amountPerMile, unit) {
  return convertToMiles(amountPerMile, unit);
}

export function convertEfficiency(milesPerKwh, efficiencyUnit) {
  return EFFICIENCY_CONVERTERS[efficiencyUnit](milesPerKwh);
}

/** The inverse of convertEfficiency. A unit of energy per distance is its own inverse. */
export function convertToMilesPerKwh(efficiency, efficiencyUnit) {
  return efficiencyUnit.endsWith('/kWh')
    ? efficiency / convertEfficiency(1, efficiencyUnit)
    : convertEfficiency(efficiency, efficiencyUnit);
}

export function getDefaultEfficiencyUnit(unit) {
  return `${unit}/kWh`;
}

const SEASON_NAMES = ['winter', 'spring', 'summer', 'fall'];

const SOUTHERN_REGIONS = ['AR', 'AU', 'BO', 'BR', 'CL', 'NA', 'NZ', 'PE', 'PY', 'UY', 'ZA'];

export const SEASON_INDEXES = SEASON_NAMES.map((_, index) => index);

/** Returns 0 for December to February, 1 for March to May, and so on. */
export function getSeasonIndex(instant) {
  return Math.floor(((new Date(instant).getMonth() + 1) % 12) / 3);
}

/** Returns the first and last month of a season, with January as 0. */
export function getSeasonMonths(seasonIndex) {
  return [(seasonIndex * 3 + 11) % 12, seasonIndex * 3 + 1];
}

export function getSeasonName(seasonIndex, region) {
  const offset = SOUTHERN_REGIONS.includes(region) ? 2 : 0;
  return SEASON_NAMES[(seasonIndex + offset) % SEASON_NAMES.length];
}

/** Returns the miles that a full battery lasts at `efficiency`, or null if that is unknown. */
export function calculateRange(efficiency, batteryKwh) {
  return efficiency === null ? null : efficiency * batteryKwh;
}

import { findVinPatterns } from '../repositories/vinPatternRepository.js';
import { ApiError } from '../utils/ApiError.js';

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const MAX_YEARS_AHEAD = 2;

/** The year code repeats every 30 years. A letter in position 7 selects the cycle from 2010. */
function getModelYear(vin) {
  const yearIndex = YEAR_CODES.indexOf(vin[9]);
  const year = (/[A-Z]/.test(vin[6]) ? 2010 : 1980) + yearIndex;
  return yearIndex >= 0 && year <= new Date().getFullYear() + MAX_YEARS_AHEAD ? year : null;
}

/** A 9 in position 3 marks a small manufacturer, whose identifier continues in positions 12 to 14. */
function getWmi(vin) {
  return vin[2] === '9' ? vin.slice(0, 3) + vin.slice(11, 14) : vin.slice(0, 3);
}

function isMatch(pattern, vin) {
  const expression = new RegExp(`^${pattern.replaceAll('*', '.').replace('|', '\\|')}`);
  return expression.test(`${vin.slice(3, 8)}|${vin.slice(9)}`);
}

function countConstrainedPositions(pattern) {
  return pattern.match(/\[.*?\]|\w/g)?.length ?? 0;
}

/** The model of the most specific matching patterns, or null if none matches or they disagree. */
function selectModel(patterns, vin) {
  const matches = patterns
    .filter(({ pattern }) => isMatch(pattern, vin))
    .map(match => ({ ...match, specificity: countConstrainedPositions(match.pattern) }))
    .sort((first, second) => second.specificity - first.specificity);
  const [best] = matches;
  const isAmbiguous = matches.some(
    ({ make, model, specificity }) =>
      specificity === best.specificity && (make !== best.make || model !== best.model),
  );
  return best && !isAmbiguous ? { make: best.make, model: best.model } : null;
}

export async function decodeVin(pool, vin) {
  const year = getModelYear(vin);
  const model = year && selectModel(await findVinPatterns(pool, getWmi(vin), year), vin);
  if (!model) {
    throw new ApiError(404, 'vin_not_found', 'vin matches no single known model.');
  }
  return { ...model, year };
}

import {
  convertEfficiency,
  convertFromMiles,
  convertRateFromMiles,
  getDefaultEfficiencyUnit,
} from '../domain/units';

export const NO_VALUE = '—';

// Hermes on iOS rounds an exact half to even. This factor makes it round up, as it does elsewhere.
const TIE_BREAKER = 1 + 4 * Number.EPSILON;

// Constructing an Intl formatter is slow on Hermes.
const numberFormats = new Map();

function getNumberFormat(locale, options) {
  const key = `${locale} ${JSON.stringify(options)}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(key, new Intl.NumberFormat(locale, options));
  }
  return numberFormats.get(key);
}

/** A figure is `{ value, unit }`, for layouts that set the unit smaller than the value. */
function createFigure(value, unit) {
  return value === NO_VALUE ? { value } : { value, unit };
}

function joinFigure({ value, unit }) {
  return unit ? `${value} ${unit}` : value;
}

/** Formats stored values (miles, miles per kWh, amounts per mile). A missing value is NO_VALUE. */
export function createNumberFormatter({ locale, unit, currency: defaultCurrency }) {
  function formatWithOptions(value, options) {
    return Number.isFinite(value)
      ? getNumberFormat(locale, options).format(value * TIE_BREAKER)
      : NO_VALUE;
  }

  function formatNumber(value, maximumFractionDigits = 0, minimumFractionDigits = 0) {
    return formatWithOptions(value, { minimumFractionDigits, maximumFractionDigits });
  }

  function formatMoney(amount, currency = defaultCurrency) {
    return formatWithOptions(amount, { style: 'currency', currency });
  }

  function formatPercent(fraction, maximumFractionDigits = 0) {
    return formatWithOptions(fraction, { style: 'percent', maximumFractionDigits });
  }

  /** For axis ticks and estimates, where the currency's own decimals would be noise. */
  function formatRoundMoney(amount, currency = defaultCurrency, digitCount = 0) {
    return formatWithOptions(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  }

  function getCurrencyDigitCount(currency) {
    const format = getNumberFormat(locale, { style: 'currency', currency });
    return format.resolvedOptions().maximumFractionDigits;
  }

  /** A rate may show one more decimal than its currency has. */
  function formatRate(amount, currency = defaultCurrency) {
    const digitCount = getCurrencyDigitCount(currency);
    return formatWithOptions(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount + 1,
    });
  }

  function formatCostPerDistance(amountPerMile, currency) {
    return formatRate(convertRateFromMiles(amountPerMile ?? NaN, unit), currency);
  }

  function getDistanceFigure(miles) {
    const distance = convertFromMiles(miles ?? NaN, unit);
    return createFigure(formatNumber(distance, distance < 1000 ? 1 : 0), unit);
  }

  function getRoundDistanceFigure(miles) {
    return createFigure(formatNumber(convertFromMiles(miles ?? NaN, unit)), unit);
  }

  function getEnergyFigure(kwh) {
    const digitCount = Math.abs(kwh) < 1000 ? 1 : 0;
    return createFigure(formatNumber(kwh, digitCount, digitCount), 'kWh');
  }

  function getPowerFigure(kw) {
    return createFigure(formatNumber(kw, kw < 20 ? 1 : 0), 'kW');
  }

  /** `vehicleUnit` is a vehicle's own efficiency unit; null follows the distance unit. */
  function getEfficiencyFigure(milesPerKwh, vehicleUnit) {
    const efficiencyUnit = vehicleUnit ?? getDefaultEfficiencyUnit(unit);
    const efficiency = convertEfficiency(milesPerKwh ?? NaN, efficiencyUnit);
    if (efficiencyUnit.startsWith('Wh')) {
      return createFigure(formatNumber(efficiency), efficiencyUnit);
    }
    return createFigure(formatNumber(efficiency, efficiency < 10 ? 2 : 1, 1), efficiencyUnit);
  }

  /** Formats `{ currency, amount }` entries, which are never added together. */
  function formatAmounts(amounts, formatAmount = formatMoney, separator = ' + ') {
    const texts = amounts.map(({ amount, currency }) => formatAmount(amount, currency));
    return texts.join(separator) || NO_VALUE;
  }

  return {
    unit,
    unitName: unit === 'km' ? 'km' : 'mile',
    currency: defaultCurrency,
    decimalSeparator: formatNumber(1.5, 1).includes(',') ? ',' : '.',
    formatNumber,
    formatMoney,
    formatPercent,
    formatRoundMoney,
    formatRate,
    formatCostPerDistance,
    formatAmounts,
    getCurrencyDigitCount,
    getDistanceFigure,
    getRoundDistanceFigure,
    getEnergyFigure,
    getPowerFigure,
    getEfficiencyFigure,
    formatDistance: miles => joinFigure(getDistanceFigure(miles)),
    formatRoundDistance: miles => joinFigure(getRoundDistanceFigure(miles)),
    formatOdometer: miles => `${formatNumber(convertFromMiles(miles, unit), 1)} ${unit}`,
    formatEnergy: kwh => joinFigure(getEnergyFigure(kwh)),
    formatPower: kw => joinFigure(getPowerFigure(kw)),
    formatEfficiency: (milesPerKwh, vehicleUnit) =>
      joinFigure(getEfficiencyFigure(milesPerKwh, vehicleUnit)),
    formatCostsPerDistance: amounts => formatAmounts(amounts, formatCostPerDistance, ' · '),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}

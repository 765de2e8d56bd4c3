import { joinDetails } from './text';
import { hasOffPeakWindow, hasPrice } from '../domain/tariffs';

/** Returns the instant of a minute of the day, on a date when no time zone changed its clocks. */
export function convertMinuteToInstant(minuteOfDay) {
  return new Date(2021, 0, 13, 0, minuteOfDay).getTime();
}

export function describeOffPeakWindow({ offPeakStartMinute, offPeakEndMinute }, { formatTime }) {
  return [offPeakStartMinute, offPeakEndMinute]
    .map(minuteOfDay => formatTime(convertMinuteToInstant(minuteOfDay)))
    .join(' – ');
}

export function describeTariff(tariff, { formatRate, formatMoney }) {
  const { currency, pricePerKwh, offPeakPricePerKwh, pricePerMinute, fixedFee } = tariff;
  if (!hasPrice(tariff)) {
    return 'No price set';
  }
  if (![pricePerKwh, offPeakPricePerKwh, pricePerMinute, fixedFee].some(Boolean)) {
    return 'Free';
  }
  return joinDetails(
    pricePerKwh !== null && `${formatRate(pricePerKwh, currency)}/kWh`,
    hasOffPeakWindow(tariff) && `${formatRate(offPeakPricePerKwh, currency)} off-peak`,
    pricePerMinute && `${formatRate(pricePerMinute, currency)}/min`,
    fixedFee && `${formatMoney(fixedFee, currency)} fee`,
  );
}

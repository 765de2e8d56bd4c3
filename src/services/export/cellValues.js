import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

// Enough for any stored figure, and few enough to drop the residue of floating-point arithmetic.
const SIGNIFICANT_DIGITS = 12;

export function roundNumber(value, { fractionDigits }) {
  if (Number.isInteger(value)) {
    return value;
  }
  return Number(
    fractionDigits === undefined
      ? value.toPrecision(SIGNIFICANT_DIGITS)
      : value.toFixed(fractionDigits),
  );
}

export function formatBoolean(value) {
  return value ? 'yes' : 'no';
}

// These avoid date-fns, which parses its pattern again for each of the cells of a large export.
function getOffsetMinutes(instant) {
  return -Math.round(new Date(instant).getTimezoneOffset());
}

/** Returns the epoch milliseconds whose UTC reading is the local reading of `instant`. */
export function shiftToLocalTime(instant) {
  return instant + getOffsetMinutes(instant) * millisecondsInMinute;
}

function formatLocalIso(instant) {
  return new Date(shiftToLocalTime(instant)).toISOString().slice(0, -'Z'.length);
}

export function formatLocalDate(instant) {
  return formatLocalIso(instant).slice(0, 'yyyy-MM-dd'.length);
}

export function formatLocalTime(instant) {
  return formatLocalIso(instant).slice(0, -'.SSS'.length).replace('T', ' ');
}

export function formatInstant(instant) {
  const offsetMinutes = getOffsetMinutes(instant);
  const minutes = Math.abs(offsetMinutes);
  const offsetText = [Math.floor(minutes / minutesInHour), minutes % minutesInHour]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${formatLocalIso(instant)}${offsetMinutes < 0 ? '-' : '+'}${offsetText}`;
}

import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';

const MAX_DATE_LENGTH = 60;
const MIN_WALL_TIME = Date.UTC(1971, 0, 1);
const MAX_WALL_TIME = Date.UTC(2100, 0, 1);
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

// English and German.
const MONTH_PATTERNS = 'jan feb m[aä]r|mrz apr ma[yi] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map(prefix => new RegExp(`^(?:${prefix})`));

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const YEAR_FIRST = /^(\d{4})[-/.年]\s?(\d{1,2})[-/.月]\s?(\d{1,2})日?(.*)$/;
const YEAR_LAST = /^(\d{1,2})([-/.])\s?(\d{1,2})\2\s?(\d{4}|\d{2})(?![\d:])(.*)$/;
const DAY_AND_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?[-.\s]*([a-zä]{3,})[-.,\s]*(\d{4}|\d{2})(?![\d:])(.*)$/;
const NAME_AND_DAY =
  /^([a-zä]{3,})[-.\s]*(\d{1,2})(?:st|nd|rd|th)?[-,\s]+(\d{4}|\d{2})(?![\d:])(.*)$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const EPOCH_TIME = /^\d{10}(\d{3})?$/;

const TIME_PREFIX = /^(?:t|[,\s]*(?:at|um)?)\s*/;
const TIME_OF_DAY =
  /^(\d{1,2})(?::(\d{2})(?::(\d{2}(?:[.,]\d+)?))?)?\s*(?:([ap])\.?m\.?|uhr)?\s*(.*)$/;

/** Returns `{ timeOfDay, zone }` for lower-case text such as `2:10 pm` or `14:10:31-07:00`, or null. */
function splitTime(text) {
  const [, hourText, minuteText, secondText = '0', meridiem, zone] = TIME_OF_DAY.exec(text) ?? [];
  if (minuteText === undefined && meridiem === undefined) {
    return null;
  }
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  const second = Number(secondText.replace(',', '.'));
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second >= 60) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const timeOfDay =
    hourOfDay * millisecondsInHour +
    minute * millisecondsInMinute +
    Math.round(second * millisecondsInSecond);
  return { timeOfDay, zone };
}

/** Returns the milliseconds since midnight of a cell that holds only a time of day, or null. */
export function parseClockCell(text) {
  const time = splitTime(text.toLowerCase());
  return time?.zone === '' ? time.timeOfDay : null;
}

/** Returns `Date.UTC` of the day, or null if there is no such day. */
function getDayStart(yearText, month, day) {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const dayStart = Date.UTC(year, month - 1, day);
  const isValid = new Date(dayStart).getUTCMonth() === month - 1;
  return isValid && dayStart >= MIN_WALL_TIME && dayStart < MAX_WALL_TIME ? dayStart : null;
}

function getNamedDayStart(yearText, monthName, day) {
  return getDayStart(yearText, MONTH_PATTERNS.findIndex(month => month.test(monthName)) + 1, day);
}

function createDateParts(dayFirst, monthFirst, timeText = '') {
  const time = timeText
    ? splitTime(timeText.replace(TIME_PREFIX, ''))
    : { timeOfDay: null, zone: '' };
  const hasDay = dayFirst !== null || monthFirst !== null;
  return hasDay && time ? { dayFirst, monthFirst, ...time } : null;
}

function createUnambiguousParts(dayStart, timeText) {
  return createDateParts(dayStart, dayStart, timeText);
}

function splitWallTime(wallTime, zone) {
  const timeOfDay = wallTime % millisecondsInDay;
  const dayStart = wallTime - timeOfDay;
  return { dayFirst: dayStart, monthFirst: dayStart, timeOfDay, zone };
}

function splitSerialDate(text) {
  const seconds = (Number(text.replace(',', '.')) * millisecondsInDay) / millisecondsInSecond;
  const parts = splitWallTime(SPREADSHEET_EPOCH + Math.round(seconds) * millisecondsInSecond, '');
  return /[.,]/.test(text) ? parts : { ...parts, timeOfDay: null };
}

const DATE_FORMATS = [
  [
    YEAR_FIRST,
    ([, year, month, day, time]) => createUnambiguousParts(getDayStart(year, month, day), time),
  ],
  [
    YEAR_LAST,
    ([, first, , second, year, time]) =>
      createDateParts(getDayStart(year, second, first), getDayStart(year, first, second), time),
  ],
  [
    DAY_AND_NAME,
    ([, day, name, year, time]) => createUnambiguousParts(getNamedDayStart(year, name, day), time),
  ],
  [
    NAME_AND_DAY,
    ([, name, day, year, time]) => createUnambiguousParts(getNamedDayStart(year, name, day), time),
  ],
  [COMPACT_DATE, ([, year, month, day]) => createUnambiguousParts(getDayStart(year, month, day))],
  [SERIAL_DATE, ([text]) => splitSerialDate(text)],
  [EPOCH_TIME, ([text]) => splitWallTime(Number(text.padEnd(13, '0')), 'utc')],
];

/**
 * Returns `{ dayFirst, monthFirst, timeOfDay, zone }`, or null if `text` is no date. The first two
 * are `Date.UTC` of the day in each order, or null where that order gives no day. `timeOfDay` is
 * null without a time, and `zone` is whatever follows the time.
 */
export function splitDateCell(text) {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const dateText = text.toLowerCase().replace(WEEKDAY, '');
  for (const [pattern, createParts] of DATE_FORMATS) {
    const match = pattern.exec(dateText);
    if (match) {
      return createParts(match);
    }
  }
  return null;
}

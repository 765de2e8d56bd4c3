import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// An export names the abbreviation of the day that it was made, and lists times of both seasons.
const ABBREVIATIONS_BY_ZONE = {
  'Pacific/Honolulu': ['HST'],
  'America/Anchorage': ['AKST', 'AKDT'],
  'America/Los_Angeles': ['PST', 'PDT'],
  'America/Denver': ['MST', 'MDT'],
  'America/Chicago': ['CST', 'CDT'],
  'America/New_York': ['EST', 'EDT'],
  'America/Halifax': ['AST', 'ADT'],
  'Europe/London': ['GMT', 'BST', 'WET', 'WEST'],
  'Europe/Berlin': ['CET', 'CEST', 'MEZ', 'MESZ'],
  'Europe/Helsinki': ['EET', 'EEST'],
  'Asia/Tokyo': ['JST', 'KST'],
  'Australia/Perth': ['AWST'],
  'Australia/Adelaide': ['ACST', 'ACDT'],
  'Australia/Sydney': ['AEST', 'AEDT'],
  'Pacific/Auckland': ['NZST', 'NZDT'],
};

const OFFSET_PATTERN = /^(?:z|utc|(?:utc|gmt)?\s*([+-])(\d{1,2}):?(\d{2})?)$/i;
const ZONE_NAME_PATTERN = /^(Africa|America|Asia|Atlantic|Australia|Europe|Pacific)\/\S+$/i;

// A converter maps a wall time, which is `Date.UTC` of what a clock shows, to epoch milliseconds.

export function convertDeviceTime(wallTime) {
  const date = new Date(wallTime);
  const timeOfDay = wallTime % millisecondsInDay;
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    0,
    0,
    0,
    timeOfDay,
  ).getTime();
}

function createZoneConverter(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  // Formatting is slow on Hermes, so it runs once per day, except near a clock change.
  const offsetsByDay = new Map();

  function getOffset(instant) {
    const [month, day, year, hour, minute] = format.format(instant).match(/\d+/g).map(Number);
    const minuteStart = instant - (instant % millisecondsInMinute);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart;
  }

  function getDayOffset(dayIndex) {
    if (!offsetsByDay.has(dayIndex)) {
      offsetsByDay.set(dayIndex, getOffset(dayIndex * millisecondsInDay + 12 * millisecondsInHour));
    }
    return offsetsByDay.get(dayIndex);
  }

  return wallTime => {
    const dayIndex = Math.floor(wallTime / millisecondsInDay);
    const earlierOffset = getDayOffset(dayIndex - 2);
    if (earlierOffset === getDayOffset(dayIndex + 2)) {
      return wallTime - earlierOffset;
    }
    return wallTime - getOffset(wallTime - getOffset(wallTime - earlierOffset));
  };
}

function getStandardOffset(convertWallTime) {
  const wallTimes = [Date.UTC(2024, 0, 15), Date.UTC(2024, 6, 15)];
  return Math.min(...wallTimes.map(wallTime => wallTime - convertWallTime(wallTime)));
}

/** Zones that share an abbreviation differ in summer, as Phoenix and Denver do. The device's wins. */
function findAbbreviationConverter(abbreviation) {
  const timeZone = Object.keys(ABBREVIATIONS_BY_ZONE).find(zone =>
    ABBREVIATIONS_BY_ZONE[zone].includes(abbreviation),
  );
  if (!timeZone) {
    return null;
  }
  const convertZoneTime = createZoneConverter(timeZone);
  const isDeviceZone = getStandardOffset(convertZoneTime) === getStandardOffset(convertDeviceTime);
  return isDeviceZone ? convertDeviceTime : convertZoneTime;
}

function findNamedConverter(timeZone) {
  try {
    return createZoneConverter(timeZone);
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

/** Returns the converter for an offset, an abbreviation or an IANA name, or null for other text. */
export function findTimeConverter(text) {
  const offsetMatch = OFFSET_PATTERN.exec(text);
  if (offsetMatch) {
    const [, sign, hours = 0, minutes = 0] = offsetMatch;
    const offset = hours * millisecondsInHour + minutes * millisecondsInMinute;
    return wallTime => (sign === '-' ? wallTime + offset : wallTime - offset);
  }
  return ZONE_NAME_PATTERN.test(text)
    ? findNamedConverter(text)
    : findAbbreviationConverter(text.toUpperCase());
}

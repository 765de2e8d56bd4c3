import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import { NO_VALUE } from './numberFormatter';

function formatDuration(durationMs) {
  if (durationMs === null) {
    return NO_VALUE;
  }
  const totalMinutes = Math.max(Math.round(durationMs / millisecondsInMinute), 0);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const parts = [days && `${days} d`, hours && `${hours} h`, !days && minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** Formats epoch milliseconds in the device's time zone. */
export function createDateFormatter({ locale }) {
  function createFixedFormat(options) {
    const format = new Intl.DateTimeFormat(locale, options);
    return instant => format.format(instant);
  }

  /** The returned function adds the year unless it is the current one. */
  function createRelativeFormat(options) {
    const formatWithoutYear = createFixedFormat(options);
    const formatWithYear = createFixedFormat({ ...options, year: 'numeric' });
    return instant => (isThisYear(instant) ? formatWithoutYear : formatWithYear)(instant);
  }

  const formatClock = createFixedFormat({ hour: 'numeric', minute: '2-digit' });
  // A line never breaks before AM or PM.
  const formatTime = instant => formatClock(instant).replace(/\s/g, '\u00A0');
  const formatDate = createRelativeFormat({ month: 'short', day: 'numeric' });

  /** Leaves out the date when it is that of `referenceInstant`. */
  function formatTimeNear(instant, referenceInstant) {
    const time = formatTime(instant);
    return isSameDay(instant, referenceInstant) ? time : `${formatDate(instant)}, ${time}`;
  }

  return {
    formatTimeNear,
    formatSince: instant => `since ${formatTimeNear(instant, Date.now())}`,
    formatTime,
    formatDate,
    formatDuration,
    formatWeekdayDate: createRelativeFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
    formatMonth: createRelativeFormat({ month: 'long' }),
    formatShortMonth: createFixedFormat({ month: 'short' }),
    formatMonthYear: createFixedFormat({ month: 'short', year: 'numeric' }),
    formatDayMonth: createFixedFormat({ month: 'short', day: 'numeric' }),
    formatDateTime: instant =>
      `${isToday(instant) ? 'Today ' : ''}${formatTimeNear(instant, Date.now())}`,
    formatPeriod: ({ from, to }) => `${formatDate(from)} – ${formatDate(to - 1)}`,
  };
}

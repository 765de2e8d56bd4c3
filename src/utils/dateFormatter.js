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

/** Formats epoch milliseconds in the device's time zone. The current year is left out. */
export function createDateFormatter({ locale }) {
  function createFormatFunction(options) {
    const thisYearFormat = new Intl.DateTimeFormat(locale, options);
    const otherYearFormat = new Intl.DateTimeFormat(locale, { ...options, year: 'numeric' });
    return instant => (isThisYear(instant) ? thisYearFormat : otherYearFormat).format(instant);
  }

  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const formatTime = instant => timeFormat.format(instant);
  const formatDate = createFormatFunction({ month: 'short', day: 'numeric' });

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
    formatWeekdayDate: createFormatFunction({ weekday: 'short', month: 'short', day: 'numeric' }),
    formatMonth: createFormatFunction({ month: 'long' }),
    formatDateTime: instant =>
      `${isToday(instant) ? 'Today ' : ''}${formatTimeNear(instant, Date.now())}`,
    formatPeriod: ({ from, to }) => `${formatDate(from)} – ${formatDate(to - 1)}`,
  };
}

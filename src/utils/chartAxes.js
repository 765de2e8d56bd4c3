import { isSameDay } from 'date-fns/isSameDay';

import { isWholeBucket } from '../domain/buckets';

const STEP_MULTIPLES = [1, 2, 5, 10, 20];
const MAX_SECTION_COUNT = 4;
// A narrower axis would draw noise as a trend.
const MIN_RELATIVE_SPAN = 0.1;
// Keeps a value such as 0.30000000000000004 on the tick 0.3.
const TICK_TOLERANCE = 1e-9;
const MAX_MONTH_NAME_COUNT = 13;
const MAX_MONTH_LABEL_COUNT = 30;
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 10;

export const AXIS_FONT_SIZE = 11;

export function estimateLabelWidth(text) {
  return text.length * CHARACTER_WIDTH;
}

function findBounds(values, shouldIncludeZero) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  if (shouldIncludeZero || (min === 0 && max === 0)) {
    // The library needs a section above zero, even when no value reaches into it.
    return [Math.min(min, 0), max > 0 ? max : -min / MAX_SECTION_COUNT || 1];
  }
  const padding = Math.max(Math.abs(max) * MIN_RELATIVE_SPAN - (max - min), 0) / 2;
  return [min - padding, max + padding];
}

/** Returns round `ticks` that span `values`, their `step`, and the decimals that they need. */
export function createValueAxis(values, { shouldIncludeZero = false } = {}) {
  const [min, max] = findBounds(values, shouldIncludeZero);
  const magnitude = 10 ** Math.floor(Math.log10((max - min) / MAX_SECTION_COUNT));
  const { step, firstIndex, lastIndex } = STEP_MULTIPLES.map(multiple => multiple * magnitude)
    .map(candidateStep => ({
      step: candidateStep,
      firstIndex: Math.floor(min / candidateStep + TICK_TOLERANCE),
      lastIndex: Math.ceil(max / candidateStep - TICK_TOLERANCE),
    }))
    .find(axis => axis.lastIndex - axis.firstIndex <= MAX_SECTION_COUNT);
  const digitCount = Math.max(-Math.floor(Math.log10(step) + TICK_TOLERANCE), 0);
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(digitCount)),
  );
  return { ticks, step, digitCount };
}

function listLabelCandidates(buckets, interval, formatter) {
  const labelAll = formatLabel =>
    buckets.map((bucket, index) => ({ index, text: formatLabel(bucket.from) }));
  if (interval === 'day' || interval === 'week') {
    return labelAll(formatter.formatDayMonth);
  }
  if (interval === 'month' && buckets.length <= MAX_MONTH_LABEL_COUNT) {
    const hasFewMonths = buckets.length <= MAX_MONTH_NAME_COUNT;
    return labelAll(hasFewMonths ? formatter.formatShortMonth : formatter.formatMonthYear);
  }
  return labelAll(instant => String(new Date(instant).getFullYear())).filter(
    ({ index }) => new Date(buckets[index].from).getMonth() === 0,
  );
}

/** Returns the `{ text, centerX }` labels that fit in `plotWidth`, counted back from the latest. */
export function listTimeLabels({ buckets, interval }, plotWidth, formatter) {
  const slotWidth = plotWidth / buckets.length;
  const labels = listLabelCandidates(buckets, interval, formatter).map(({ index, text }) => ({
    text,
    centerX: (index + 0.5) * slotWidth,
  }));
  const labelWidth = Math.max(...labels.map(({ text }) => estimateLabelWidth(text)));
  const candidateSpacing = labels.length > 1 ? labels[1].centerX - labels[0].centerX : plotWidth;
  const stride = Math.ceil((labelWidth + LABEL_GAP) / candidateSpacing);
  return labels
    .filter(({ centerX }) => centerX + labelWidth / 2 <= plotWidth + LABEL_GAP)
    .filter((_, index, fittingLabels) => (fittingLabels.length - 1 - index) % stride === 0);
}

export function describeBucket(bucket, interval, formatter) {
  if (isSameDay(bucket.from, bucket.to - 1)) {
    return formatter.formatDate(bucket.from);
  }
  if (interval === 'week' || !isWholeBucket(bucket, interval)) {
    // Only the last day shows its year, so the text fits on one line and the chart stays in place.
    return `${formatter.formatDayMonth(bucket.from)} – ${formatter.formatDate(bucket.to - 1)}`;
  }
  const lastMonth = formatter.formatMonthYear(bucket.to - 1);
  return interval === 'month'
    ? lastMonth
    : `${formatter.formatShortMonth(bucket.from)} – ${lastMonth}`;
}

/** Returns the sentence that stands for a chart in a screen reader. */
export function describeSeries(title, { buckets, interval }, formatter) {
  const points = buckets.filter(bucket => bucket.value !== null);
  const describePoint = point => `${point.text}, ${describeBucket(point, interval, formatter)}`;
  if (points.length === 1) {
    return `${title}: ${describePoint(points[0])}.`;
  }
  const sortedPoints = [...points].sort((first, second) => first.value - second.value);
  return [
    `${title} by ${interval}.`,
    `First ${describePoint(points[0])}.`,
    `Latest ${describePoint(points.at(-1))}.`,
    `Lowest ${describePoint(sortedPoints[0])}.`,
    `Highest ${describePoint(sortedPoints.at(-1))}.`,
  ].join(' ');
}

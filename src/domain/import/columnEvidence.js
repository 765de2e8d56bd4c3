import { isMissingValue } from './cellValues';
import { splitDateCell } from './dateCells';
import { findUnit, getCellNumber, isNumberType, splitNumberCell } from './numberCells';
import { findDecimalSeparator, isAmbiguousNumber } from '../typedNumber';

const DOTTED_DATE = /^\d{1,2}\.\s?\d{1,2}\./;

/**
 * What the cells of one column say about its format. `formats` holds the decimal separators or date
 * orders that cells prove, and `ambiguousText` is the first cell that reads both ways.
 */
export function createColumnEvidence() {
  return {
    formats: new Set(),
    ambiguousText: null,
    units: new Set(),
    hasCellWithoutUnit: false,
    hasFraction: false,
    hasValueAboveOne: false,
  };
}

function addDateEvidence(evidence, text) {
  const parts = splitDateCell(text);
  if (!parts || parts.dayFirst === parts.monthFirst) {
    return;
  }
  if (parts.dayFirst === null || parts.monthFirst === null) {
    evidence.formats.add(parts.dayFirst === null ? 'monthFirst' : 'dayFirst');
    // A column in both orders is in doubt even if each of its cells is clear.
    evidence.ambiguousText ??= evidence.formats.size > 1 ? text : null;
  } else {
    evidence.ambiguousText ??= text;
  }
}

function addNumberEvidence(evidence, text, type) {
  const parts = splitNumberCell(text);
  const unit = parts?.affix ? findUnit(parts.affix, type) : null;
  if (!parts || (parts.affix && !unit) || Number.isNaN(getCellNumber(parts, '.'))) {
    return;
  }
  const separator = findDecimalSeparator(parts.digits);
  if (separator) {
    evidence.formats.add(separator);
  } else if (parts.exponent === null && isAmbiguousNumber(parts.digits)) {
    evidence.ambiguousText ??= parts.digits;
  }
  if (unit) {
    evidence.units.add(unit);
  } else {
    evidence.hasCellWithoutUnit = true;
  }
  if (type === 'percentage') {
    const value = getCellNumber(parts, separator);
    evidence.hasFraction ||= value > 0 && value < 1;
    evidence.hasValueAboveOne ||= value > 1;
  }
}

export function addCellEvidence(evidence, text, type) {
  if (isMissingValue(text)) {
    return;
  }
  if (type === 'date') {
    addDateEvidence(evidence, text);
  } else if (isNumberType(type)) {
    addNumberEvidence(evidence, text, type);
  } else if (type === 'currency') {
    evidence.units.add(text.toLowerCase());
  }
}

export function findOnlyItem(items) {
  const uniqueItems = new Set(items);
  return uniqueItems.size === 1 ? [...uniqueItems][0] : null;
}

function findSharedFormat(columns) {
  return findOnlyItem(columns.flatMap(column => [...column.evidence.formats]));
}

/** Returns the column's date order, or null if the person has to say. */
export function findDateOrder({ evidence }, columns) {
  if (evidence.formats.size > 0) {
    return findOnlyItem(evidence.formats);
  }
  if (evidence.ambiguousText === null) {
    return 'dayFirst';
  }
  const sharedOrder = findSharedFormat(columns.filter(column => column.type === 'date'));
  // No region writes the month first with dots.
  return sharedOrder ?? (DOTTED_DATE.test(evidence.ambiguousText) ? 'dayFirst' : null);
}

/** Returns the column's decimal separator, or null if the person has to say. */
export function findColumnSeparator({ type, evidence }, columns) {
  if (evidence.ambiguousText === null) {
    return '.';
  }
  const [ownSeparator] = evidence.ambiguousText.match(/[.,]/);
  if (type === 'percentage' || type === 'coordinate') {
    return ownSeparator;
  }
  if (evidence.formats.size > 0) {
    return findOnlyItem(evidence.formats);
  }
  // The other columns decide only in favor of the likely reading: an odometer in the thousands,
  // and energy or money with decimals.
  const sharedSeparator = findSharedFormat(columns.filter(column => isNumberType(column.type)));
  const isLikely = (sharedSeparator === ownSeparator) === (type !== 'distance');
  return isLikely ? sharedSeparator : null;
}

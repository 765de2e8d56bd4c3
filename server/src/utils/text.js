/** The longest name or address that the app stores. */
export const MAX_LABEL_LENGTH = 200;

/** Returns one line of storable text, or null when `value` holds none. */
export function cleanLabel(value) {
  if (typeof value !== 'string') {
    return null;
  }
  const line = value.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line.slice(0, MAX_LABEL_LENGTH).toWellFormed() || null;
}

export function joinLabels(values, separator) {
  return cleanLabel(values.map(cleanLabel).filter(Boolean).join(separator));
}

/** Returns null, never NaN or Infinity, when an operand is null or `denominator` is not positive. */
export function divideOrNull(numerator, denominator) {
  return Number.isFinite(numerator) && denominator > 0 ? numerator / denominator : null;
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items, in the order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

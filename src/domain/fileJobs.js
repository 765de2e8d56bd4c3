export const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * The progress of an import or restore once its rows are staged. The remainder is the atomic batch,
 * which can neither report progress nor be canceled.
 */
export const STAGING_FRACTION = 0.8;

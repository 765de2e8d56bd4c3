import { RATE_LIMITS } from '../src/config/limits.js';

/** Tests and benchmarks send all their requests from one address. */
export const GENEROUS_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1_000_000 }]),
);

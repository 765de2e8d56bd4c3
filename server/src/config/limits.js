const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Each limit allows `points` requests per `duration` seconds. */
export const RATE_LIMITS = {
  codesPerClient: { points: 30, duration: HOUR_SECONDS },
  codesPerEmailHourly: { points: 5, duration: HOUR_SECONDS },
  codesPerEmailDaily: { points: 15, duration: DAY_SECONDS },
  tokensPerClient: { points: 60, duration: HOUR_SECONDS },
  supportPerClient: { points: 5, duration: HOUR_SECONDS },
  syncPerAccount: { points: 3000, duration: MINUTE_SECONDS },
  lookupsPerClient: { points: 300, duration: MINUTE_SECONDS },
  routesPerClient: { points: 30, duration: MINUTE_SECONDS },
};

export const DEFAULT_BODY_LIMIT = '64kb';
// 500 rows of 2,600 text characters, each a six-byte JSON escape, come to about 8 MB.
export const SYNC_BODY_LIMIT = '10mb';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

// openapi.yaml states each of these to clients.
export const MAX_NEARBY_STATIONS = 200;
export const MAX_ROUTE_STATIONS = 1000;
export const MAX_SEARCH_RESULTS = 8;
export const ROUTE_CORRIDOR_KM = 5;

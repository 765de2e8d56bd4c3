import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../utils/ApiError.js';
import { computeHash } from '../utils/computeHash.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

// An IPv6 subscriber holds a whole /64, so that prefix identifies the client.
function getClientKey(request) {
  if (!ipaddr.isValid(request.ip)) {
    throw new ApiError(400, 'invalid_request', 'The client address is not an IP address.');
  }
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : address.toString();
}

/**
 * Returns `limitRate(limitName, getKey)`, which makes a middleware that counts requests against
 * `rateLimits[limitName]`. `getKey(request)` defaults to the client's IP address. The counters are
 * in PostgreSQL, so all server processes share them.
 */
export function createRateLimiter(pool, rateLimits) {
  return function limitRate(limitName, getKey = getClientKey) {
    const { points, duration } = rateLimits[limitName];
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limitName,
      points,
      duration,
    });

    return async function enforceRateLimit(request, response, next) {
      try {
        await limiter.consume(computeHash(getKey(request)).toString('base64url'));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const retrySeconds = Math.ceil(rejection.msBeforeNext / 1000);
        response.set('Retry-After', String(retrySeconds));
        throw new ApiError(
          429,
          'rate_limited',
          `Rate limit ${limitName} exceeded. Retry in ${retrySeconds} seconds.`,
        );
      }
      next();
    };
  };
}

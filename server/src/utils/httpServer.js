import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { promisify } from 'node:util';

// Above the 60-second idle timeout of common load balancers, which otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Listens on `host` and `port`. `close` resolves once the requests in flight are answered. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening');

  async function close() {
    // server.close() leaves a keep-alive connection open if it is busy at that moment.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    try {
      await promisify(server.close).call(server);
    } finally {
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    }
  }

  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`, close };
}

import pino from 'pino';

// Messages from PostgreSQL and SMTP servers quote the values they refuse, so none is logged.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Allow lists that keep URLs, headers, bodies and client addresses out of the log. */
export const LOG_SERIALIZERS = {
  err: serializeError,
  req: request => ({ id: request.id, method: request.method }),
  res: response => ({ statusCode: response.statusCode }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}

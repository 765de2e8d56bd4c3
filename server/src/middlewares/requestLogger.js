import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../config/logger.js';

function assignRequestId(_request, response) {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    genReqId: assignRequestId,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    // The route template stands in for the URL, which can hold a position or a VIN.
    customProps: (request, response) => ({
      route: request.openapi?.openApiRoute,
      errorCode: response.locals.errorCode,
    }),
  });
}

import { isDatabaseUnavailableError } from '../config/database.js';
import { ApiError } from '../utils/ApiError.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', `The request body exceeds ${error.limit} bytes.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_json', 'The request body is not a valid JSON object.');
  }
  // Express, its body parser and the OpenAPI validator set `status` on the client's errors.
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    return new ApiError(error.status, code, error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable.');
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request.');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message } = toApiError(error);
  response.locals.errorCode = code;
  if (status >= 500) {
    // pino-http logs this property with the request.
    response.err = error;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (status === 405) {
    response.set(error.headers);
  }
  response.status(status).json({ code, message });
}

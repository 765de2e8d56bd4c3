import OpenApiValidator from 'express-openapi-validator';
import { readOpenApiDocument } from '../config/openapi.js';
import { ApiError } from '../utils/ApiError.js';

// The validator coerces "Infinity" and "1e999" to a number, and then skips its range check.
function rejectInfiniteParameters(request, _response, next) {
  for (const [name, value] of Object.entries(request.query)) {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new ApiError(400, 'invalid_request', `request/query/${name} must be a finite number`);
    }
  }
  next();
}

export function createOpenApiValidator({ shouldValidateResponses }) {
  const validators = OpenApiValidator.middleware({
    apiSpec: readOpenApiDocument(),
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    // The authentication middleware checks bearer tokens.
    validateSecurity: false,
    validateResponses: shouldValidateResponses,
  });
  return [...validators, rejectInfiniteParameters];
}

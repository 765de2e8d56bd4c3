import OpenApiValidator from 'express-openapi-validator';
import { readOpenApiDocument } from '../config/openapi.js';

export function createOpenApiValidator({ shouldValidateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: readOpenApiDocument(),
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    // The authentication middleware checks bearer tokens.
    validateSecurity: false,
    validateResponses: shouldValidateResponses,
  });
}

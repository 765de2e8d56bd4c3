/** An error that reaches the client as `{code, message}` with the HTTP status `status`. */
export class ApiError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or revoked.');
}

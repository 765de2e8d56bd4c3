/** An expected failure. `code` selects the text that the person sees; `message` is for developers. */
export default class AppError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

import cors from 'cors';
import express from 'express';

// The browser preview runs on another loopback port. Other sites must not read the inbox.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Wraps the production app with CORS for the browser preview and `GET /dev/mail?to=EMAIL`. */
export function createDevApp(app, inbox) {
  function listMail(request, response) {
    if (typeof request.query.to !== 'string') {
      response.status(400).json({ code: 'invalid_request', message: 'to must be one address.' });
      return;
    }
    const messages = inbox.listMessages(request.query.to);
    response.json(messages.map(({ to, subject, text }) => ({ to, subject, text })));
  }

  return express()
    .use(
      cors({
        origin: LOOPBACK_ORIGIN_PATTERN,
        exposedHeaders: ['Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    )
    .get('/dev/mail', listMail)
    .use(app);
}

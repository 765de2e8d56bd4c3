import express from 'express';

/** Wraps the production app with `GET /dev/mail?to=EMAIL`. */
export function createDevApp(app, inbox) {
  function listMail(request, response) {
    if (typeof request.query.to !== 'string') {
      response.status(400).json({ code: 'invalid_request', message: 'to must be one address.' });
      return;
    }
    const messages = inbox.listMessages(request.query.to);
    response.json(messages.map(({ to, subject, text }) => ({ to, subject, text })));
  }

  return express().get('/dev/mail', listMail).use(app);
}

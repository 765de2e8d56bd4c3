import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createMailer } from '../../src/services/mailService.js';
import { assertError } from '../helpers/assertError.js';
import { findFreePort } from '../helpers/processes.js';
import { useTestServer } from '../helpers/testServer.js';

const EMAIL = 'driver@example.com';

describe('POST /support', () => {
  const server = useTestServer();

  async function sendSupportMessage(message) {
    await server.api.post('/support').send({ email: EMAIL, message }).expect(204);
    return server.inbox.listMessages('support@example.com')[0];
  }

  it('mails the message to support, with the sender as the reply address', async () => {
    assert.deepEqual(await sendSupportMessage('Où est ma borne ? 🔌\n'), {
      to: 'support@example.com',
      replyTo: EMAIL,
      subject: 'Wattmile support request from driver@example.com',
      text: 'Où est ma borne ? 🔌\n',
    });
  });

  it('keeps headers, HTML and SMTP commands in the message as text', async () => {
    const message = 'Bcc: other@example.com\n\n<b>Hi</b>\n.\nQUIT\n';

    assert.equal((await sendSupportMessage(message)).text, message);
  });
});

describe('with the SMTP server down', async () => {
  const mailer = createMailer({
    smtpUrl: `smtp://127.0.0.1:${await findFreePort()}`,
    mailFrom: 'no-reply@example.com',
    supportEmail: 'support@example.com',
  });
  const server = useTestServer({ mailer });

  for (const path of ['/auth/codes', '/support']) {
    it(`answers 503 on ${path}`, async () => {
      const request = server.api.post(path).send({ email: EMAIL, message: 'Help' });

      await assertError(request, 503, 'mail_unavailable');
    });
  }
});

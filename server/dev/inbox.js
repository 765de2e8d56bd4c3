import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_HOST = '127.0.0.1';

/**
 * Starts an SMTP server on an ephemeral loopback port that keeps its mail in memory.
 * `mailSettings` is the argument for `createMailer`.
 */
export async function startInbox({ onMail } = {}) {
  const messages = [];

  async function storeMessage(stream, recipients) {
    const { subject, text, replyTo } = await PostalMime.parse(await buffer(stream));
    for (const { address } of recipients) {
      const message = { to: address, subject, text, replyTo: replyTo?.[0].address };
      messages.unshift(message);
      onMail?.(message);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream, session.envelope.rcptTo).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    mailSettings: {
      smtpUrl: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
      mailFrom: 'Wattmile <no-reply@example.com>',
      supportEmail: 'support@example.com',
    },
    /** Returns the messages sent to `email`, newest first. */
    listMessages: email => messages.filter(({ to }) => to.toLowerCase() === email.toLowerCase()),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

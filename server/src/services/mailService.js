import { createTransport } from 'nodemailer';
import { ApiError } from '../utils/ApiError.js';

// nodemailer's defaults are minutes; the app stops waiting after 15 seconds.
const SMTP_TIMEOUTS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 5_000,
  socketTimeout: 10_000,
};

export function createMailer({ smtpUrl, mailFrom, supportEmail }) {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }, { from: mailFrom });

  async function sendMail(message) {
    try {
      await transport.sendMail(message);
    } catch (cause) {
      throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the message.', {
        cause,
      });
    }
  }

  function sendSignInCode({ email, code, lifetimeMinutes }) {
    return sendMail({
      to: { address: email },
      subject: `${code} is your Wattmile code`,
      text: [
        `Your Wattmile sign-in code is ${code}.`,
        `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
        "If you didn't ask for a code, you can ignore this email.",
      ].join('\n\n'),
    });
  }

  function sendSupportMessage({ email, message }) {
    return sendMail({
      to: supportEmail,
      replyTo: { address: email },
      subject: `Wattmile support request from ${email}`,
      text: message,
    });
  }

  return { sendSignInCode, sendSupportMessage };
}

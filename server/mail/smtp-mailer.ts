import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** A user waits at the form meanwhile, and nodemailer's defaults run to minutes. */
const SMTP_TIMEOUT_MS = 15_000;

export const createSmtpMailer = (url: string, fromAddress: string): Mailer => {
  const transport = createTransport({
    url,
    // Without it, the password and the code travel in clear text to a relay that offers no TLS.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async (mail) => {
      await transport.sendMail({ ...mail, from: { name: 'Third Pass', address: fromAddress } });
    },
  };
};

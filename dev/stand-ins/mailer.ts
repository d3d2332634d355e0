import type { Mail } from '../../server/mail/mailer';

/** Keeps each mail in `sent`, newest first, in place of sending it. */
export const createMailerStandIn = (onMail?: (mail: Mail) => void) => {
  const sent: Mail[] = [];
  return {
    sent,
    sendMail: async (mail: Mail) => {
      sent.unshift(mail);
      onMail?.(mail);
    },
  };
};

export const readMailedCode = (text: string) => text.match(/\d+/)?.[0] ?? '';

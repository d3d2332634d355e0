import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { createSmtpMailer } from './smtp-mailer';

const MAIL = { to: 'shaver@example.com', subject: 'Your code', text: 'Your code is 12345678' };

let smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
});
afterEach(() => smtp.close());

test('a relay on localhost gets the mail without TLS', async () => {
  await createSmtpMailer(smtp.url, 'codes@example.com').sendMail(MAIL);
  expect(smtp.messages).toMatchObject([{ recipient: MAIL.to, body: MAIL.text }]);
});

test('any other relay gets nothing unless it offers TLS', async () => {
  // The same loopback server, under a name that the mailer does not take for local.
  const url = smtp.url.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  await expect(createSmtpMailer(url, 'codes@example.com').sendMail(MAIL)).rejects.toMatchObject({
    code: 'ETLS',
  });
  expect(smtp.messages).toEqual([]);
});

import { exitWithError } from './exit-with-error';
import { createSmtpMailer } from './mail/smtp-mailer';
import { productionSettingsSchema, readSettings } from './settings';
import { createServer } from './server';

const startServer = async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer({ settings, mailer, clock: Date });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.close().catch(exitWithError));
  }
  await server.listen({ host: settings.HOST, port: settings.PORT });
};

startServer().catch(exitWithError);

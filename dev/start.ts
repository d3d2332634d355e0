import { spawn } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';
import { describeError } from '../server/exit-with-error';
import type { Mail } from '../server/mail/mailer';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './server/databases';
import { startDevApi } from './server/start-dev-api';

const appPort = Number(process.env.APP_PORT ?? 8081);
const apiPort = Number(process.env.API_PORT ?? 8787);
const serverUrl = `http://localhost:${apiPort}`;

const printMail = ({ to, subject, text }: Mail) =>
  console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);

const startApi = async () => {
  await createDevDatabaseIfMissing();
  await startDevApi({ databaseUrl: DEV_DATABASE_URL, apiPort, appPort, onMail: printMail });
  console.log(`API: ${serverUrl}`);
};

const startApp = () => {
  console.log(`Third Pass: http://localhost:${appPort}`);
  const expo = spawn('expo', ['start', 'dev', '--port', String(appPort)], {
    stdio: 'inherit',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
  expo.on('exit', (code) => process.exit(code));
  process.on('SIGTERM', () => expo.kill());
};

startApi()
  .catch((error) => console.warn(`The app runs without sync and the feed: ${describeError(error)}`))
  .then(startApp);

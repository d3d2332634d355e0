import { spawn } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';

const appPort = process.env.APP_PORT ?? '8081';

console.log(`Third Pass: http://localhost:${appPort}`);
spawn('expo', ['start', 'dev', '--port', appPort], { stdio: 'inherit', env: EXPO_ENVIRONMENT }).on(
  'exit',
  (code) => process.exit(code),
);

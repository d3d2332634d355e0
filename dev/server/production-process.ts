import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { readMailedCode } from '../stand-ins/mailer';
import { startSmtpServer } from '../stand-ins/smtp-server';
import { createThrowawayDatabase } from './databases';
import { DEV_ENVIRONMENT } from './dev-settings';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Runs the production entry as a process of its own, on a throwaway database and a local SMTP server. */
export const startProductionProcess = async (settings: Record<string, string> = {}) => {
  const database = await createThrowawayDatabase();
  const smtp = await startSmtpServer();
  const child = spawn(process.execPath, ['--import', 'tsx', 'index.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...DEV_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'codes@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...settings,
    },
  });
  const exit = once(child, 'exit').then(async ([exitCode]) => {
    smtp.close();
    await database.drop();
    return exitCode as number | null;
  });

  const firstOutput = await Promise.race([once(child.stdout, 'data'), exit]);
  const url = String(firstOutput).match(/http:[^"]+/)?.[0];
  if (!url) throw new Error(`The server did not start: ${firstOutput}`);
  child.stdout.resume();

  return {
    url,
    processId: child.pid,
    databaseUrl: database.url,
    messages: smtp.messages,
    readCode: (email: string) =>
      readMailedCode(smtp.messages.find(({ recipient }) => recipient === email)?.body ?? ''),
    /** Sends SIGTERM and resolves to the exit code. */
    stop: () => {
      child.kill();
      return exit;
    },
  };
};

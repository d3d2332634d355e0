import { randomBytes } from 'node:crypto';
import { apiSettingsSchema, readSettings } from '../../server/settings';

/** The required settings, apart from the database's and the mail relay's. */
export const DEV_ENVIRONMENT = {
  CODE_SECRET: randomBytes(32).toString('hex'),
  TRUSTED_PROXIES: '127.0.0.1,::1',
  OPERATOR_NAME: 'the operator of this development server',
  CONTACT_EMAIL: 'contact@example.com',
  LOG_LEVEL: 'error',
};

export const createDevSettings = (overrides: Record<string, string>) =>
  readSettings(apiSettingsSchema, {
    ...DEV_ENVIRONMENT,
    // Every sign-in of a developer or a test run comes from the same address.
    CODES_PER_CLIENT_PER_HOUR: '1000',
    ...overrides,
  });

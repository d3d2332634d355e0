import type { Config } from 'drizzle-kit';

export default {
  dialect: 'postgresql',
  schema: './database/schema.ts',
  out: './database/migrations',
} satisfies Config;

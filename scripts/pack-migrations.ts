import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

// A phone bundle cannot read .sql files, so the app imports their statements as JSON.
const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);

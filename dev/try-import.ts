import { AREAS, CATEGORIES, passesSchema } from '@third-pass/protocol';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Core } from '../src/db/core';
import { exportCsv, importCsv, previewImport } from '../src/db/csv';
import { DATE_ORDERS } from '../src/domain/csv/dates';
import { FIELD_DEFINITIONS, FILE_KINDS, type FileKind } from '../src/domain/csv/fields';
import { isUnanswered, suggestOptions, type Choice } from '../src/domain/csv/import-options';
import { needsInput } from '../src/domain/csv/import-plan';
import { assignColumn } from '../src/domain/csv/match-columns';
import { ignoreProgress } from '../src/domain/csv/progress';
import { readTable, type Table } from '../src/domain/csv/read-table';
import { openDevCore } from './open-dev-core';
import { openBetterSqliteDriver } from './stand-ins/better-sqlite-driver';

const USAGE = `Usage: npm run -s try-import -- [OPTION]... FILE...
The options stand for the user's choices in the preview, and apply to every file:
  --kind ${FILE_KINDS.join('|')}
  --column NUMBER=FIELD   repeatable; the first column is 1, and an empty FIELD ignores the column
  --dateOrder ${DATE_ORDERS.join('|')}
  --ratingScale NUMBER
  --category CATEGORY
  --area ${AREAS.join('|')}
  --passes NUMBER`;

const flagsSchema = z
  .object({
    kind: z.enum(FILE_KINDS),
    column: z.array(z.string()),
    dateOrder: z.enum(DATE_ORDERS),
    ratingScale: z.coerce.number().positive(),
    category: z.enum(CATEGORIES),
    area: z.enum(AREAS),
    passes: z.coerce.number().pipe(passesSchema),
  })
  .partial();

type Flags = z.infer<typeof flagsSchema>;

const parseCommandLine = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(flagsSchema.shape).map((name) => [
        name,
        { type: 'string', multiple: name === 'column' } as const,
      ]),
    ),
  });
  const flags = flagsSchema.safeParse(values);
  if (!flags.success) throw new Error(z.prettifyError(flags.error));
  if (positionals.length === 0) throw new Error(USAGE);
  return { flags: flags.data, filePaths: positionals };
};

const buildOptions = (table: Table, { kind, column = [], ...answers }: Flags) => {
  const options = { ...suggestOptions(table, kind), ...answers };
  for (const assignment of column) {
    const [columnNumber, fieldName] = assignment.split('=');
    const field = FIELD_DEFINITIONS[options.kind].find(
      (definition) => definition.field === fieldName,
    )?.field;
    if (fieldName && !field)
      throw new Error(`--column ${assignment}: a ${options.kind} has no field "${fieldName}"`);
    options.columnFields = assignColumn(
      options.columnFields,
      Number(columnNumber) - 1,
      field ?? null,
    );
  }
  return options;
};

const reportFailure = (message: string) => {
  console.error(message);
  process.exitCode = 1;
};

const formatQuestion = ({ question, option, answers }: Choice) =>
  `${question} Answer with --${option} ${answers.map(({ value }) => value).join('|')}`;

/** Returns the kind of the file, or null if it awaits an answer. */
const importFile = async (core: Core, filePath: string, flags: Flags) => {
  // npm runs scripts in the project's root, and INIT_CWD is where the user ran npm.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const { size } = await stat(absolutePath);
  const table = await readTable({ size, readBytes: () => readFile(absolutePath) }, ignoreProgress);
  const request = { table, options: buildOptions(table, flags), onProgress: ignoreProgress };

  const preview = await core.runQuery(previewImport, request);
  const problems = [
    ...(preview.columnProblem
      ? [`${preview.columnProblem} Answer with --column NUMBER=FIELD`]
      : []),
    ...preview.choices.filter(isUnanswered).map(formatQuestion),
    ...preview.refusedRows.map(({ rowNumber, text }) => `row ${rowNumber} refused: ${text}`),
  ];
  for (const problem of problems) reportFailure(`${filePath}: ${problem}`);
  if (needsInput(preview)) return null;

  for (const remark of preview.remarks) console.error(`${filePath}: note: ${remark}`);
  await core.runAction(importCsv, request);
  return request.options.kind;
};

const tryImport = async () => {
  const { flags, filePaths } = parseCommandLine();
  const core = await openDevCore(openBetterSqliteDriver());
  let lastKind: FileKind | null = null;
  for (const filePath of filePaths) {
    lastKind = await importFile(core, filePath, flags).catch((error: Error) => {
      reportFailure(`${filePath}: ${error.message}`);
      return null;
    });
  }
  if (lastKind) process.stdout.write((await core.runQuery(exportCsv, lastKind)).text);
  await core.close();
};

tryImport().catch((error: Error) => reportFailure(error.message));

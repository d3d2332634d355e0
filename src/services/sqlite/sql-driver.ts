export type SqlValue = string | number | null;

/** One SQLite connection. */
export type SqlDriver = {
  /** Runs statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each result row as an array of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

/** Runs one SQL statement and resolves to its rows, each an array of column values. */
export type SqlExecutor = (sql: string, parameters: unknown[]) => Promise<unknown[][]>;

import BetterSqlite from 'better-sqlite3';

/** An in-memory SQLite database, optionally loaded from the bytes of a file. */
export function createNodeSqlite(fileBytes = undefined) {
  const connection = new BetterSqlite(fileBytes ?? ':memory:');
  // expo-sqlite starts with foreign keys off, and better-sqlite3 with them on.
  connection.pragma('foreign_keys = OFF');

  const sqlite = {
    connection,
    /** Return true to make a statement fail without running it. */
    shouldFail: (_sql) => false,

    async execute(sql, parameters) {
      if (sqlite.shouldFail(sql)) throw new Error('SQLITE_IOERR: injected failure');
      try {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.raw().all(parameters);
        statement.run(parameters);
        return [];
      } catch (error) {
        // The native module's error class belongs to the first test file that loaded it.
        throw new Error(error.message);
      }
    },

    readRows: (table) => connection.prepare(`SELECT * FROM ${table} ORDER BY 1, 2`).all(),

    readAllTables() {
      const names = connection
        .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
        .pluck()
        .all();
      return Object.fromEntries(names.map((name) => [name, sqlite.readRows(name)]));
    },
  };
  return sqlite;
}

// Stands in for expo-sqlite's native module with a real SQLite. The package's own JavaScript runs on top.
import Database from 'better-sqlite3';

const files = new Map();
let failure = null;

export const sqlite = {
  /** The connection behind a database file, for looking at its rows. It outlives a restart of the app. */
  file(name) {
    if (!files.has(name)) sqlite.install(name, ':memory:');
    return files.get(name);
  },
  /** Puts a serialised database in a file's place. */
  install(name, bytes) {
    const db = new Database(bytes);
    db.pragma('foreign_keys = OFF');
    files.set(name, db);
  },
  /** Makes every statement that matches fail as on a full disk, until called with null. */
  failOn(pattern) {
    failure = pattern;
  },
  reset() {
    files.forEach((db) => db.close());
    files.clear();
    failure = null;
  },
};

/** The addon's errors come from outside Jest's sandbox, where `instanceof Error` is false. */
function execute(sql, action) {
  if (failure?.test(sql)) throw new Error('Error code 13: database or disk is full');
  try {
    return action();
  } catch (error) {
    throw new Error(error.message);
  }
}

class NativeDatabase {
  constructor(path) {
    this.db = sqlite.file(path.split('/').pop());
  }
  async initAsync() {}
  async closeAsync() {}
  async isInTransactionAsync() {
    return this.db.inTransaction;
  }
  async execAsync(sql) {
    execute(sql, () => this.db.exec(sql));
  }
  async prepareAsync(statement, sql) {
    statement.prepared = execute(sql, () => this.db.prepare(sql));
  }
}

class NativeStatement {
  rows = [];
  async runAsync({ db }, values) {
    const { prepared } = this;
    execute(prepared.source, () => {
      if (prepared.reader) this.rows = prepared.raw().all(...Object.values(values));
      else prepared.run(...Object.values(values));
    });
    const totals = db.prepare('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId').get();
    return { ...totals, firstRowValues: this.rows.shift() ?? [] };
  }
  async stepAsync() {
    return this.rows.shift() ?? null;
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }
  async finalizeAsync() {}
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/mock/document/SQLite',
  deleteDatabaseAsync: async (path) => void files.delete(path.split('/').pop()),
  ensureDatabasePathExistsAsync: async () => {},
};

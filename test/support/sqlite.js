// Real SQLite (sql.js) behind the calls of expo-sqlite that the app uses.
import initSqlJs from 'sql.js';

const loading = initSqlJs();

/** `bytes` is a database file to start from. */
export async function openSqlite(bytes) {
  const { Database } = await loading;
  const file = new Database(bytes);

  function query(statement, params = []) {
    connection.beforeStatement(statement);
    const prepared = file.prepare(statement, params);
    try {
      const rows = [];
      while (prepared.step()) rows.push(prepared.getAsObject());
      return rows;
    } finally {
      prepared.free();
    }
  }

  const connection = {
    async execAsync(statements) {
      connection.beforeStatement(statements);
      file.exec(statements);
    },
    async runAsync(statement, params) {
      query(statement, params);
      return { changes: file.getRowsModified() };
    },
    getAllAsync: async (statement, params) => query(statement, params),
    getFirstAsync: async (statement, params) => query(statement, params)[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        file.exec('ROLLBACK');
        throw error;
      }
    },

    /** Tests replace this to count statements, or to make one fail. */
    beforeStatement() {},
    query,
    export: () => file.export(),
    close: () => file.close(),
  };
  return connection;
}

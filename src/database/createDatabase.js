// One connection and one transaction at a time: in expo-sqlite, overlapping ones undo each other.
import { createQueue } from '../domain/queue';
import { migrate } from './migrations';

/** `openConnection(name)` is expo-sqlite's `openDatabaseAsync`. */
export function createDatabase(openConnection) {
  const enqueue = createQueue();
  let connection = null;

  async function connect() {
    const sql = await openConnection('chimeday.db');
    await sql.execAsync('PRAGMA foreign_keys = ON');
    await migrate(sql);
    return sql;
  }

  return {
    /** Runs `work(sql)`. A database that failed to open is tried again by the next call. */
    transaction: (work) =>
      enqueue(async () => {
        connection ??= await connect();
        let result;
        await connection.withTransactionAsync(async () => {
          result = await work(connection);
        });
        return result;
      }),
  };
}

// Reads and writes any number of rows in one statement, as JSON, since each native call costs.

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

// Parses each row once, instead of once for each of its columns.
export const PARSED_ROWS =
  'parsed AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';

export function table(name, columns) {
  const asObject = columns.map((column) => `'${column}', ${column}`).join(', ');
  const fromArray = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const overwrite = columns.map((column) => `${column} = excluded.${column}`).join(', ');

  return {
    async read(sql, where = 'true', params = []) {
      const { rows } = await sql.getFirstAsync(
        `SELECT json_group_array(json_object(${asObject})) AS rows FROM ${name} WHERE ${where}`,
        params,
      );
      return JSON.parse(rows);
    },

    async write(sql, rows) {
      if (rows.length === 0) return;
      // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
      await sql.runAsync(
        `WITH ${PARSED_ROWS}
       INSERT INTO ${name} (${columns}) SELECT ${fromArray} FROM parsed WHERE true
         ON CONFLICT DO UPDATE SET ${overwrite}`,
        [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
      );
    },

    async remove(sql, column, values) {
      await sql.runAsync(`DELETE FROM ${name} WHERE ${column} ${IN_LIST}`, [
        JSON.stringify(values),
      ]);
    },
  };
}

/** A table of one row, which reads as `defaults` until it is first written. */
export function singleRow(name, defaults) {
  const rows = table(name, ['id', ...Object.keys(defaults)]);

  async function read(sql) {
    const [{ id, ...values } = defaults] = await rows.read(sql);
    return values;
  }

  return {
    read,
    update: async (sql, changes) => rows.write(sql, [{ ...(await read(sql)), ...changes, id: 1 }]),
  };
}

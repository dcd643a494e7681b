// Dates that the owner unticked or deleted, which auto-import must not bring back.
import { table } from './table';

const exclusionRows = table('importExclusions', ['type', 'name', 'phone', 'month', 'day']);

export const readExclusions = (sql) => exclusionRows.read(sql);

export const addExclusions = exclusionRows.write;

export async function replaceExclusions(sql, exclusions) {
  await sql.runAsync('DELETE FROM importExclusions');
  await addExclusions(sql, exclusions);
}

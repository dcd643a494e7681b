import { DEFAULT_SETTINGS } from '../domain/settingsSchema';
import { singleRow } from './table';

const settingsRow = singleRow('settings', DEFAULT_SETTINGS);

export async function readSettings(sql) {
  const row = await settingsRow.read(sql);
  return {
    ...row,
    autoImport: Boolean(row.autoImport),
    onboarded: Boolean(row.onboarded),
    importReminders: row.importReminders && JSON.parse(row.importReminders),
  };
}

export const updateSettings = settingsRow.update;

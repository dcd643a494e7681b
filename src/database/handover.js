// What the scheduler was last given. It is marked unknown while a handover is under way.
import { IN_LIST, PARSED_ROWS, singleRow } from './table';

const handoverRow = singleRow('handover', { presentation: null });

export const readHandedPresentation = async (sql) => (await handoverRow.read(sql)).presentation;

export async function beginHandover(sql, alertIds) {
  await sql.runAsync(`UPDATE alerts SET edition = NULL WHERE id ${IN_LIST}`, [
    JSON.stringify(alertIds),
  ]);
  await handoverRow.update(sql, { presentation: null });
}

export async function finishHandover(sql, handed, presentation) {
  await sql.runAsync(
    `WITH ${PARSED_ROWS}
     UPDATE alerts SET edition = value ->> 1, osNotificationId = value ->> 2
     FROM parsed WHERE alerts.id = value ->> 0`,
    [
      JSON.stringify(
        handed.map(({ id, edition, osNotificationId }) => [id, edition, osNotificationId]),
      ),
    ],
  );
  await handoverRow.update(sql, { presentation });
}

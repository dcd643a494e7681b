import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { readAlertHistory } from '../../../database/alerts';
import { bySoonest } from '../../../domain/alerts/mirror';
import { historyStart } from '../../../domain/alerts/outcomes';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { alertsSlice } from '../alertsSlice';
import { selectEventsById, withEvents } from '../eventsOfAlerts';

/** The last 30 days of alerts, newest first. Null until they are read. */
export function useAlertHistory() {
  const { database, clock } = useServices();
  const attempt = useAttempt();
  const lastSync = useSelector(alertsSlice.selectSlice);
  const eventsById = useSelector(selectEventsById);
  const [rows, setRows] = useState(null);

  useEffect(() => {
    attempt(
      database.transaction((sql) => readAlertHistory(sql, historyStart(clock.now()))).then(setRows),
    );
  }, [attempt, clock, database, lastSync]);

  return useMemo(
    () => rows && withEvents(rows, eventsById).sort(bySoonest).reverse(),
    [eventsById, rows],
  );
}

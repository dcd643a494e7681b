// Alerts joined with their events, for the screens.
import { createSelector } from '@reduxjs/toolkit';
import { bySoonest } from '../../domain/alerts/mirror';
import { latestByReminder } from '../../domain/alerts/missed';
import { selectMissed, selectNextAlerts } from './alertsSlice';

// The events feature imports this one, so its state is read here by name.
export const selectEventsById = (state) => state.events;

/** Leaves out the rows of an event that was deleted since the last sync. */
export const withEvents = (rows, eventsById) =>
  rows.map((row) => ({ ...row, event: eventsById[row.eventId] })).filter((row) => row.event);

export const selectNextWithEvents = createSelector(
  [selectNextAlerts, selectEventsById],
  withEvents,
);

/** Each reminder's latest missed alert, the most recent first. */
export const selectLatestMissed = createSelector(
  [selectMissed, selectEventsById],
  (rows, eventsById) => {
    const latest = latestByReminder(rows);
    return withEvents([...latest.values()], eventsById)
      .sort(bySoonest)
      .reverse();
  },
);

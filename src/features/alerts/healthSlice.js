// The phone's settings that can stop an alert.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { findProblems, relevantProblems } from '../../domain/health';
import { hasAlarm } from '../../domain/reminders';
import { selectSyncFailed, syncAlerts } from './alertsSlice';
import { selectEventsById } from './eventsOfAlerts';

export const healthSlice = createSlice({
  name: 'health',
  initialState: { checks: {}, maker: '', hasSystemAlarms: true },
  reducers: { healthRead: (_, { payload }) => payload },
});

export const { healthRead } = healthSlice.actions;
export const selectHealth = healthSlice.selectSlice;

/** A failed sync counts as one more failed check, so that it shows wherever those do. */
export const selectChecks = createSelector([selectHealth, selectSyncFailed], (health, failed) => ({
  ...health.checks,
  ...(failed && { sync: false }),
}));

export const selectProblems = createSelector([selectChecks], findProblems);

const selectUsesAlarms = createSelector([selectEventsById], (byId) =>
  Object.values(byId).some(hasAlarm),
);

export const selectRelevantProblems = createSelector(
  [selectProblems, selectUsesAlarms],
  relevantProblems,
);

const readHealth =
  () =>
  async (dispatch, _, { phoneSettings }) => {
    dispatch(healthRead(await phoneSettings.read()));
  };

export const fixProblem =
  (check) =>
  async (dispatch, _, { phoneSettings }) => {
    if (check === 'sync') {
      await dispatch(syncAlerts());
      return;
    }
    await phoneSettings.fix(check);
    await dispatch(readHealth());
  };

export const askForNotifications =
  () =>
  async (dispatch, _, { phoneSettings }) => {
    await phoneSettings.askForNotifications();
    await dispatch(readHealth());
  };

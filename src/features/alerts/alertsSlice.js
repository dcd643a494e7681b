// What the last sync found, and the owner's answers to alerts.
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { acknowledgeAlerts } from '../../database/alerts';

export const syncAlerts = createAsyncThunk('alerts/sync', async (_, { extra }) => {
  try {
    return await extra.alertSync.run();
  } catch (error) {
    extra.reportError(error);
    throw error;
  }
});

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    syncFailed: false,
    ringing: [],
    missed: [],
    next: [],
    coveredUntil: null,
    answered: [],
  },
  reducers: {
    alarmAnswered(state, { payload: id }) {
      state.answered.push(...state.ringing.filter((alarm) => alarm.id === id));
      state.ringing = state.ringing.filter((alarm) => alarm.id !== id);
    },
    missedDismissed(state) {
      state.missed = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncAlerts.fulfilled, (state, { payload }) => {
        // A sync that began before an answer still reports that alarm as ringing.
        const isAnswered = ({ id, seq }) =>
          state.answered.some((it) => it.id === id && it.seq === seq);
        const ringing = payload.ringing.filter((alarm) => !isAnswered(alarm));
        return { ...payload, ringing, answered: payload.ringing.filter(isAnswered) };
      })
      .addCase(syncAlerts.rejected, (state) => {
        state.syncFailed = true;
      }),
  selectors: {
    selectSyncFailed: (state) => state.syncFailed,
    selectRinging: (state) => state.ringing,
    selectMissed: (state) => state.missed,
    selectNextAlerts: (state) => state.next,
    selectCoveredUntil: (state) => state.coveredUntil,
  },
});

export const { alarmAnswered, missedDismissed } = alertsSlice.actions;
export const {
  selectSyncFailed,
  selectRinging,
  selectMissed,
  selectNextAlerts,
  selectCoveredUntil,
} = alertsSlice.selectors;

/** `answer` is 'dismiss' or 'snooze'. */
export const answerAlarm =
  (id, answer) =>
  async (dispatch, _, { alertScheduler }) => {
    await alertScheduler[answer](id);
    dispatch(alarmAnswered(id));
  };

export const dismissMissed =
  () =>
  async (dispatch, getState, { database }) => {
    const ids = selectMissed(getState()).map((row) => row.id);
    await database.transaction((sql) => acknowledgeAlerts(sql, ids));
    dispatch(missedDismissed());
  };

export const sendTestAlert =
  (mode) =>
  (_dispatch, _getState, { alertSync }) =>
    alertSync.sendTest(mode);

// The store's copy of the events. It changes only after SQLite has.
import { createSelector, createSlice } from '@reduxjs/toolkit';

const indexById = (events) => Object.fromEntries(events.map((event) => [event.id, event]));

export const eventsSlice = createSlice({
  name: 'events',
  initialState: {},
  reducers: {
    eventsLoaded: (_, { payload: events }) => indexById(events),
    eventsStored(state, { payload: events }) {
      Object.assign(state, indexById(events));
    },
    eventRemoved(state, { payload: id }) {
      delete state[id];
    },
  },
  selectors: {
    selectEventsById: (state) => state,
    selectEvents: createSelector([(state) => state], Object.values),
  },
});

export const { eventsLoaded, eventsStored, eventRemoved } = eventsSlice.actions;
export const { selectEventsById, selectEvents } = eventsSlice.selectors;

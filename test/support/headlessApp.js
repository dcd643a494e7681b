// The real store, SQLite and sync on a fake phone, with no screens.
import { createDatabase } from '../../src/database/createDatabase';
import { createStore } from '../../src/store/createStore';
import { followPhone, openData } from '../../src/store/startup';
import { createFakePhone } from '../fakes/phone';
import { openSqlite } from './sqlite';

const { setImmediate } = jest.requireActual('node:timers');

/** No fake waits on a timer, so all started work is done after one turn of the event loop. */
export const workDone = () => new Promise((resolve) => setImmediate(resolve));

/** What outlives the app: the fake services, the database file and the errors reported. */
export async function createPhone({ databaseFile, ...options } = {}) {
  return { ...createFakePhone(options), sqlite: await openSqlite(databaseFile), errors: [] };
}

export const servicesOf = (phone) => ({
  ...phone,
  database: createDatabase(async () => phone.sqlite),
  reportError: (error) => phone.errors.push(error),
});

export async function startHeadless(phone) {
  const store = createStore(servicesOf(phone));
  phone.lifecycle.enter();
  await store.dispatch(openData());
  const stopFollowing = store.dispatch(followPhone());
  await workDone();

  return {
    store,
    /** Dispatches, and waits for the sync that follows. */
    async run(action) {
      const result = await store.dispatch(action);
      await workDone();
      return result;
    },
    close() {
      stopFollowing();
      phone.lifecycle.leave();
    },
  };
}

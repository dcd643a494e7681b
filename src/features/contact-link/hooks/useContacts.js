// The phone's contacts. It asks for them on first use, and reads them again on each return.
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { canRead } from '../access';

async function readContacts({ contacts, reportError }, findAccess) {
  try {
    const access = await findAccess();
    if (!canRead(access)) return { status: 'denied' };
    return { status: 'ready', limited: access === 'limited', people: await contacts.readAll() };
  } catch (error) {
    reportError(error);
    return { status: 'failed' };
  }
}

/** `status` is 'loading', 'denied', 'failed' or 'ready'. */
export function useContacts() {
  const services = useServices();
  const [state, setState] = useState({ status: 'loading' });
  const reload = useCallback(
    () => readContacts(services, () => services.contacts.readAccess()).then(setState),
    [services],
  );

  useEffect(() => {
    readContacts(services, () => services.contacts.requestAccess()).then(setState);
  }, [services]);

  // The system's own prompt also ends in a return, which must not race with its answer.
  const answered = state.status !== 'loading';
  useEffect(
    () => (answered ? services.lifecycle.onForeground(reload) : undefined),
    [answered, reload, services],
  );

  return { ...state, reload };
}

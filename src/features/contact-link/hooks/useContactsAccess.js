// Whether the app lacks the contacts permission, for screens that need no contacts themselves.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { canRead, contactsAllowed } from '../access';

/** `ask` shows the system's prompt, or its settings once the prompt is spent. */
export function useContactsAccess() {
  const { contacts, lifecycle, phoneSettings } = useServices();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [access, setAccess] = useState(null);

  useEffect(() => {
    const check = () => attempt(contacts.readAccess().then(setAccess));
    check();
    return lifecycle.onForeground(check);
  }, [attempt, contacts, lifecycle]);

  async function ask() {
    if (access === 'denied') return phoneSettings.openAppSettings();
    const answer = await contacts.requestAccess();
    setAccess(answer);
    if (canRead(answer)) dispatch(contactsAllowed());
  }

  return { isMissing: access !== null && !canRead(access), ask: () => attempt(ask()) };
}

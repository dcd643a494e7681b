import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../hooks/useAttempt';
import { useToast } from '../../../hooks/useToast';
import { TooManyEventsError } from '../eventWrites';

/** Like useAttempt, but names the event limit when that is what stopped the save. */
export function useAttemptSave() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();

  function explainLimit(error) {
    if (!(error instanceof TooManyEventsError)) throw error;
    showToast({ text: t('invalid.eventCount') });
  }

  return (saving, failureText) => attempt(saving.catch(explainLimit), failureText);
}

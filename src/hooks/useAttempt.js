import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns `attempt(promise)`, which tells the owner if what they asked for fails. */
export function useAttempt() {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const showToast = useToast();

  return useCallback(
    (work, failureText = t('common.failed')) =>
      work.catch((error) => {
        reportError(error);
        showToast({ text: failureText });
      }),
    [reportError, showToast, t],
  );
}

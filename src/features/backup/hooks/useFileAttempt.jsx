import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Prompt } from '../../../components/Prompt';
import { FileError } from '../../../domain/files/FileError';
import { useAttempt } from '../../../hooks/useAttempt';

/** Like useAttempt, but a refused file gets a dialog that names the cause. */
export function useFileAttempt(failureTitle) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [refusal, setRefusal] = useState(null);
  const close = () => setRefusal(null);

  function explain(error) {
    if (!(error instanceof FileError)) throw error;
    setRefusal(error);
  }

  return {
    attemptFile: (work) => attempt(work.catch(explain), failureTitle),
    refusalPrompt: refusal && (
      <Prompt
        title={failureTitle}
        body={t(`fileError.${refusal.code}`, refusal.details)}
        onDismiss={close}
        actions={[{ label: t('common.ok'), onPress: close }]}
      />
    ),
  };
}

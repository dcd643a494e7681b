// Sends a backup or an export to the share sheet or, on Android, to a folder.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Prompt } from '../../../components/Prompt';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { noteBackup } from '../backupSlice';
import { makeFile } from '../exportFiles';
import { useFileAttempt } from './useFileAttempt';

/** `kind` is 'backup', 'events' or 'calendar'. Returns `start`, and the `overlay` to render. */
export function useExport(kind, title) {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const showToast = useToast();
  const { attemptFile, refusalPrompt } = useFileAttempt(t('backup.writeFailed'));
  const [choosing, setChoosing] = useState(false);
  const [askingIfKept, setAskingIfKept] = useState(false);

  async function share() {
    await files.share(await dispatch(makeFile(kind)));
    // The share sheet does not say whether it was cancelled, and a false "backed up" is dangerous.
    setAskingIfKept(kind === 'backup');
  }

  async function saveToFolder() {
    if (!(await files.saveToFolder(await dispatch(makeFile(kind))))) return;
    if (kind === 'backup') await dispatch(noteBackup());
    showToast({ text: t('backup.saved') });
  }

  function answerIfKept(kept) {
    setAskingIfKept(false);
    if (kept) attempt(dispatch(noteBackup()));
  }

  const ways = [
    { icon: 'share-variant-outline', title: t('backup.share'), send: share },
    { icon: 'folder-outline', title: t('backup.saveToFolder'), send: saveToFolder },
  ];

  const overlay = (
    <>
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          {(close) =>
            ways.map(({ send, ...row }) => (
              <Row
                key={row.icon}
                {...row}
                onPress={() => {
                  close();
                  attemptFile(send());
                }}
              />
            ))
          }
        </Sheet>
      )}
      {askingIfKept && (
        <Prompt
          title={t('backup.keptTitle')}
          body={t('backup.keptBody')}
          onDismiss={() => answerIfKept(false)}
          actions={[
            { label: t('backup.keptNo'), onPress: () => answerIfKept(false) },
            { label: t('backup.keptYes'), onPress: () => answerIfKept(true) },
          ]}
        />
      )}
      {refusalPrompt}
    </>
  );

  const start = () => (files.canSaveToFolder ? setChoosing(true) : attemptFile(share()));
  return { start, overlay };
}

// Checks a backup, confirms with counts, and restores it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Busy } from '../../../components/Loading';
import { Prompt } from '../../../components/Prompt';
import { readReplacedData } from '../../../database/backups';
import { readBackup } from '../../../domain/files/backup';
import { checkFileSize } from '../../../domain/files/FileError';
import { dayOf, wallTimeAt } from '../../../domain/wallTime';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../i18n/WordingProvider';
import { selectEvents } from '../../events';
import { restoreData } from '../restore';
import { useFileAttempt } from './useFileAttempt';

/** Returns `pickBackup`, `undoLastRestore`, and the `overlay` to render. */
export function useRestore() {
  const { t, format } = useWording();
  const { database, files } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { attemptFile, refusalPrompt } = useFileAttempt(t('backup.unreadable'));
  const eventCount = useSelector(selectEvents).length;
  const [backup, setBackup] = useState(null);
  const [restoring, setRestoring] = useState(false);
  const close = () => setBackup(null);

  async function pickBackup() {
    const file = await files.pick();
    if (file === null) return;
    checkFileSize(file.size);
    setBackup(readBackup(await file.readBytes()));
  }

  async function restore() {
    close();
    setRestoring(true);
    await dispatch(restoreData(backup)).finally(() => setRestoring(false));
    navigation.navigate('Restored');
  }

  function question() {
    const incoming = backup.events.length;
    const date = format.date(dayOf(wallTimeAt(Date.parse(backup.exportedAt))));
    if (eventCount === 0) return t('backup.confirmFirst', { count: incoming, date });
    return t('backup.confirmReplace', { count: eventCount, incoming, date });
  }

  const confirmation = backup && (
    <Prompt
      title={question()}
      body={t('backup.confirmBody')}
      onDismiss={close}
      actions={[
        { label: t('common.cancel'), onPress: close },
        {
          label: t('backup.restore'),
          onPress: () => attempt(restore(), t('backup.restoreFailed')),
        },
      ]}
    />
  );

  return {
    pickBackup: () => attemptFile(pickBackup()),
    undoLastRestore: () => attempt(database.transaction(readReplacedData).then(setBackup)),
    overlay: restoring ? <Busy /> : (confirmation ?? refusalPrompt),
  };
}

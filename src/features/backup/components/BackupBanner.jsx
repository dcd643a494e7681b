// Asks for a backup once changes have gone 30 days without one.
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { useAttempt } from '../../../hooks/useAttempt';
import { useClock } from '../../../hooks/useClock';
import { selectEvents } from '../../events';
import { promptLater, selectBackupStatus } from '../backupSlice';
import { useExport } from '../hooks/useExport';

export function BackupBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { promptAt } = useSelector(selectBackupStatus);
  const hasEvents = useSelector(selectEvents).length > 0;
  const isDue = useClock((now) => promptAt !== null && now >= promptAt);
  const { start, overlay } = useExport('backup', t('backup.backUp'));
  if (!isDue || !hasEvents) return null;

  return (
    <>
      <Notice
        icon="tray-arrow-up"
        title={t('backup.promptTitle')}
        body={t('backup.promptBody')}
        actions={[
          { label: t('common.notNow'), onPress: () => attempt(dispatch(promptLater())) },
          { label: t('backup.backUp'), onPress: start },
        ]}
      />
      {overlay}
    </>
  );
}

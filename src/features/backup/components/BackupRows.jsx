// The rows of Settings that take data out of the app and bring it back.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row } from '../../../components/Row';
import { daysBetween } from '../../../domain/days';
import { dayOf, wallTimeAt } from '../../../domain/wallTime';
import { useToday } from '../../../hooks/useClock';
import { selectBackupStatus } from '../backupSlice';
import { useExport } from '../hooks/useExport';
import { useRestore } from '../hooks/useRestore';

function ExportRow({ kind, ...row }) {
  const { start, overlay } = useExport(kind, row.title);
  return (
    <>
      <Row {...row} onPress={start} />
      {overlay}
    </>
  );
}

export function BackupRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { lastBackupAt, canUndoRestore } = useSelector(selectBackupStatus);
  const { pickBackup, undoLastRestore, overlay } = useRestore();

  function lastBackup() {
    if (lastBackupAt === null) return t('backup.never');
    const count = daysBetween(dayOf(wallTimeAt(lastBackupAt)), today);
    return count > 0 ? t('backup.last', { count }) : t('backup.lastToday');
  }

  return (
    <>
      <ExportRow
        kind="backup"
        icon="tray-arrow-up"
        title={t('backup.backUp')}
        description={lastBackup()}
      />
      <Row
        icon="backup-restore"
        title={t('backup.restore')}
        description={t('backup.restoreHint')}
        onPress={pickBackup}
      />
      {canUndoRestore && (
        <Row
          icon="undo"
          title={t('backup.undo')}
          description={t('backup.undoHint')}
          onPress={undoLastRestore}
        />
      )}
      <Row
        icon="cellphone-arrow-down"
        title={t('backup.move')}
        description={t('backup.moveHint')}
        onPress={() => navigation.navigate('Move')}
      />
      <ExportRow
        kind="events"
        icon="table-arrow-right"
        title={t('backup.exportCsv')}
        description={t('backup.exportCsvHint')}
      />
      <ExportRow
        kind="calendar"
        icon="calendar-export-outline"
        title={t('backup.exportCalendar')}
        description={t('backup.exportCalendarHint')}
      />
      {overlay}
    </>
  );
}

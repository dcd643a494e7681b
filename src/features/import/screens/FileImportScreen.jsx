// Brings dates in from a spreadsheet or a calendar file.
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/Loading';
import { Message } from '../../../components/Message';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { ImportPreview } from '../components/ImportPreview';
import { useEventsFile } from '../hooks/useEventsFile';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

function FileImport() {
  const { t } = useTranslation();
  const { reading, found, refusal, pick, readInOrder } = useEventsFile();

  if (reading) return <Loading />;
  if (found) return <ImportPreview {...found} />;
  if (!refusal) {
    return (
      <Message
        icon="file-import-outline"
        title={t('import.fileTitle')}
        body={t('import.fileBody')}
        actions={[{ label: t('import.chooseFile'), onPress: pick }]}
      />
    );
  }

  const cause = t(`fileError.${refusal.code}`, refusal.details);
  if (refusal.code === 'ambiguousDates') {
    const orders = DATE_ORDERS.map((order) => ({
      label: t(`import.${order}`),
      mode: 'tonal',
      onPress: () => readInOrder(order),
    }));
    return (
      <Message
        icon="calendar-question"
        title={t('import.orderTitle')}
        body={cause}
        actions={orders}
      />
    );
  }
  return (
    <Message
      icon="file-alert-outline"
      title={t('import.unreadable')}
      body={cause}
      actions={[{ label: t('import.chooseAnother'), onPress: pick }]}
    />
  );
}

export function FileImportScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('import.fromFile')} onBack={navigation.goBack} />
      <FileImport />
    </Screen>
  );
}

// Explains the two steps to a new phone, and starts the first.
import { useTranslation } from 'react-i18next';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Card } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';
import { useExport } from '../hooks/useExport';

export function MoveScreen({ navigation }) {
  const { t } = useTranslation();
  const { start, overlay } = useExport('backup', t('backup.backUp'));

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <Message
        icon="cellphone-arrow-down"
        title={t('backup.move')}
        actions={[{ label: t('backup.backUp'), onPress: start }]}
      >
        <Card>
          <Row
            icon="numeric-1-circle-outline"
            title={t('backup.moveStepOne')}
            description={t('backup.moveStepOneBody')}
          />
          <Row
            icon="numeric-2-circle-outline"
            title={t('backup.moveStepTwo')}
            description={t('backup.moveStepTwoBody')}
          />
        </Card>
      </Message>
      {overlay}
    </Screen>
  );
}

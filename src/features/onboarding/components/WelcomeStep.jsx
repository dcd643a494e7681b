// The first thing a new owner sees: the language, the privacy note, and the way to restore.
import { useTranslation } from 'react-i18next';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { Card } from '../../../components/Section';
import { LanguageRow } from '../../../preferences/LanguageRow';
import { useRestore } from '../../backup';

export function WelcomeStep({ onContinue }) {
  const { t } = useTranslation();
  const { pickBackup, overlay } = useRestore();
  return (
    <>
      <Message
        icon="bell-ring-outline"
        title={t('onboarding.welcomeTitle')}
        body={t('onboarding.welcomeBody')}
        actions={[
          { label: t('common.continue'), onPress: onContinue },
          { label: t('backup.restoreBackup'), onPress: pickBackup },
        ]}
      >
        <Card>
          <LanguageRow />
          <Row
            icon="shield-lock-outline"
            title={t('about.privacyTitle')}
            description={t('about.privacyBody')}
          />
        </Card>
      </Message>
      {overlay}
    </>
  );
}

// After a restore: asks for what the restored events need on this phone.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Card } from '../../../components/Section';
import { useBackButton } from '../../../hooks/useBackButton';
import { useSetting } from '../../../preferences/useSetting';
import { CheckRow, selectRelevantProblems } from '../../alerts';
import { useContactsAccess } from '../../contact-link';
import { selectEvents } from '../../events';

export function RestoredScreen({ navigation }) {
  const { t } = useTranslation();
  const events = useSelector(selectEvents);
  const problems = useSelector(selectRelevantProblems);
  const [autoImport] = useSetting('autoImport');
  const contacts = useContactsAccess();
  const needsContacts =
    contacts.isMissing && (autoImport || events.some((event) => event.contactName));
  const needsSomething = needsContacts || problems.length > 0;

  const finish = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
  useBackButton(finish);

  return (
    <Screen>
      <Message
        icon="check"
        title={t('backup.restored', { count: events.length })}
        body={t(needsSomething ? 'backup.restoredNeeds' : 'backup.restoredReady')}
        actions={[{ label: t('common.done'), onPress: finish }]}
      >
        {needsSomething && (
          <Card>
            {problems.map((check) => (
              <CheckRow key={check} check={check} />
            ))}
            {needsContacts && (
              <Row
                icon="account-multiple-outline"
                title={t('backup.contactsNeed')}
                description={t('backup.contactsNeedBody')}
                onPress={contacts.ask}
              />
            )}
          </Card>
        )}
      </Message>
    </Screen>
  );
}

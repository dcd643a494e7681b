// Shows the loading, denied and failed states, and hands the contacts to `children` once read.
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/Loading';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useContacts } from '../hooks/useContacts';

export function WithContacts({ children }) {
  const { t } = useTranslation();
  const { contacts, phoneSettings } = useServices();
  const attempt = useAttempt();
  const { status, limited, people, reload } = useContacts();

  if (status === 'loading') return <Loading />;
  if (status === 'failed') {
    return (
      <Message
        icon="alert-circle-outline"
        title={t('contact.failedTitle')}
        actions={[{ label: t('common.retry'), onPress: reload }]}
      />
    );
  }
  if (status === 'denied') {
    const openSettings = () => attempt(phoneSettings.openAppSettings());
    return (
      <Message
        icon="account-off-outline"
        title={t('contact.deniedTitle')}
        body={t('contact.deniedBody')}
        actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
      />
    );
  }
  return (
    <>
      {limited && (
        <Row
          icon="account-multiple-plus-outline"
          title={t('contact.shareMore')}
          description={t('contact.limited')}
          onPress={() => attempt(contacts.shareMore().then(reload))}
        />
      )}
      {children(people)}
    </>
  );
}

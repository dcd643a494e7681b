// The Import preview for the birthdays and anniversaries in the phone's contacts.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Loading } from '../../../components/Loading';
import { Message } from '../../../components/Message';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useAttempt } from '../../../hooks/useAttempt';
import { WithContacts } from '../../contact-link';
import { ImportPreview } from '../components/ImportPreview';
import { findCandidates } from '../refreshContacts';

function ContactDates({ people, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  // Contacts are read again at each return to the app, which must not undo the owner's ticks.
  const [firstRead] = useState(people);
  const [found, setFound] = useState(null);

  useEffect(() => {
    attempt(dispatch(findCandidates(firstRead)).then(setFound));
  }, [attempt, dispatch, firstRead]);

  if (found === null) return <Loading />;
  if (found.candidates.length + found.skipped.length > 0)
    return <ImportPreview fromContacts {...found} />;
  return (
    <Message
      icon="cake-variant-outline"
      title={t('import.emptyTitle')}
      body={t('import.emptyContacts')}
      actions={[{ label: t('import.fromFile'), onPress: () => navigation.replace('FileImport') }]}
    />
  );
}

export function ContactImportScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('import.fromContacts')} onBack={navigation.goBack} />
      <WithContacts>
        {(people) => <ContactDates key={people.length} people={people} navigation={navigation} />}
      </WithContacts>
    </Screen>
  );
}

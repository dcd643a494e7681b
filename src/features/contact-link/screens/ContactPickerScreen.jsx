// Picks a person and one of their numbers, and returns them to the event editor.
import { useState } from 'react';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { TopBar } from '../../../components/TopBar';
import { datesOf } from '../../../domain/contacts/contactDates';
import { isMobile } from '../../../domain/contacts/people';
import { toStoredNumber } from '../../../domain/phoneNumbers';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../i18n/WordingProvider';
import { ContactList } from '../components/ContactList';
import { WithContacts } from '../components/WithContacts';
import { keepPhoto } from '../keepPhotos';

export function ContactPickerScreen({ navigation }) {
  const { t, locale } = useWording();
  const services = useServices();
  const today = useToday();
  const [withSeveralNumbers, setWithSeveralNumbers] = useState(null);

  async function finish(person, phone) {
    const picked = {
      contact: {
        contactId: person.id,
        contactName: person.name,
        contactPhone: phone ? toStoredNumber(phone.number, locale.region) : null,
        contactPhotoUri: await keepPhoto(person.photoUri, services),
      },
      dates: datesOf(person, today).dates,
    };
    if (navigation.isFocused()) navigation.popTo('EventEditor', { picked }, { merge: true });
  }

  function choose(person) {
    if (person.phones.length > 1) setWithSeveralNumbers(person);
    else finish(person, person.phones[0]);
  }

  return (
    <Screen>
      <TopBar title={t('contact.pickTitle')} onBack={navigation.goBack} />
      <WithContacts>{(people) => <ContactList people={people} onChoose={choose} />}</WithContacts>
      {withSeveralNumbers && (
        <Sheet title={t('contact.whichNumber')} onClose={() => setWithSeveralNumbers(null)}>
          {(close) =>
            withSeveralNumbers.phones.map((phone) => (
              <Row
                key={phone.number}
                icon={isMobile(phone) ? 'cellphone' : 'phone-outline'}
                title={phone.number}
                onPress={() => {
                  finish(withSeveralNumbers, phone);
                  close();
                }}
              />
            ))
          }
        </Sheet>
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { alertIdParts } from '../../../domain/alerts/alertId';
import { listFacts, timelessAnnouncement } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { EventAvatar } from '../../contact-link';

export function MissedRow({ row: { id, event, outcome } }) {
  const wording = useWording();
  const navigation = useNavigation();
  const description = listFacts(
    timelessAnnouncement(wording, event, alertIdParts(id).occursOn),
    outcome === 'unconfirmed' && wording.t('outcome.unconfirmed'),
  );
  return (
    <Row
      avatar={<EventAvatar event={event} />}
      title={event.title}
      description={description}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

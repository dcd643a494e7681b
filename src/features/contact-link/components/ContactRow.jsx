// The person linked to an event.
import { Row } from '../../../components/Row';
import { toReadable } from '../../../domain/phoneNumbers';
import { EventAvatar } from './EventAvatar';

export function ContactRow({ event, ...props }) {
  const number = event.contactPhone && toReadable(event.contactPhone);
  return (
    <Row
      avatar={<EventAvatar event={event} icon="account-outline" tone="primary" />}
      title={event.contactName ?? number}
      description={event.contactName && number}
      {...props}
    />
  );
}

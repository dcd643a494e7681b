// An event's face: its contact's photo or initials, or else the icon of its type.
import { Avatar } from '../../../components/Avatar';
import { useServices } from '../../../hooks/useServices';

const LOOKS = {
  birthday: { icon: 'cake-variant-outline', tone: 'primary' },
  anniversary: { icon: 'ring', tone: 'tertiary' },
  name_day: { icon: 'flower-outline', tone: 'primary' },
  obligation: { icon: 'briefcase-outline', tone: 'secondary' },
  other: { icon: 'calendar-star', tone: 'secondary' },
};

export const pictureOf = (event, photos) => ({
  ...LOOKS[event.type],
  name: event.contactName,
  photoUri: event.contactPhotoUri && photos.uriOf(event.contactPhotoUri),
});

export function EventAvatar({ event, ...props }) {
  const { photos } = useServices();
  return <Avatar {...pictureOf(event, photos)} {...props} />;
}

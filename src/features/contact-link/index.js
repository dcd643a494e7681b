export { canRead, contactsAllowed } from './access';
export { ContactRow } from './components/ContactRow';
export { EventAvatar, pictureOf } from './components/EventAvatar';
export { GreetingButtons, GreetingStrip } from './components/Greetings';
export { WithContacts } from './components/WithContacts';
export { useContactsAccess } from './hooks/useContactsAccess';
export { useGreeting } from './hooks/useGreeting';
export { keepPhotos } from './keepPhotos';
export { ContactPickerScreen } from './screens/ContactPickerScreen';

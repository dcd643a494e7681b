export { keepPhotos } from './keepPhotos';
export { canRead, contactsAllowed } from './access';

export { refreshContacts } from './refreshContacts';
export { ContactImportScreen } from './screens/ContactImportScreen';
export { FileImportScreen } from './screens/FileImportScreen';

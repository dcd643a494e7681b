export { PeopleScreen } from './screens/PeopleScreen';
export { PersonScreen } from './screens/PersonScreen';

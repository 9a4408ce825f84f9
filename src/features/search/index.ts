export { DocumentSearchScreen, SearchScreen } from './search-screen';

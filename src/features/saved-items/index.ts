export { SavedItemsScreen } from './saved-items-screen';

export { SavedItemsScreen as default } from '../../features/saved-items';

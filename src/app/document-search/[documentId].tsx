export { DocumentSearchScreen as default } from '../../features/search';

export { BookIndexScreen as default } from '../../../features/scripture';

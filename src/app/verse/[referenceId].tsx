export { VerseDetailScreen as default } from '../../features/scripture';

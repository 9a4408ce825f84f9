export { ChapterIndexScreen as default } from '../../../features/scripture';

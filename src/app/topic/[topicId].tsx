export { TopicCompareScreen as default } from '../../features/topics';

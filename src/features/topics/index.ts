export { PassageTopics } from './passage-topics';
export { RelatedPassages } from './related-passages';
export { TopicCompareScreen } from './topic-compare-screen';
export { TopicsScreen } from './topics-screen';

import { AUDIO_SCENES } from './audio-scenes';
import { FAILURE_SCENES } from './failure-scenes';
import { LEARN_SCENES } from './learn-scenes';
import { READING_SCENES } from './reading-scenes';
import { SAVED_ITEMS_SCENES } from './saved-items-scenes';
import { SEARCH_SCENES } from './search-scenes';
import { TOPICS_SCENES } from './topics-scenes';

export const SCENES = [
  ...READING_SCENES,
  ...LEARN_SCENES,
  ...AUDIO_SCENES,
  ...TOPICS_SCENES,
  ...SEARCH_SCENES,
  ...SAVED_ITEMS_SCENES,
  ...FAILURE_SCENES,
];

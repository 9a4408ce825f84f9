import { AUDIO_SCENES } from './audio-scenes';
import { READING_SCENES } from './reading-scenes';
import { TOPICS_SCENES } from './topics-scenes';

export const SCENES = [...READING_SCENES, ...AUDIO_SCENES, ...TOPICS_SCENES];

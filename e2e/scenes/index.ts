import { READING_SCENES } from './reading-scenes';

export const SCENES = [...READING_SCENES];

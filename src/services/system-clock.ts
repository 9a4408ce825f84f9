import type { Clock } from './services';

export const systemClock: Clock = { getNow: () => new Date() };

import type { Clock } from '../../src/services/services';

/** A Wednesday, in local time. */
export const DEFAULT_NOW = new Date(2027, 0, 13, 9, 0);

export class FakeClock implements Clock {
  constructor(public now = DEFAULT_NOW) {}

  getNow = () => this.now;
}

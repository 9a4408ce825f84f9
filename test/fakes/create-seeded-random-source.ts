import { createHash, randomUUID } from 'node:crypto';

import type { RandomSource } from '../../src/services/services';

/** Gives the same sequence of fractions for the same `seed`. */
export function createSeededRandomSource(seed = 1): RandomSource {
  let callCount = 0;
  return {
    getFraction: () => createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32,
    createUuid: randomUUID,
  };
}

import { createFakeTracks } from '../../../test/fakes/fake-audio-player';
import {
  createInitialPlayhead,
  followPosition,
  getAdjacentTrackIndex,
  moveByDuration,
  moveToPosition,
  moveToTrack,
  moveWithinTrack,
  type Playhead,
} from './playhead';
import { createTrackRange } from './track-range';

/** Five tracks of 10 s, each with its answer at 4 s. */
const tracks = createFakeTracks('catechism', 5);

function createPlayhead(fields: Partial<Playhead> = {}): Playhead {
  return { ...createInitialPlayhead(tracks), ...fields };
}

describe('moveToPosition', () => {
  it('counts a position just before a track as its start', () => {
    expect(moveToPosition(createPlayhead(), 19_970)).toMatchObject({ trackIndex: 2, offsetMs: 0 });
  });
});

describe('moveByDuration', () => {
  it.each([
    ['forward across two boundaries', 15_000, { trackIndex: 4, offsetMs: 2_000 }],
    ['back across a boundary', -15_000, { trackIndex: 1, offsetMs: 2_000 }],
    ['no further back than the start', -60_000, { trackIndex: 0, offsetMs: 0 }],
    ['no further than the end', 60_000, { trackIndex: 4, offsetMs: 10_000 }],
  ])('skips %s', (_description, durationMs, expected) => {
    expect(moveByDuration(createPlayhead({ trackIndex: 2, offsetMs: 7_000 }), durationMs)).toMatchObject(expected);
  });

  it.each([-15_000, 15_000])('restarts the repeat range that a skip of %d ms would leave', (durationMs) => {
    const playhead = createPlayhead({ trackIndex: 2, offsetMs: 1_000, repeatRange: createTrackRange(1, 2) });

    expect(moveByDuration(playhead, durationMs)).toMatchObject({ trackIndex: 1, offsetMs: 0 });
  });
});

describe('moveWithinTrack', () => {
  it.each([-5_000, 10_000])('stays in the track at an offset of %d ms', (offsetMs) => {
    expect(moveWithinTrack(createPlayhead({ trackIndex: 2 }), offsetMs).trackIndex).toBe(2);
  });
});

describe('moveToTrack', () => {
  it('moves a one-track repeat range to the new track', () => {
    expect(moveToTrack(createPlayhead({ repeatRange: createTrackRange(0) }), 3).repeatRange).toEqual(
      createTrackRange(3),
    );
  });

  it('ends a longer repeat range that it leaves', () => {
    expect(moveToTrack(createPlayhead({ repeatRange: createTrackRange(0, 1) }), 3).repeatRange).toBeNull();
  });
});

describe('getAdjacentTrackIndex', () => {
  it.each([
    [0, -1, null],
    [0, 1, 1],
    [4, 1, null],
  ] as const)('from track %d with step %d is %p', (trackIndex, step, expected) => {
    expect(getAdjacentTrackIndex(createPlayhead({ trackIndex }), step)).toBe(expected);
  });

  it('wraps within a repeat range', () => {
    expect(getAdjacentTrackIndex(createPlayhead({ trackIndex: 3, repeatRange: createTrackRange(3, 1) }), 1)).toBe(1);
  });
});

describe('followPosition', () => {
  const recital = createPlayhead({ offsetMs: 5_000, phase: 'recital', isAnswerDelayEnabled: true });

  it('returns to the answer when a late status is already in the next track', () => {
    expect(followPosition(recital, 10_400)).toMatchObject({
      playhead: { trackIndex: 0, offsetMs: 3_800, phase: 'answer' },
      isSeekRequired: true,
    });
  });

  it('abandons a recital when the lock screen seeks far ahead', () => {
    expect(followPosition(recital, 35_000)).toMatchObject({
      playhead: { trackIndex: 3, phase: 'answer' },
      isSeekRequired: false,
    });
  });

  it('starts no recital in the middle of an answer', () => {
    expect(followPosition({ ...recital, phase: 'answer' }, 5_100).playhead.phase).toBe('answer');
  });
});

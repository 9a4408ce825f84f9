import { createTestPlayback } from '../../../../test/create-test-playback';

describe('continuous playback', () => {
  it('starts at the requested question', async () => {
    const { player, startPlayback } = createTestPlayback();
    await startPlayback({ passageId: 'primer.2' });

    expect(player).toMatchObject({ positionMs: 10_000, isPlaying: true });
  });

  it('updates the lock screen at the next question', async () => {
    const { player, startPlayback } = createTestPlayback();
    await startPlayback();

    await player.advance(10_500);

    expect(player.metadata?.title).toBe('primer.2');
  });

  it('stops on the last question', async () => {
    const { player, startPlayback, getState } = createTestPlayback();
    await startPlayback();

    await player.advance(40_000);

    expect(getState()).toMatchObject({ status: 'paused', playhead: { trackIndex: 2 } });
  });

  it('plays a finished catechism from its start', async () => {
    const { player, controller, startPlayback } = createTestPlayback();
    await startPlayback();
    await player.advance(40_000);

    controller.play();
    await player.advance(1_000);

    expect(player.positionMs).toBe(1_000);
  });

  it('loads a file once for several questions', async () => {
    const { player, startPlayback } = createTestPlayback();
    await startPlayback();
    await startPlayback({ passageId: 'primer.3' });

    expect(player.loadCount).toBe(1);
  });

  it('plays the later of two requests that overlap', async () => {
    const { player, controller, startPlayback } = createTestPlayback();
    controller.start({ documentId: 'primer', passageId: 'primer.2' });
    await startPlayback({ documentId: 'catechism', passageId: 'catechism.5' });

    expect(player).toMatchObject({ positionMs: 40_000, metadata: { title: 'catechism.5' } });
  });

  it('does not play when it is closed during loading', async () => {
    const { player, controller } = createTestPlayback();
    controller.start({ documentId: 'primer' });
    controller.close();
    await player.advance(0);

    expect(player.isPlaying).toBe(false);
  });
});

describe('changes from outside the app', () => {
  it('pauses for a call', async () => {
    const { player, startPlayback, getState } = createTestPlayback();
    await startPlayback();
    await player.advance(1_000);
    player.report({ isPlaying: false });

    expect(getState().status).toBe('paused');
  });

  it('follows a seek from the lock screen', async () => {
    const { player, startPlayback, getState } = createTestPlayback();
    await startPlayback();
    await player.advance(1_000);
    player.report({ positionMs: 25_000 });

    expect(getState().playhead).toMatchObject({ trackIndex: 2, offsetMs: 5_000 });
  });

  it('reopens when the lock screen resumes after closing', async () => {
    const { player, controller, startPlayback, getState } = createTestPlayback();
    await startPlayback();
    await player.advance(1_000);
    controller.close();
    player.report({ isPlaying: false });

    player.report({ isPlaying: true });

    expect(getState()).toMatchObject({ mode: 'continuous', status: 'playing' });
  });

  it('stays paused after a status that predates the pause', async () => {
    const { player, controller, startPlayback, getState } = createTestPlayback();
    await startPlayback();
    await player.advance(1_000);
    controller.pause();

    player.report({ isPlaying: true });

    expect(getState().status).toBe('paused');
  });
});

describe('a single question', () => {
  it('stops before the next question', async () => {
    const { player, startPlayback } = createTestPlayback();
    await startPlayback({ passageId: 'primer.2', mode: 'single' });

    await player.advance(30_000);

    expect(player).toMatchObject({ positionMs: 19_400, isPlaying: false });
  });

  it('does not change the saved position of the catechism', async () => {
    const { player, uiState, startPlayback } = createTestPlayback();
    await startPlayback();
    await player.advance(2_000);

    await startPlayback({ passageId: 'primer.3', mode: 'single' });
    await player.advance(5_000);

    expect(uiState.getValue().playbackPositions).toEqual({ primer: { passageId: 'primer.1', offsetMs: 2_000 } });
  });
});

describe('failures', () => {
  it('fails for a document whose audio is not bundled', async () => {
    const { startPlayback, getState } = createTestPlayback();
    await startPlayback({ documentId: 'creed' });

    expect(getState().status).toBe('failed');
  });

  it('fails when the system refuses to play', async () => {
    const { player, startPlayback, getState } = createTestPlayback();
    jest.spyOn(player, 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await startPlayback();

    expect(getState().status).toBe('failed');
  });

  it('reloads at the same position on a retry after a playback error', async () => {
    const { player, controller, startPlayback } = createTestPlayback();
    await startPlayback();
    await player.advance(12_300);
    player.report({ hasFailed: true });

    controller.play();
    await player.advance(0);

    expect(player).toMatchObject({ loadCount: 2, positionMs: 12_300, isPlaying: true });
  });
});

import { createPlayerController } from '../../../test/support/player-controller';

const john3 = { book: 43, chapter: 3 };

async function playFor90Seconds() {
  const context = createPlayerController();
  context.player.playChapter(john3);
  await context.audioPlayer.advancePlayback(90);
  return context;
}

test('a call pauses the player at its position', async () => {
  const { player, audioPlayer } = await playFor90Seconds();

  await audioPlayer.emitStatus('paused');

  expect(player.store.getState()).toMatchObject({ status: 'paused', positionSeconds: 90 });
});

test('buffered audio keeps playing offline', async () => {
  const { player, getPlayingUri } = await playFor90Seconds();

  player.handleNetworkChange(false);

  expect(getPlayingUri()).toBe('43/3');
});

test.each(['failed', 'buffering'])(
  'a stream that is %s offline resumes at its position when the network returns',
  async (status) => {
    const { player, audioPlayer } = await playFor90Seconds();
    player.handleNetworkChange(false);
    await audioPlayer.emitStatus(status);

    player.handleNetworkChange(true);

    expect(audioPlayer).toMatchObject({ isPlaying: true, track: { positionSeconds: 90 } });
  }
);

test.each(['failed', 'buffering'])(
  'a stream that is %s continues from a file that was downloaded meanwhile',
  async (status) => {
    const { player, audioPlayer, downloadedUris, getPlayingUri } = await playFor90Seconds();
    downloadedUris.add('43/3');
    player.handleNetworkChange(false);

    await audioPlayer.emitStatus(status);

    expect(getPlayingUri()).toBe('file:43/3');
    expect(audioPlayer.positionSeconds).toBe(90);
  }
);

test('a file that fails is not loaded again', async () => {
  const { player, audioPlayer, downloadedUris } = createPlayerController();
  downloadedUris.add('43/3');
  player.playChapter(john3);

  await audioPlayer.emitStatus('failed');

  expect(player.store.getState().status).toBe('failed');
});

test('a file that is loading when the network is lost plays', async () => {
  const { player, audioPlayer, downloadedUris, getPlayingUri } = await playFor90Seconds();
  downloadedUris.add('43/4');
  await audioPlayer.emitStatus('finished');

  player.handleNetworkChange(false);

  expect(getPlayingUri()).toBe('file:43/4');
});

test('a chapter change while offline continues when the network returns', async () => {
  const { player, audioPlayer, getPlayingUri } = await playFor90Seconds();
  player.handleNetworkChange(false);
  await audioPlayer.emitStatus('finished');

  player.handleNetworkChange(true);

  expect(getPlayingUri()).toBe('43/4');
});

test('a failure that precedes the offline event becomes the offline state', async () => {
  const { player, audioPlayer } = await playFor90Seconds();
  await audioPlayer.emitStatus('failed');

  player.handleNetworkChange(false);

  expect(player.store.getState().status).toBe('offline');
});

test('playback stays paused when the network returns after more than 10 minutes', async () => {
  const { player, audioPlayer } = await playFor90Seconds();
  player.handleNetworkChange(false);
  await audioPlayer.emitStatus('failed');
  await audioPlayer.advancePlayback(601);

  player.handleNetworkChange(true);

  expect(player.store.getState()).toMatchObject({ status: 'paused', positionSeconds: 90 });
});

test('playback stays paused when the network returns after the sleep deadline', async () => {
  const { player, audioPlayer, getPlayingUri } = await playFor90Seconds();
  player.setSleepTimer(15);
  await audioPlayer.advancePlayback(14 * 60);
  player.handleNetworkChange(false);
  await audioPlayer.emitStatus('failed');
  await audioPlayer.advancePlayback(60);

  player.handleNetworkChange(true);

  expect(getPlayingUri()).toBeNull();
});

test('a stream that fails while paused from the lock screen does not resume by itself', async () => {
  const { player, audioPlayer, getPlayingUri } = await playFor90Seconds();
  await audioPlayer.emitStatus('paused');
  player.handleNetworkChange(false);
  await audioPlayer.emitStatus('failed');

  player.handleNetworkChange(true);

  expect(getPlayingUri()).toBeNull();
});

test('Play on the lock screen loads the current chapter and not the previous track', async () => {
  const { player, audioPlayer, getPlayingUri } = await playFor90Seconds();
  player.handleNetworkChange(false);
  await audioPlayer.advancePlayback(3600);
  player.handleNetworkChange(true);

  await audioPlayer.emitStatus('playing');

  expect(getPlayingUri()).toBe('43/4');
});

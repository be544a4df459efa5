import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const track = {
  source: { uri: 'file:///43_3.mp3' },
  metadata: { title: 'John 3', artist: 'CUV' },
  positionSeconds: 0,
  rate: 1.5,
};

// The statuses in these tests follow AudioPlayer.swift and BaseAudioPlayer.kt of expo-audio 57.
const playingStatus = {
  error: null,
  didJustFinish: false,
  playing: true,
  isBuffering: false,
  isLoaded: true,
  currentTime: 12,
  duration: 300,
};

function createPlayer() {
  const nativePlayer = {
    isLoaded: false,
    paused: false,
    addListener: jest.fn(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn().mockResolvedValue(undefined),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const player = createDeviceAudioPlayer();
  const events = [];
  player.subscribe((event) => events.push(event));

  const emitStatus = (fields = {}) =>
    nativePlayer.addListener.mock.calls[0][1]({ ...playingStatus, ...fields });
  const finishLoading = () => {
    nativePlayer.isLoaded = true;
    emitStatus();
  };
  return { player, nativePlayer, events, emitStatus, finishLoading };
}

function createLoadedPlayer() {
  const context = createPlayer();
  context.player.load(track);
  context.finishLoading();
  return context;
}

test('the audio mode permits background playback and lock-screen controls', () => {
  createPlayer();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a later track updates the lock screen without activating it again', () => {
  const { player, nativePlayer } = createLoadedPlayer();
  const metadata = { title: 'John 4', artist: 'CUV' };

  player.load({ ...track, metadata });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith(metadata);
});

test('a queued status of the previous track is ignored', () => {
  const { player, nativePlayer, events, emitStatus } = createPlayer();
  player.load({ ...track, positionSeconds: 90 });

  emitStatus({ didJustFinish: true });

  expect(events).toEqual([]);
  expect(nativePlayer.seekTo).not.toHaveBeenCalled();
});

test('a loaded track seeks exactly to its start position, which is reported meanwhile', () => {
  const { player, nativePlayer, events, emitStatus, finishLoading } = createPlayer();
  player.load({ ...track, positionSeconds: 90 });

  finishLoading();
  emitStatus({ currentTime: 0 });

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(90, 0, 0);
  expect(events).toEqual([{ status: 'playing', positionSeconds: 90, durationSeconds: 300 }]);
});

test('the native position is reported again after a seek completes', async () => {
  const { player, events, emitStatus } = createLoadedPlayer();
  player.seekTo(90);
  await Promise.resolve();

  emitStatus({ currentTime: 90.5 });

  expect(events).toMatchObject([{ positionSeconds: 90.5 }]);
});

test.each([
  ['a stall on iOS', { playing: false, isBuffering: true }, 'buffering'],
  ['a stall on Android', { playing: true, isBuffering: true }, 'buffering'],
  ['a call or the lock screen', { playing: false }, 'paused'],
  ['the end of the track', { playing: false, didJustFinish: true }, 'finished'],
])('%s changes the status', (_cause, fields, expectedStatus) => {
  const { nativePlayer, events, emitStatus } = createLoadedPlayer();
  nativePlayer.paused = true;

  emitStatus(fields);

  expect(events).toMatchObject([{ status: expectedStatus }]);
});

test.each([true, false])(
  'an outdated `playing` does not undo a pause (isBuffering %s)',
  (isBuffering) => {
    const { player, nativePlayer, events, emitStatus } = createLoadedPlayer();
    player.pause();
    nativePlayer.paused = true;

    emitStatus({ playing: true, isBuffering });

    expect(events).toMatchObject([{ status: 'paused' }]);
  }
);

test('the empty statuses that follow an error are ignored', () => {
  const { nativePlayer, events, emitStatus } = createLoadedPlayer();
  nativePlayer.isLoaded = false;

  emitStatus({ error: 'Source error' });
  emitStatus({ playing: false, currentTime: 0, duration: 0 });

  expect(events).toEqual([{ status: 'failed' }]);
});

test('a refused audio session is a failure and not an exception', () => {
  const { player, nativePlayer, events } = createPlayer();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.load(track);

  expect(events).toEqual([{ status: 'failed' }]);
});

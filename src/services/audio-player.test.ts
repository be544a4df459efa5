import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createDeviceAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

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
    currentStatus: playingStatus,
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
  setIsAudioActiveAsync.mockResolvedValue(undefined);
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

/** Returns a player that is audible, with no events recorded yet. */
function createLoadedPlayer() {
  const context = createPlayer();
  context.player.load(track);
  context.finishLoading();
  context.emitStatus();
  context.events.length = 0;
  context.nativePlayer.play.mockClear();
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

test.each([
  ['ios', [true]],
  ['android', [true, false, true]],
])('on %s, a track after stop() sets the lock screen to %j', (platform, expectedValues) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { player, nativePlayer } = createLoadedPlayer();

  player.stop();
  player.load(track);

  const { calls } = nativePlayer.setActiveForLockScreen.mock;
  expect(calls.map(([isActive]) => isActive)).toEqual(expectedValues);
});

test('on iOS, stop() releases the track and the audio session', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { player, nativePlayer } = createLoadedPlayer();

  player.stop();

  expect(nativePlayer.replace).toHaveBeenLastCalledWith({});
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('a track that does not load within 30 seconds fails', () => {
  const { player, events } = createPlayer();
  player.load(track);

  jest.advanceTimersByTime(30_000);

  expect(events).toEqual([{ status: 'failed' }]);
});

test('a loaded track does not time out', () => {
  const { events } = createLoadedPlayer();

  jest.advanceTimersByTime(30_000);

  expect(events).toEqual([]);
});

test('a track that the lock screen paused while it loaded is reported as paused', () => {
  const { player, nativePlayer, events, finishLoading } = createPlayer();
  player.load(track);
  nativePlayer.paused = true;
  nativePlayer.currentStatus = { ...playingStatus, playing: false };

  finishLoading();

  expect(events).toMatchObject([{ status: 'paused' }]);
});

test.each([
  ['a seek on Android', { playing: true, isBuffering: true }],
  ['a call', { playing: false }],
])('play() is repeated once when playback resumes after %s', (_cause, fields) => {
  const { nativePlayer, emitStatus } = createLoadedPlayer();
  emitStatus(fields);

  emitStatus();
  emitStatus();

  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('an outdated resume does not restart a player that is paused again', () => {
  const { nativePlayer, emitStatus } = createLoadedPlayer();
  emitStatus({ isBuffering: true });
  nativePlayer.paused = true;

  emitStatus();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('a queued status of the previous track is ignored', () => {
  const { player, nativePlayer, events, emitStatus } = createPlayer();
  player.load({ ...track, positionSeconds: 90 });

  emitStatus({ didJustFinish: true });

  expect(events).toEqual([]);
  expect(nativePlayer.seekTo).not.toHaveBeenCalled();
});

test('a loaded track seeks exactly to its start position, which is reported meanwhile', () => {
  const { player, nativePlayer, events, finishLoading } = createPlayer();
  player.load({ ...track, positionSeconds: 90 });

  finishLoading();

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

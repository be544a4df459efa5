import { createPlayerController } from '../../../test/support/player-controller';

const john3 = { book: 43, chapter: 3 };
const psalm23 = { book: 19, chapter: 23 };

test('continuous play crosses from Malachi to Matthew', async () => {
  const { player, audioPlayer, getPlayingUri } = createPlayerController();
  player.playChapter({ book: 39, chapter: 4 });

  await audioPlayer.emitStatus('finished');

  expect(getPlayingUri()).toBe('40/1');
});

test('continuous play stops after Revelation 22', async () => {
  const { player, audioPlayer, getPlayingUri } = createPlayerController();
  player.playChapter({ book: 66, chapter: 22 });

  await audioPlayer.emitStatus('finished');

  expect(getPlayingUri()).toBeNull();
  expect(player.store.getState()).toMatchObject({ status: 'paused', positionSeconds: 0 });
});

test('loop mode plays the chapter again at the same rate', async () => {
  const { player, audioPlayer, getPlayingUri } = createPlayerController();
  player.playChapter(john3);
  player.setMode('loop');
  player.setRate(2);

  await audioPlayer.advancePlayback(305);

  expect(getPlayingUri()).toBe('43/3');
  expect(audioPlayer.positionSeconds).toBe(10);
});

test('a queue plays each chapter once and stops, even if loop mode was on', async () => {
  const { player, audioPlayer, getPlayingUri } = createPlayerController();
  const load = jest.spyOn(audioPlayer, 'load');
  player.setMode('loop');

  player.playChapters([john3, { ...john3, verseStart: 16 }, psalm23]);
  await audioPlayer.advancePlayback(30 * 60);

  expect(load.mock.calls.map(([track]) => track.source.uri)).toEqual(['43/3', '19/23']);
  expect(getPlayingUri()).toBeNull();
});

test('starting another chapter leaves the queue', async () => {
  const { player, audioPlayer, getPlayingUri } = createPlayerController();
  player.playChapters([john3]);

  player.playChapter(psalm23);
  await audioPlayer.emitStatus('finished');

  expect(getPlayingUri()).toBe('19/24');
});

test('starting the paused chapter resumes it', async () => {
  const { player, audioPlayer } = createPlayerController();
  player.playChapter(john3);
  await audioPlayer.advancePlayback(40);
  player.pause();

  player.playChapter(john3);

  expect(audioPlayer).toMatchObject({ isPlaying: true, positionSeconds: 40 });
});

test('starting the playing chapter opens the sheet', () => {
  const { player } = createPlayerController();
  player.playChapter(john3);

  player.playChapter(john3);

  expect(player.store.getState().isSheetOpen).toBe(true);
});

test.each([
  [-15, 0],
  [15, 25],
  [900, 600],
])('seeking by %i seconds from 0:10 of 10:00 gives %i', async (offsetSeconds, expectedSeconds) => {
  const { player, audioPlayer } = createPlayerController();
  player.playChapter(john3);
  await audioPlayer.advancePlayback(10);

  player.seekBy(offsetSeconds);

  expect(audioPlayer.positionSeconds).toBe(expectedSeconds);
});

describe('sleep timer, with JavaScript timers suspended', () => {
  test.each([
    ['14:59', 899, '43/4'],
    ['15:00', 900, null],
  ])('15 minutes across a chapter change, at %s', async (_time, elapsedSeconds, expectedUri) => {
    const { player, audioPlayer, getPlayingUri } = createPlayerController();
    player.playChapter(john3);
    player.setSleepTimer(15);

    await audioPlayer.advancePlayback(elapsedSeconds);

    expect(getPlayingUri()).toBe(expectedUri);
  });

  test('a deadline at the end of a chapter does not start the next one', async () => {
    const { player, audioPlayer, getPlayingUri } = createPlayerController();
    player.playChapter(john3);
    player.setSleepTimer(30);

    await audioPlayer.advancePlayback(30 * 60);

    expect(getPlayingUri()).toBeNull();
  });

  test.each([
    ['continuous', { book: 43, chapter: 4 }],
    ['loop', john3],
  ])('end of chapter stops in %s mode', async (mode, expectedChapter) => {
    const { player, audioPlayer, getPlayingUri } = createPlayerController();
    player.playChapter(john3);
    player.setMode(mode);
    player.setSleepTimer('chapterEnd');

    await audioPlayer.emitStatus('finished');

    expect(getPlayingUri()).toBeNull();
    expect(player.store.getState()).toMatchObject({ chapter: expectedChapter, sleepTimer: 'off' });
  });

  test.each(['player', 'audioPlayer'])(
    'a timer that expired during a pause does not stop %s.play()',
    async (resumingObject) => {
      const context = createPlayerController();
      context.player.playChapter(john3);
      context.player.setSleepTimer(15);
      await context.audioPlayer.emitStatus('paused');
      await context.audioPlayer.advancePlayback(16 * 60);

      context[resumingObject].play();
      await context.audioPlayer.advancePlayback(5);

      expect(context.getPlayingUri()).toBe('43/3');
    }
  );
});

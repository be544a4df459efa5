import { createStore } from 'zustand/vanilla';

import type { ChapterReference } from '@/lib/scripture/reference';
import type { AudioEvent, AudioPlayer, AudioProgress } from '@/services/audio-player';

import {
  createQueue,
  getAdjacentChapter,
  hasSleepTimerExpired,
  isCurrentChapter,
  isPlaybackActive,
} from './player-rules';
import type { Direction } from './player-rules';
import { initialPlayerState, noSleepTimer } from './player-state';
import type { PlayerState, SleepTimer } from './player-state';
import type { ResolveTrack } from './track-resolver';

// After a longer interruption, sound that starts by itself would be unexpected.
const maxResumeDelayMs = 10 * 60_000;

/** Android suspends timers in the background, so every transition is driven by a player event. */
export class PlayerController {
  readonly store = createStore<PlayerState>(() => initialPlayerState);
  /** The source of the current chapter, while `audioPlayer` holds it and can resume it. */
  private loadedUri: string | null = null;
  /** The time of the last audible playback. Null after a pause. */
  private lastPlayedAt: number | null = null;
  private isOnline = true;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly resolveTrack: ResolveTrack
  ) {}

  private get state(): PlayerState {
    return this.store.getState();
  }

  /** Starts a chapter. The current chapter resumes, or opens the sheet if it is playing. */
  playChapter = ({ book, chapter }: ChapterReference): void => {
    if (!isCurrentChapter(this.state, { book, chapter })) this.cueChapter({ book, chapter }, null);
    if (isPlaybackActive(this.state)) this.setSheetOpen(true);
    else this.play();
  };

  /** Plays the chapters of `passages` in order, then stops. */
  playChapters = (passages: readonly ChapterReference[]): void => {
    const queue = createQueue(passages);
    this.cueChapter(queue[0] ?? null, queue);
    this.setMode('continuous');
    this.play();
  };

  skipChapter = (direction: Direction): void => {
    const chapter = getAdjacentChapter(this.state, direction);
    if (!chapter) return;
    this.cueChapter(chapter);
    this.play();
  };

  play = (): void => {
    if (hasSleepTimerExpired(this.state, Date.now())) this.store.setState(noSleepTimer);
    if (this.loadedUri === null) return this.loadChapter();
    this.store.setState({ status: 'playing' });
    this.audioPlayer.play();
  };

  pause = (): void => {
    // A stalled stream may never recover, so the next play() requests it again.
    if (this.state.status === 'buffering') this.loadedUri = null;
    this.lastPlayedAt = null;
    this.audioPlayer.pause();
    this.store.setState({ status: 'paused' });
  };

  close = (): void => {
    this.cueChapter(null, null);
    this.stopPlayback();
  };

  seekTo = (targetSeconds: number): void => {
    const positionSeconds = Math.min(Math.max(targetSeconds, 0), this.state.durationSeconds);
    this.store.setState({ positionSeconds });
    if (this.loadedUri !== null) this.audioPlayer.seekTo(positionSeconds);
  };

  seekBy = (offsetSeconds: number): void => {
    this.seekTo(this.state.positionSeconds + offsetSeconds);
  };

  setRate = (rate: PlayerState['rate']): void => {
    this.store.setState({ rate });
    this.audioPlayer.setRate(rate);
  };

  setMode = (mode: PlayerState['mode']): void => {
    this.store.setState({ mode });
  };

  setSleepTimer = (sleepTimer: SleepTimer): void => {
    const sleepDeadline = typeof sleepTimer === 'number' ? Date.now() + sleepTimer * 60_000 : null;
    this.store.setState({ sleepTimer, sleepDeadline });
  };

  setSheetOpen = (isSheetOpen: boolean): void => {
    this.store.setState({ isSheetOpen });
  };

  handleAudioEvent = (event: AudioEvent): void => {
    if (this.loadedUri === null) {
      // Play on the lock screen resumes whichever track the native player still holds.
      if (event.status === 'playing') this.play();
      return;
    }
    if (event.status === 'finished') this.handleChapterEnd();
    else if (this.shouldSwitchSource(event)) this.loadChapter();
    else if (event.status === 'failed') this.handleFailure();
    else this.handleProgress(event);
  };

  handleNetworkChange = (isOnline: boolean): void => {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    const { status } = this.state;
    if (status === 'playing' || status === 'paused') return;
    if (!this.resolveCurrentTrack()) this.handleFailure();
    else if (this.shouldResume(Date.now())) this.loadChapter();
    else this.pause();
  };

  private resolveCurrentTrack(): ReturnType<ResolveTrack> {
    const { chapter } = this.state;
    return chapter && this.resolveTrack(chapter, this.isOnline);
  }

  /** A chapter can be downloaded or deleted while it plays. Its new source replaces a stalled one. */
  private shouldSwitchSource({ status }: AudioEvent): boolean {
    const hasStalled = status === 'buffering' || status === 'failed';
    if (!hasStalled || !isPlaybackActive(this.state)) return false;
    const track = this.resolveCurrentTrack();
    return track !== null && track.source.uri !== this.loadedUri;
  }

  private shouldResume(now: number): boolean {
    if (this.lastPlayedAt === null || hasSleepTimerExpired(this.state, now)) return false;
    return now - this.lastPlayedAt <= maxResumeDelayMs;
  }

  private handleProgress({ status, positionSeconds, durationSeconds }: AudioProgress): void {
    const wasActive = isPlaybackActive(this.state);
    if (status === 'playing') this.lastPlayedAt = Date.now();
    if (status === 'paused') this.lastPlayedAt = null;
    this.store.setState({ status, positionSeconds, durationSeconds });

    if (hasSleepTimerExpired(this.state, Date.now())) {
      this.store.setState(noSleepTimer);
      // A timer that expired during a pause must not stop playback that has just been resumed.
      if (wasActive) this.pause();
    }
  }

  private handleChapterEnd(): void {
    const { chapter, mode, sleepTimer } = this.state;
    const nextChapter = mode === 'loop' ? chapter : getAdjacentChapter(this.state, 'next');
    const isSleepDue = sleepTimer === 'chapterEnd' || hasSleepTimerExpired(this.state, Date.now());

    if (nextChapter) this.cueChapter(nextChapter);
    else this.cueChapter(chapter, null);

    if (nextChapter && !isSleepDue) this.play();
    else this.stopPlayback();
  }

  private handleFailure(): void {
    this.unloadChapter();
    this.store.setState({ status: this.resolveCurrentTrack() ? 'failed' : 'offline' });
  }

  /** Makes `chapter` current, at its start, without loading it. */
  private cueChapter(chapter: ChapterReference | null, queue = this.state.queue): void {
    this.unloadChapter();
    const progress = { status: 'paused', positionSeconds: 0, durationSeconds: 0 } as const;
    this.store.setState({ chapter, queue, ...progress });
  }

  private loadChapter(): void {
    const { positionSeconds, rate } = this.state;
    const track = this.resolveCurrentTrack();
    if (!track) return this.handleFailure();
    this.loadedUri = track.source.uri;
    this.store.setState({ status: 'buffering' });
    this.audioPlayer.load({ ...track, positionSeconds, rate });
  }

  private unloadChapter(): void {
    this.loadedUri = null;
    this.audioPlayer.pause();
  }

  private stopPlayback(): void {
    this.lastPlayedAt = null;
    this.audioPlayer.stop();
    this.store.setState(noSleepTimer);
  }
}

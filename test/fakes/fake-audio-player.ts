import { setImmediate as flushPromises } from 'node:timers/promises';

import type { AudioEvent, AudioPlayer, AudioProgress, AudioTrack } from '@/services/audio-player';

/** Like a native player, it emits no event synchronously from a command. */
export class FakeAudioPlayer implements AudioPlayer {
  track: AudioTrack | null = null;
  isPlaying = false;
  positionSeconds = 0;
  durationSeconds = 600;
  rate = 1;
  private readonly listeners = new Set<(event: AudioEvent) => void>();

  load(track: AudioTrack) {
    this.track = track;
    this.positionSeconds = track.positionSeconds;
    this.rate = track.rate;
    this.play();
  }

  play() {
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }

  stop() {
    this.pause();
    this.track = null;
  }

  seekTo(positionSeconds: number) {
    this.positionSeconds = positionSeconds;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  subscribe(listener: (event: AudioEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Advances the clock and the playback but runs no timer, as on Android in the background. */
  async advancePlayback(seconds: number) {
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 1) {
      jest.setSystemTime(Date.now() + 1000);
      if (!this.isPlaying) continue;
      this.positionSeconds += this.rate;
      await this.emitStatus(this.positionSeconds < this.durationSeconds ? 'playing' : 'finished');
    }
  }

  /** Simulates a change that the app did not request: a call, the lock screen or a stall. */
  async emitStatus(status: AudioProgress['status'] | 'finished' | 'failed') {
    this.isPlaying = status === 'playing';
    const { positionSeconds, durationSeconds } = this;
    for (const listener of this.listeners) listener({ status, positionSeconds, durationSeconds });
    await flushPromises();
  }
}

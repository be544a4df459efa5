import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

export interface AudioTrack {
  source: { uri: string; headers?: Record<string, string> };
  /** The text of the lock screen. */
  metadata: { title: string; artist: string };
  positionSeconds: number;
  rate: number;
}

export interface AudioProgress {
  status: 'playing' | 'buffering' | 'paused';
  positionSeconds: number;
  durationSeconds: number;
}

export type AudioEvent = AudioProgress | { status: 'finished' } | { status: 'failed' };

export interface AudioPlayer {
  /** Replaces the current track and plays it. */
  load: (track: AudioTrack) => void;
  play: () => void;
  pause: () => void;
  /** Pauses and releases the lock screen to other apps. Only `load` plays again. */
  stop: () => void;
  seekTo: (positionSeconds: number) => void;
  setRate: (rate: number) => void;
  /**
   * Events arrive twice a second during playback, also while JavaScript timers are suspended.
   * Returns a function that removes `listener`.
   */
  subscribe: (listener: (event: AudioEvent) => void) => () => void;
}

// Without isLiveStream, an item that is still loading can count as live, which hides its slider.
const lockScreenOptions = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

// expo-audio has no timeout of its own.
const loadTimeoutMs = 30_000;

class DeviceAudioPlayer implements AudioPlayer {
  // By default iOS deactivates the audio session between two tracks.
  private readonly player = createAudioPlayer(null, { keepAudioSessionActive: true });
  private readonly listeners = new Set<(event: AudioEvent) => void>();
  private isReady = false;
  private isPlayRequested = false;
  private wasAudible = false;
  private isOnLockScreen = false;
  private seekTargetSeconds: number | null = null;
  private loadTimer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    this.player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
  }

  load({ source, metadata, positionSeconds, rate }: AudioTrack): void {
    this.pause();
    this.isReady = false;
    this.loadTimer = setTimeout(() => this.emitEvent({ status: 'failed' }), loadTimeoutMs);
    this.seekTargetSeconds = positionSeconds > 0 ? positionSeconds : null;
    this.player.replace(source);
    this.setRate(rate);
    // Android can start its playback service only in the foreground, so it is activated once.
    if (this.isOnLockScreen) this.player.updateLockScreenMetadata(metadata);
    else this.player.setActiveForLockScreen(true, metadata, lockScreenOptions);
    this.isOnLockScreen = true;
    this.play();
  }

  play(): void {
    try {
      this.player.play();
      this.isPlayRequested = true;
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.emitEvent({ status: 'failed' });
    }
  }

  pause(): void {
    clearTimeout(this.loadTimer);
    this.isPlayRequested = false;
    this.player.pause();
  }

  stop(): void {
    this.pause();
    if (Platform.OS === 'ios') {
      // Each lock-screen activation adds command handlers that MediaController.swift never removes,
      // so after a second one a headset button would toggle twice. The player therefore stays
      // registered, without a track or an audio session.
      this.player.replace({});
      // This rejects while the output is still draining, but iOS deactivates the session anyway.
      setIsAudioActiveAsync(false).catch(() => undefined);
    } else {
      this.player.setActiveForLockScreen(false);
      this.isOnLockScreen = false;
    }
  }

  seekTo(positionSeconds: number): void {
    this.seekTargetSeconds = positionSeconds;
    void this.applySeekTarget();
  }

  setRate(rate: number): void {
    this.player.setPlaybackRate(rate);
  }

  subscribe(listener: (event: AudioEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async applySeekTarget(): Promise<void> {
    const targetSeconds = this.seekTargetSeconds;
    if (!this.isReady || targetSeconds === null) return;
    // The default tolerances on iOS are infinite.
    await this.player.seekTo(targetSeconds, 0, 0);
    if (this.seekTargetSeconds === targetSeconds) this.seekTargetSeconds = null;
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) {
      this.isReady = false;
      this.emitEvent({ status: 'failed' });
    } else if (!this.isReady) {
      // Queued events of the previous track arrive after replace(), so the player itself is read.
      if (this.player.isLoaded) this.handleReady();
    } else if (status.didJustFinish) {
      this.emitEvent({ status: 'finished' });
    } else {
      this.repeatPlayOnResume(status);
      this.reportProgress(status);
    }
  }

  private handleReady(): void {
    clearTimeout(this.loadTimer);
    this.isReady = true;
    void this.applySeekTarget();
    // A player that the lock screen paused while it loaded emits no further status.
    this.reportProgress(this.player.currentStatus);
  }

  /**
   * Only play() requests audio focus and applies the rate. Android abandons the focus at each seek,
   * stall or pause, after which a call would not pause it. iOS resumes after a call at rate 1.
   */
  private repeatPlayOnResume({ playing, isBuffering }: AudioStatus): void {
    const isAudible = playing && !isBuffering;
    if (isAudible && !this.wasAudible && !this.player.paused) this.play();
    this.wasAudible = isAudible;
  }

  private reportProgress({ playing, isBuffering, currentTime, duration }: AudioStatus): void {
    // A call or the lock screen also pauses and resumes the player. While it buffers, `playing` is
    // always false on iOS and outdated on Android.
    if (!isBuffering && playing !== this.isPlayRequested) {
      this.isPlayRequested = !this.player.paused;
    }
    const activeStatus = isBuffering ? 'buffering' : 'playing';
    this.emitEvent({
      status: this.isPlayRequested ? activeStatus : 'paused',
      positionSeconds: this.seekTargetSeconds ?? currentTime,
      durationSeconds: duration,
    });
  }

  private emitEvent(event: AudioEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

export function createDeviceAudioPlayer(): AudioPlayer {
  // Lock-screen controls require doNotMix.
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  return new DeviceAudioPlayer();
}

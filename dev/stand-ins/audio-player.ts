import type { AudioPlayer } from '@/services/audio-player';

import { conditionsStore } from '../conditions';

const slowLoadDelayMs = 5000;

/** Delays each track while the network condition is `slow`, so that buffering can be seen. */
export function addLoadLatency(player: AudioPlayer): AudioPlayer {
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    load(track) {
      if (conditionsStore.getState().network !== 'slow') return player.load(track);
      loadTimer = setTimeout(() => player.load(track), slowLoadDelayMs);
    },
    pause() {
      clearTimeout(loadTimer);
      player.pause();
    },
    play: () => player.play(),
    stop: () => player.stop(),
    seekTo: (positionSeconds) => player.seekTo(positionSeconds),
    setRate: (rate) => player.setRate(rate),
    subscribe: (listener) => player.subscribe(listener),
  };
}

import { PlayerController } from '@/data/audio/player-controller';

import { FakeAudioPlayer } from '../fakes/fake-audio-player';

/** Returns a controller that streams chapters of 10 minutes from the URI `book/chapter`. */
export function createPlayerController() {
  jest.useFakeTimers();
  const audioPlayer = new FakeAudioPlayer();
  const player = new PlayerController(audioPlayer, ({ book, chapter }, isOnline) =>
    isOnline ? { source: { uri: `${book}/${chapter}` }, metadata: { title: '', artist: '' } } : null
  );
  audioPlayer.subscribe(player.handleAudioEvent);

  const getPlayingUri = () => (audioPlayer.isPlaying ? audioPlayer.track.source.uri : null);
  return { player, audioPlayer, getPlayingUri };
}

import { PlayerController } from '@/data/audio/player-controller';

import { FakeAudioPlayer } from '../fakes/fake-audio-player';

/**
 * Returns a controller that streams chapters of 10 minutes from the URI `book/chapter`, or plays
 * `file:book/chapter` once that URI is in `downloadedUris`.
 */
export function createPlayerController() {
  jest.useFakeTimers();
  const audioPlayer = new FakeAudioPlayer();
  const downloadedUris = new Set<string>();
  const metadata = { title: '', artist: '' };
  const player = new PlayerController(audioPlayer, ({ book, chapter }, isOnline) => {
    const uri = `${book}/${chapter}`;
    if (downloadedUris.has(uri)) return { source: { uri: `file:${uri}` }, metadata };
    return isOnline ? { source: { uri }, metadata } : null;
  });
  audioPlayer.subscribe(player.handleAudioEvent);

  const getPlayingUri = () => (audioPlayer.isPlaying ? audioPlayer.track.source.uri : null);
  return { player, audioPlayer, downloadedUris, getPlayingUri };
}

import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { useServices } from '@/contexts/services-context';
import { PlayerController } from '@/data/audio/player-controller';
import { PlayerContext } from '@/data/audio/player-hooks';
import { persistPlayerState, restorePlayerState } from '@/data/audio/player-persistence';
import { TrackResolver } from '@/data/audio/track-resolver';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

/** Connects one controller to the native player, the network and the database. */
export function PlayerProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const formatter = useReferenceFormatter();
  const [trackResolver] = useState(() => new TrackResolver(services, formatter));
  const [player] = useState(
    () => new PlayerController(services.audioPlayer, trackResolver.resolveTrack)
  );

  useEffect(() => trackResolver.setFormatter(formatter), [trackResolver, formatter]);

  useEffect(() => {
    const { audioPlayer, network, recordsDatabase } = services;
    const unsubscribeCallbacks = [
      audioPlayer.subscribe(player.handleAudioEvent),
      network.subscribe(player.handleNetworkChange),
      persistPlayerState(recordsDatabase, player.store),
    ];
    void network.isOnline().then(player.handleNetworkChange);
    // If the read fails, the player stays closed and the screens report the storage failure.
    restorePlayerState(recordsDatabase, player.store).catch(() => undefined);

    return () => {
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
      player.close();
    };
  }, [services, player]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

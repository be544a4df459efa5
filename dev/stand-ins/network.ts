import type { Network } from '@/services/network';

import { conditionsStore } from '../conditions';

export const standInNetwork: Network = {
  isOnline: async () => conditionsStore.getState().network !== 'offline',
  subscribe: (listener) =>
    conditionsStore.subscribe(({ network }) => listener(network !== 'offline')),
};

import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline = async () => this.isConnected;

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}

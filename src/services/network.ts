import NetInfo from '@react-native-community/netinfo';

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createDeviceNetwork(): Network {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state (null) counts as online, so that the request is attempted.
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

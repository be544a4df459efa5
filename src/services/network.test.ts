import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

test('the reachability poll, which contacts a third party, is disabled', () => {
  createDeviceNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

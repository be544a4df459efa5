import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './browser/date-time-picker';
import { browserNotifier } from './browser/notifier';
import { browserSharing } from './browser/sharing';
import { browserSystem } from './browser/system';
import { installBrowserControls, installDevMenuControls } from './condition-controls';
import manifest from './generated/manifest.json';
import assetId from './generated/scripture.db';
import { openDevRecordsDatabase } from './records-database';
import { standInNetwork } from './stand-ins/network';

/** On a phone only the providers are replaced. The browser also needs the device APIs replaced. */
export function createDevServices(): Services {
  const phoneServices: Services = {
    ...createDeviceServices({ assetId, contentHash: manifest.contentHash }),
    openRecordsDatabase: openDevRecordsDatabase,
    network: standInNetwork,
  };

  if (Platform.OS !== 'web') {
    installDevMenuControls();
    return phoneServices;
  }

  installBrowserControls();
  return {
    ...phoneServices,
    DateTimePicker: BrowserDateTimePicker,
    notifier: browserNotifier,
    sharing: browserSharing,
    system: browserSystem,
  };
}

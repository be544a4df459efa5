import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/lib/database/database';

import { DeviceDateTimePicker } from './date-time-picker';
import { loadFonts } from './fonts';
import { createDeviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { openScriptureDatabase } from './scripture-database';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceSystem } from './system';

export function createDeviceServices(
  scriptureAsset: Parameters<typeof openScriptureDatabase>[0]
): Services {
  return {
    openRecordsDatabase: async () => createDatabase(await openDatabaseAsync('records.db')),
    openScriptureDatabase: () => openScriptureDatabase(scriptureAsset),
    loadFonts,
    createId: randomUUID,
    DateTimePicker: DeviceDateTimePicker,
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(),
    sharing: deviceSharing,
    system: deviceSystem,
  };
}

import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/lib/database/database';
import { shareDatabase } from '@/lib/database/share-database';

import { createAudioApi } from './audio-api';
import { createDeviceAudioPlayer } from './audio-player';
import { DeviceDateTimePicker } from './date-time-picker';
import { createEnglishTextApi } from './english-text-api';
import { createStudyApi } from './fhl-study/study-client';
import { deviceFileStorage } from './file-storage';
import { loadFonts } from './fonts';
import { createHttpClient } from './http-client';
import { setKeepAwake } from './keep-awake';
import { createDeviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { openScriptureDatabase } from './scripture-database';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceSystem } from './system';

export function createDeviceServices(
  scriptureAsset: Parameters<typeof openScriptureDatabase>[0]
): Services {
  const httpClient = createHttpClient({
    userAgent: `Lamplight/${Constants.expoConfig?.version}`,
    fileStorage: deviceFileStorage,
  });

  return {
    openRecordsDatabase: shareDatabase(async () =>
      createDatabase(await openDatabaseAsync('records.db'))
    ),
    openScriptureDatabase: shareDatabase(() => openScriptureDatabase(scriptureAsset)),
    loadFonts,
    createId: randomUUID,
    setKeepAwake,
    DateTimePicker: DeviceDateTimePicker,
    audioPlayer: createDeviceAudioPlayer(),
    fileStorage: deviceFileStorage,
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(),
    sharing: deviceSharing,
    system: deviceSystem,
    audioApi: createAudioApi(httpClient, deviceFileStorage, 'https://media.fhl.net'),
    englishTextApi: createEnglishTextApi(httpClient, deviceFileStorage, 'https://ebible.org'),
    studyApi: createStudyApi(httpClient, 'https://bible.fhl.net'),
  };
}

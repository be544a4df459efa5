import { Platform } from 'react-native';

import { shareDatabase } from '@/lib/database/share-database';
import { createDeviceServices } from '@/services/device-services';
import { deviceFileStorage } from '@/services/file-storage';
import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './browser/date-time-picker';
import { browserFileStorage } from './browser/file-storage';
import { handlePlayRejections } from './browser/media-playback';
import { browserNotifier } from './browser/notifier';
import { browserSharing } from './browser/sharing';
import { browserSystem } from './browser/system';
import { installBrowserControls, installDevMenuControls } from './condition-controls';
import manifest from './generated/manifest.json';
import assetId from './generated/scripture.db';
import { openDevRecordsDatabase } from './records-database';
import { createStandInAudioApi } from './stand-ins/audio-api';
import { addLoadLatency } from './stand-ins/audio-player';
import { standInEnglishTextApi } from './stand-ins/english-text-api';
import { standInNetwork } from './stand-ins/network';
import { standInStudyApi } from './stand-ins/study-api';

/** On a phone only the providers are replaced. The browser also needs the device APIs replaced. */
export function createDevServices(): Services {
  const deviceServices = createDeviceServices({ assetId, contentHash: manifest.contentHash });
  const phoneServices: Services = {
    ...deviceServices,
    openRecordsDatabase: shareDatabase(openDevRecordsDatabase),
    audioPlayer: addLoadLatency(deviceServices.audioPlayer),
    network: standInNetwork,
    audioApi: createStandInAudioApi(deviceFileStorage),
    englishTextApi: standInEnglishTextApi,
    studyApi: standInStudyApi,
  };

  if (Platform.OS !== 'web') {
    installDevMenuControls();
    return phoneServices;
  }

  installBrowserControls();
  handlePlayRejections();
  return {
    ...phoneServices,
    DateTimePicker: BrowserDateTimePicker,
    fileStorage: browserFileStorage,
    notifier: browserNotifier,
    sharing: browserSharing,
    system: browserSystem,
    audioApi: createStandInAudioApi(browserFileStorage),
  };
}

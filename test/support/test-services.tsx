import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { View } from 'react-native';

import { saveStoredValues } from '@/data/settings/settings-queries';
import { createDatabase } from '@/lib/database/database';

import { injectStorageFailures } from '../../dev/failing-connection';
import { FakeAudioApi } from '../fakes/fake-audio-api';
import { FakeAudioPlayer } from '../fakes/fake-audio-player';
import { FakeEnglishTextApi } from '../fakes/fake-english-text-api';
import { FakeFileStorage } from '../fakes/fake-file-storage';
import { FakeNetwork } from '../fakes/fake-network';
import { FakeNotifier } from '../fakes/fake-notifier';
import { FakeStudyApi } from '../fakes/fake-study-api';
import { FakeSystem } from '../fakes/fake-system';
import { openRecordsDatabase } from './records-database';
import { openSqliteConnection } from './sqlite-connection';
import { openStandInDatabase } from './stand-in-database';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lamplight-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

/**
 * Returns the services of one simulated device, on which onboarding is complete unless
 * `storedValues` says otherwise. Each launch opens a new connection to the same records file;
 * `recordsDatabase` is a separate connection for the test's own reads and writes.
 */
export async function createTestServices(storedValues = {}) {
  const recordsPath = path.join(temporaryDirectory, `${randomUUID()}.db`);
  const recordsDatabase = await openRecordsDatabase(recordsPath);
  await saveStoredValues(recordsDatabase, { hasCompletedOnboarding: true, ...storedValues });
  const scriptureDatabase = openStandInDatabase();
  const storage = { condition: 'working' };
  const fileStorage = new FakeFileStorage();

  return {
    recordsDatabase,
    scriptureDatabase,
    storage,
    openRecordsDatabase: async () =>
      createDatabase(
        injectStorageFailures(openSqliteConnection(recordsPath), () => storage.condition)
      ),
    openScriptureDatabase: async () => scriptureDatabase,
    loadFonts: async () => undefined,
    createId: randomUUID,
    setKeepAwake: jest.fn(),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    audioPlayer: new FakeAudioPlayer(),
    fileStorage,
    network: new FakeNetwork(),
    notifier: new FakeNotifier(),
    system: new FakeSystem(),
    audioApi: new FakeAudioApi(fileStorage),
    englishTextApi: new FakeEnglishTextApi(fileStorage),
    studyApi: new FakeStudyApi(),
    sharing: {
      copyText: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
  };
}

import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { View } from 'react-native';

import { saveStoredValues } from '@/data/settings/stored-values';
import { createDatabase } from '@/lib/database/database';

import { injectStorageFailures } from '../../dev/failing-connection';
import { FakeNetwork } from '../fakes/fake-network';
import { FakeNotifier } from '../fakes/fake-notifier';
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
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    network: new FakeNetwork(),
    notifier: new FakeNotifier(),
    system: new FakeSystem(),
    sharing: {
      copyText: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
  };
}

import { File, Paths } from 'expo-file-system';

import { deviceFileStorage } from './file-storage';

// jest-expo backs expo-file-system with the package's own in-memory implementation.
function writeFile(path, bytes) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
}

test('a moved file is listed in a directory that did not exist', () => {
  writeFile('source/first', [1]);

  deviceFileStorage.move('source/first', 'destination/second');

  expect(deviceFileStorage.listFiles('destination')).toEqual(['destination/second']);
});

test('a directory that does not exist has no files', () => {
  expect(deviceFileStorage.listFiles('missing')).toEqual([]);
});

test('byteCount limits a read to the start of the file', async () => {
  writeFile('source/content', [1, 2, 3]);

  expect([...(await deviceFileStorage.readBytes('source/content', 2))]).toEqual([1, 2]);
});

test('deletion is idempotent', () => {
  writeFile('source/deleted', [1]);

  deviceFileStorage.delete('source/deleted');
  deviceFileStorage.delete('source/deleted');

  expect(deviceFileStorage.getSize('source/deleted')).toBe(0);
});

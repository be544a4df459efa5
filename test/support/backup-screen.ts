import { createPickedFile, insertRecords } from './backup-fixtures';
import { pressControl, renderApp } from './render-app';
import { createTestServices } from './test-services';

export async function openBackupScreen(localRecords = {}) {
  const services = await createTestServices();
  await insertRecords(services.recordsDatabase, localRecords);
  await renderApp(services, '/backup');
  return services;
}

export async function chooseBackupFile(services, text) {
  services.sharing.pickFile.mockResolvedValueOnce(createPickedFile(text));
  await pressControl('选择备份文件');
}

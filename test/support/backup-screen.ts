import { createPickedFile } from './backup-fixtures';
import { pressControl } from './render-app';
import { renderWithRecords } from './render-with-records';

export function openBackupScreen(localRecords = {}) {
  return renderWithRecords('/backup', localRecords);
}

export async function chooseBackupFile(services, text) {
  services.sharing.pickFile.mockResolvedValueOnce(createPickedFile(text));
  await pressControl('选择备份文件');
}

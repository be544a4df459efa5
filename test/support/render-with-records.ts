import { insertRecords } from './insert-records';
import { renderApp } from './render-app';
import { createTestServices } from './test-services';

export async function renderWithRecords(initialUrl, recordsByTable = {}) {
  const services = await createTestServices();
  await insertRecords(services.recordsDatabase, recordsByTable);
  await renderApp(services, initialUrl);
  return services;
}

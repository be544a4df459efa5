import { screen } from '@testing-library/react-native';

import { installSampleEnglish } from '../support/english-text';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('a topic shows its introduction and the text of its passages', async () => {
  await renderApp(await createTestServices(), '/topics');

  await pressControl('安慰');

  expect(screen.getByText('心里难过的时候，听那位赐各样安慰的神说话。')).toBeVisible();
  expect(screen.getByText(/^耶和华是我的牧者/)).toBeVisible();
});

test('a topic passage opens the reader at its verses', async () => {
  await renderApp(await createTestServices(), '/topics/comfort');

  await pressControl(/诗篇 23:1–4/);

  expect(screen).toHavePathnameWithParams('/passage?book=19&chapter=23&verse=1&verseEnd=4');
});

test('a comfort topic leads to a new prayer', async () => {
  await renderApp(await createTestServices(), '/topics/grief');

  await pressControl('把心事带到祷告里');

  expect(screen).toHavePathname('/prayers/new');
});

test('titles follow the language while scripture follows the script', async () => {
  const services = await createTestServices({ language: 'en', script: 'traditional' });

  await renderApp(services, '/topics/comfort');

  expect(screen.getByRole('heading', { name: 'Comfort' })).toBeVisible();
  expect(screen.getByText(/^耶和華是我的牧者/)).toBeVisible();
});

test('the English interface adds the installed English text', async () => {
  const services = await createTestServices({ language: 'en' });
  await installSampleEnglish(services.scriptureDatabase);

  await renderApp(services, '/topics/comfort');

  expect(screen.getByText(/is my shepherd/)).toBeVisible();
});

test('an unknown topic shows the not-found screen', async () => {
  await renderApp(await createTestServices(), '/topics/unknown');

  expect(screen.getByText('找不到这一页')).toBeVisible();
});

test('a prophecy shows the text of both testaments', async () => {
  await renderApp(await createTestServices(), '/prophecies');

  await pressControl('降生', 'radio');

  expect(screen.getByRole('button', { name: /旧约 · 弥迦书 5:2/ })).toHaveTextContent(
    /弥迦书5章2节/
  );
  expect(screen.getByRole('button', { name: /新约 · 马太福音 2:4–6/ })).toHaveTextContent(
    /马太福音2章4节.*马太福音2章6节/
  );
});

import { screen } from '@testing-library/react-native';

import { pressVerses } from '../support/reader';
import { pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openStudySheet(services, { book = 43, chapter = 3, verses = [16] } = {}) {
  await renderApp(services, `/bible?book=${book}&chapter=${chapter}&verse=${verses[0]}`);
  await pressVerses(...verses);
  await pressControl('研读');
}

async function lookUpNumber(text) {
  await pressControl('字典', 'radio');
  await typeText('原文编号', text);
  await pressControl('查询');
}

test('a word opens its dictionary entry', async () => {
  await openStudySheet(await createTestServices());

  await pressControl(/ἠγάπησεν/);

  expect(screen.getByRole('radio', { name: '字典', checked: true })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'ἀγαπάω' })).toBeVisible();
});

test.each([
  ['ｈ４３０ ', 'H430 · 希伯来文'],
  ['G1', '字典里没有 G1'],
  ['26', '请在数字前加上 G（希腊文）或 H（希伯来文）。'],
  ['G9999', '编号的范围是 G1–G5624 和 H1–H8674。'],
])('typing "%s" shows %s', async (text, expectedText) => {
  await openStudySheet(await createTestServices());

  await lookUpNumber(text);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the commentary opens reflowed at the section on the verse', async () => {
  await openStudySheet(await createTestServices());

  await pressControl('注释', 'radio');

  expect(screen.getByText(/使信的人得着永生。/)).toBeVisible();
  expect(screen.queryByText(/人子要被举起来/)).toBeNull();
});

test('a reference in the whole commentary opens the reader', async () => {
  await openStudySheet(await createTestServices());
  await pressControl('注释', 'radio');
  await pressControl('阅读整段注释');

  await pressControl('民 21:4-9', 'link');

  expect(screen).toHavePathnameWithParams('/passage?book=4&chapter=21&verse=4&verseEnd=9');
  expect(screen.queryByRole('radio', { name: '注释' })).toBeNull();
});

test('Back from a reference returns to the commentary', async () => {
  await openStudySheet(await createTestServices());
  await pressControl('注释', 'radio');
  await pressControl('罗 5:8', 'link');

  await pressControl('返回');

  expect(screen.getByRole('radio', { name: '注释', checked: true })).toBeVisible();
});

test('the user steps through a range up to its last verse', async () => {
  const services = await createTestServices({ script: 'traditional' });
  await openStudySheet(services, { verses: [16, 17] });

  await pressControl('下一节');

  expect(services.studyApi.getWordAnalysis).toHaveBeenLastCalledWith(
    { book: 43, chapter: 3, verse: 17 },
    expect.objectContaining({ script: 'traditional' })
  );
  expect(screen.getByRole('button', { name: '下一节' })).toBeDisabled();
});

test('stepping to the next verse aborts the pending request', async () => {
  const services = await createTestServices();
  services.studyApi.simulateRequest.mockReturnValue(new Promise(() => undefined));
  await openStudySheet(services, { verses: [16, 17] });

  await pressControl('下一节');

  const { calls } = services.studyApi.getWordAnalysis.mock;
  expect(calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});

test('Old Testament words open the provider’s site and make no request', async () => {
  const services = await createTestServices();
  await openStudySheet(services, { book: 9, chapter: 3, verses: [10] });

  await pressControl('到信望爱网站查看原文解析');

  expect(services.system.openWebPage).toHaveBeenCalledWith(
    'https://bible.fhl.net/new/parsing.php?engs=1%20Sam&chap=3&sec=10'
  );
  expect(services.studyApi.simulateRequest).not.toHaveBeenCalled();
});

test('the source opens the provider’s licence', async () => {
  const services = await createTestServices();
  await openStudySheet(services);

  await pressControl('来源：信望爱 · 版权与授权', 'link');

  expect(services.system.openWebPage).toHaveBeenCalledWith('https://www.fhl.net/gb/fhl/fhl8.html');
});

test('offline, the sheet says that study needs a connection and makes no request', async () => {
  const services = await createTestServices();
  services.network.setOnline(false);

  await openStudySheet(services);

  expect(screen.getByText('研读需要连接网络')).toBeVisible();
  expect(services.studyApi.simulateRequest).not.toHaveBeenCalled();
});

test('Retry loads the words after a refused request', async () => {
  const services = await createTestServices();
  services.studyApi.simulateRequest.mockRejectedValueOnce(new Error('status 503'));
  await openStudySheet(services);

  await pressControl('重试');

  expect(screen.getByText('ἠγάπησεν')).toBeVisible();
});

test('a pending request shows the loading state', async () => {
  const services = await createTestServices();
  services.studyApi.simulateRequest.mockReturnValue(new Promise(() => undefined));

  await openStudySheet(services);

  expect(screen.getByText('正在加载…')).toBeVisible();
});

test('a verse without commentary shows the empty state', async () => {
  const services = await createTestServices();
  services.studyApi.getCommentary.mockResolvedValue(null);
  await openStudySheet(services);

  await pressControl('注释', 'radio');

  expect(screen.getByText('这一节还没有注释')).toBeVisible();
});

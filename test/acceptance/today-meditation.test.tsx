import { act, screen } from '@testing-library/react-native';

import {
  advanceToWriteStep,
  getJournalInput,
  getStoredJournalText,
  journalLabel,
} from '../support/journal';
import { advanceTime, pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const meditationPath = '/meditation/2027-01-08';
let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderMeditateStep() {
  await renderApp(services, meditationPath);
  await pressControl('继续');
  await pressControl('继续');
}

test('the steps appear in order, with one page per question', async () => {
  await renderApp(services, meditationPath);

  for (const expectedHeading of ['安静', '读经', '默想 1/2', '默想 2/2', '祷告', '操练']) {
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await pressControl('继续');
  }

  expect(screen.getByRole('heading', { name: '记录' })).toBeVisible();
});

test('finishing marks the day on the week strip', async () => {
  await renderApp(services);
  await pressControl('开始安静默想');
  await advanceToWriteStep();

  await pressControl('完成');

  expect(screen.getByRole('button', { name: '2027年1月8日，已默想' })).toBeVisible();
});

test('closing before the end leaves the day unmarked', async () => {
  await renderMeditateStep();

  await pressControl('关闭');

  expect(screen.getByRole('button', { name: '2027年1月8日' })).toBeVisible();
});

test('a failure to record the completion keeps the meditation open', async () => {
  await renderApp(services, meditationPath);
  await advanceToWriteStep();
  services.storage.condition = 'failingWrites';

  await pressControl('完成');

  expect(screen).toHavePathname(meditationPath);
  expect(screen.getByText('没能保存。请检查存储空间后再试。')).toBeOnTheScreen();
});

test('the write step continues the text that was typed on Today', async () => {
  await renderApp(services);
  await typeText(journalLabel, '早上写的');

  await pressControl('开始安静默想');
  await advanceToWriteStep();

  expect(getJournalInput()).toHaveDisplayValue('早上写的');
});

test('Today reloads the text that the write step changed', async () => {
  await renderApp(services);
  await typeText(journalLabel, '早上写的');
  await pressControl('开始安静默想');
  await advanceToWriteStep();

  await typeText(journalLabel, '早上写的，默想后补充');
  await pressControl('完成');

  expect(getJournalInput()).toHaveDisplayValue('早上写的，默想后补充');
  expect(await getStoredJournalText(services)).toBe('早上写的，默想后补充');
});

test('Android Back returns to the previous step', async () => {
  await renderMeditateStep();

  await act(async () => services.system.pressBackButton());

  expect(screen.getByRole('heading', { name: '读经' })).toBeVisible();
});

test('the passage can be read beside a question', async () => {
  await renderMeditateStep();

  await pressControl('诗篇 23:1–6');

  expect(screen.getByText('耶和华是我的牧者，我必不致缺乏。')).toBeVisible();
});

test('the silence timer continues across questions', async () => {
  await renderMeditateStep();
  await pressControl('5 分钟', 'radio');
  await pressControl('开始静默计时，5:00');

  await advanceTime(40_000);
  await pressControl('继续');

  expect(screen.getByRole('button', { name: '暂停计时，还剩 4:20' })).toBeVisible();
});

test('the screen is kept awake until the silence timer finishes', async () => {
  await renderMeditateStep();
  await pressControl('开始静默计时，2:00');
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(true, expect.any(String));

  await advanceTime(120_000);

  expect(screen.getByText('时间到了，预备好就继续')).toBeVisible();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(false, expect.any(String));
});

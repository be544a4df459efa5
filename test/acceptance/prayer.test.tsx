import { fireEvent, screen } from '@testing-library/react-native';

import { saveDelayMs } from '@/data/autosave/draft-store';
import { getPrayers } from '@/data/prayers/prayer-queries';

import {
  advanceTime,
  pickDateTime,
  pressControl,
  renderApp,
  typeText,
} from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';
import { createTestServices } from '../support/test-services';

const prayer = {
  id: '00000000-0000-4000-8000-000000000001',
  title: '家人的健康',
  detail: '下周复查。',
  status: 'praying',
  createdAt: new Date(2027, 0, 1, 9).toISOString(),
  answeredAt: null,
};
const answeredPrayer = {
  ...prayer,
  status: 'answered',
  answeredAt: new Date(2027, 0, 7, 9).toISOString(),
};

function renderPrayerList(...prayers) {
  return renderWithRecords('/prayers', { prayers });
}

async function renderEditor(item) {
  const services = await renderPrayerList(item);
  if (item.status === 'answered') await pressControl(/蒙应允/, 'radio');
  await pressControl(/家人的健康/);
  return services;
}

async function renderNewEditor() {
  const services = await renderPrayerList(prayer);
  await pressControl('添加祷告事项');
  return services;
}

async function typeAndAutosave(label, text) {
  await typeText(label, text);
  await advanceTime(saveDelayMs);
}

test('an empty list invites the first prayer', async () => {
  await renderPrayerList();

  expect(screen.getByText('把心里的事告诉神')).toBeVisible();
});

test.each(['完成', '返回'])('a new prayer is listed after pressing %s', async (buttonName) => {
  await renderNewEditor();
  await typeText('标题', '新的工作');
  await typeText('详情', '周五面试。');

  await pressControl(buttonName);

  expect(screen.getByRole('button', { name: /新的工作/ })).toHaveTextContent(
    /周五面试。2027年1月8日起 · 第 1 天/
  );
});

test('leaving a new prayer blank adds nothing', async () => {
  const services = await renderNewEditor();
  await typeText('标题', ' ');

  await pressControl('完成');

  expect(await getPrayers(services.recordsDatabase)).toEqual([prayer]);
});

test('an edit is saved while the editor stays open', async () => {
  const services = await renderEditor(prayer);

  await typeAndAutosave('详情', '结果正常。');

  expect(await getPrayers(services.recordsDatabase)).toEqual([{ ...prayer, detail: '结果正常。' }]);
});

describe('an emptied prayer', () => {
  let services;

  beforeEach(async () => {
    services = await renderEditor(answeredPrayer);
    await typeAndAutosave('标题', '家');
    await typeAndAutosave('标题', '');
    await typeAndAutosave('详情', '');
  });

  test('is not deleted by autosave', async () => {
    expect(await getPrayers(services.recordsDatabase)).toMatchObject([{ detail: prayer.detail }]);
    expect(screen.getByText(/离开时会删除/)).toBeVisible();
  });

  test('is deleted on leaving', async () => {
    await pressControl('返回');

    expect(await getPrayers(services.recordsDatabase)).toEqual([]);
  });

  test('is restored by Undo with all of its text', async () => {
    await pressControl('完成');

    await pressControl('撤销');

    expect(await getPrayers(services.recordsDatabase)).toEqual([answeredPrayer]);
  });

  test('retains its status and dates when it gets a new title', async () => {
    await typeText('标题', '妈妈的健康');

    await pressControl('返回');

    expect(await getPrayers(services.recordsDatabase)).toEqual([
      { ...answeredPrayer, title: '妈妈的健康', detail: '' },
    ]);
  });
});

test('a double tap on Done closes only the editor', async () => {
  await renderEditor(prayer);
  await typeText('详情', '结果正常。');

  fireEvent.press(screen.getByRole('button', { name: '完成' }));
  await pressControl('完成');

  expect(screen).toHavePathname('/prayers');
});

test('the editor stays open and offers Retry when the save fails', async () => {
  const services = await renderNewEditor();
  services.storage.condition = 'failingWrites';
  await typeText('标题', '新的工作');

  await pressControl('完成');

  expect(screen).toHavePathname('/prayers/new');
  expect(screen.getByRole('button', { name: '重试' })).toBeVisible();
});

test.each([
  ['蒙应允', '2027年1月8日蒙应允 · 祷告了 8 天'],
  ['已归档', '2027年1月1日记下'],
])('a prayer set to %s moves to that list and reads %s', async (status, expectedPeriod) => {
  await renderEditor(prayer);

  await pressControl(status, 'radio');
  await pressControl('完成');
  await pressControl(`${status} 1`, 'radio');

  expect(screen.getByText(expectedPeriod)).toBeVisible();
});

test('the date answered survives a mistaken change of status', async () => {
  const services = await renderEditor(answeredPrayer);
  await pressControl('祷告中', 'radio');

  await pressControl('蒙应允', 'radio');

  expect(await getPrayers(services.recordsDatabase)).toEqual([answeredPrayer]);
});

test('the date answered can be corrected', async () => {
  await renderEditor(answeredPrayer);

  await pressControl(/蒙应允的日期/);
  await pickDateTime(new Date(2027, 0, 3, 12));

  expect(screen.getByText('2027年1月3日蒙应允 · 祷告了 3 天')).toBeVisible();
});

test.each(['2026-12-31', '2027-01-09'])('%s is refused as the date answered', async (date) => {
  const services = await renderEditor(answeredPrayer);

  await pressControl(/蒙应允的日期/);
  await pickDateTime(new Date(`${date}T12:00`));

  expect(screen.getByText('请选择2027年1月1日到今天之间的日期。')).toBeOnTheScreen();
  expect(await getPrayers(services.recordsDatabase)).toEqual([answeredPrayer]);
});

test('the accessibility action deletes a prayer from the list', async () => {
  const services = await renderPrayerList(prayer);

  fireEvent(screen.getByRole('button', { name: /家人的健康/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(await getPrayers(services.recordsDatabase)).toEqual([]);
});

test('Undo restores a prayer with the text typed just before deleting', async () => {
  const services = await renderEditor(prayer);
  await typeText('详情', '结果正常。');
  await pressControl('删除祷告事项');

  await pressControl('撤销');

  expect(await getPrayers(services.recordsDatabase)).toEqual([{ ...prayer, detail: '结果正常。' }]);
});

test('a link to a missing prayer shows the not-found screen', async () => {
  await renderApp(await createTestServices(), `/prayers/${prayer.id}`);

  expect(screen.getByText('找不到这一页')).toBeVisible();
});

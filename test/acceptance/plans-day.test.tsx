import { act, screen } from '@testing-library/react-native';

import { jonahInTwoDays } from '../support/plans';
import { advanceTime, pressControl } from '../support/render-app';
import { renderPlan } from '../support/render-plan';

test('checking one of two passages makes the day partial', async () => {
  await renderPlan('/plans/:id', jonahInTwoDays);
  await pressControl('1月8日，第 1 天，今天');

  await pressControl('约拿书 2', 'checkbox');
  await pressControl('返回');

  expect(screen.getByLabelText('1月8日，第 1 天，部分已读')).toBeVisible();
});

test('a checkbox that cannot be saved stays unchecked and reports the failure', async () => {
  const { services } = await renderPlan('/plans/:id/day/0');
  services.storage.condition = 'failingWrites';

  await pressControl('箴言 1', 'checkbox');

  expect(screen.getByRole('checkbox', { name: '箴言 1' })).not.toBeChecked();
  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
});

test('the reader marks each passage read and ends at the completed day', async () => {
  const { getStoredPlan } = await renderPlan('/plans/:id/day/0', jonahInTwoDays);
  await pressControl('开始阅读');

  await pressControl('读完，继续');
  expect(screen.getByText(/约拿书2章1节/)).toBeOnTheScreen();
  await advanceTime(1000);
  await pressControl('读完了');

  expect(screen.getByText('第 1 天读完了')).toBeVisible();
  expect((await getStoredPlan()).days[0].readFlags).toEqual([true, true]);
});

test('a double tap in the reader marks only one passage read', async () => {
  const { getStoredPlan } = await renderPlan('/plans/:id/day/0', jonahInTwoDays);
  await pressControl('开始阅读');

  await pressControl(/^读完/);
  await pressControl(/^读完/);

  expect((await getStoredPlan()).days[0].readFlags).toEqual([true, false]);
});

test('Catch up leads through the unfinished days, oldest first, on their dates', async () => {
  const { getStoredPlan } = await renderPlan(
    '/plans/:id',
    { startDate: '2027-01-05' },
    { 1: [true] }
  );

  await pressControl('按原日期补读');
  await pressControl('箴言 1', 'checkbox');
  await pressControl('接着补读第 3 天');
  await pressControl('读完了');
  await pressControl('接着读今天的经文');

  expect(screen.getByText('第 4 天 · 1 / 1')).toBeVisible();
  expect((await getStoredPlan()).days.filter((day) => day.completedAt !== null)).toMatchObject([
    { scheduledDate: '2027-01-05' },
    { scheduledDate: '2027-01-06' },
    { scheduledDate: '2027-01-07' },
  ]);
});

test('reading the last passage shows that the plan is finished', async () => {
  await renderPlan('/plans/:id/day/1', jonahInTwoDays, { 0: [true, true], 1: [true, false] });

  await pressControl('约拿书 4', 'checkbox');

  expect(screen.getByText('整个计划读完了')).toBeVisible();
});

test('Listen plays the chapters of the day and stops', async () => {
  const { services } = await renderPlan('/plans/:id/day/0', jonahInTwoDays);
  const { audioPlayer } = services;
  audioPlayer.durationSeconds = 2;

  await pressControl('聆听');
  await act(() => audioPlayer.advancePlayback(3));
  expect(audioPlayer.track.source.uri).toBe('https://audio.test/32/2.mp3');
  await act(() => audioPlayer.advancePlayback(2));

  expect(audioPlayer.isPlaying).toBe(false);
});

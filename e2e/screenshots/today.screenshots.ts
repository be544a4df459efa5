import { tapButton } from '../controls';
import { installEnglish } from '../english-text';
import { openApp, setConditions, setLocalTime } from '../fixtures';
import { test } from './fixtures';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement.scrollIntoView());
}

test('onboarding @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/');
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await captureScreen('today-onboarding');
  await tapButton(page, t('onboarding:start'));
  await page.getByRole('button', { name: t('today:hero.meditate') }).waitFor();
  await captureScreen('today-first-launch');
});

test('Today and the calendar @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: t('suggestions:dismiss') }).waitFor();
  await captureScreen('today-hero');
  await scrollToHeading(page, t('today:sections.passage'));
  await captureScreen('today-passage');
  await page
    .getByRole('textbox')
    .fill('原来幽谷里才改口称「你」。最难的那几个月，也是我祷告最真实的时候。');
  await page.getByText(t('autosave.saved')).waitFor();
  await scrollToHeading(page, t('today:journal.title'));
  await captureScreen('today-journal');
  await tapButton(page, t('today:calendar.title'));
  await captureScreen('today-calendar');
});

test('guided meditation @main', async ({ page, t, captureScreen }) => {
  const showNextPage = () => tapButton(page, t('today:meditation.next'));
  await openApp(page, '/meditation/2027-01-08');
  await captureScreen('today-meditation-still');
  await showNextPage();
  await captureScreen('today-meditation-read');
  await showNextPage();
  await captureScreen('today-meditation-question');
  await tapButton(page, t('today:timer.actions.ready', { time: '2:00' }));
  for (const name of ['timer', 'pray', 'practice', 'write']) {
    await showNextPage();
    await captureScreen(`today-meditation-${name}`);
  }
});

test('the passage beside a question', async ({ page, captureScreen }) => {
  await openApp(page, '/meditation/2027-01-08');
  for (const name of ['继续', '继续', '诗篇 23:1–6']) await tapButton(page, name);
  await captureScreen('today-meditation-passage');
});

test('the longest key verse and title @main', async ({ page, t, captureScreen }) => {
  for (const [name, date] of [
    ['long-verse', '2027-03-22'],
    ['long-title', '2027-02-08'],
  ]) {
    await setLocalTime(page, `${date}T07:05`);
    await openApp(page, '/', { sampleRecords: 'typical' });
    await page.getByRole('button', { name: t('today:hero.meditate') }).waitFor();
    await captureScreen(`today-${name}`);
  }
});

test('an earlier entry, its erasure and a failed save', async ({ page, captureScreen }) => {
  await openApp(page, '/', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: '2027年1月7日' }).click();
  await captureScreen('today-other-day');
  await page.getByRole('button', { name: '这一天写下的领受' }).click();
  await page.getByRole('textbox').clear();
  await captureScreen('today-journal-emptied');
  await tapButton(page, '恢复文字');
  await setConditions(page, { storage: 'failingWrites' });
  await page.getByRole('textbox').fill('存储空间满了，这句话还在。');
  await page.getByRole('button', { name: '重试' }).waitFor();
  await scrollToHeading(page, '我的领受');
  await captureScreen('today-save-failure');
  await tapButton(page, '返回');
  await captureScreen('today-save-failure-toast');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('the installed English text', async ({ page, t, captureScreen }) => {
    await installEnglish(page);
    await openApp(page, '/devotional/2027-03-22');
    await captureScreen('today-english-hero');
    await scrollToHeading(page, t('today:sections.passage'));
    await captureScreen('today-english-passage');
  });
});

import { expect } from '@playwright/test';

import { fillField, getButton, getField, selectOption, tapButton } from './controls';
import { test } from './fixtures';
import {
  downloadPlayingChapter,
  playCurrentChapter,
  playDownloadedChapter,
} from './journey/audio-actions';
import {
  completeMeditation,
  completeOnboarding,
  getJournalField,
  writeJournal,
} from './journey/devotion-actions';
import { expectText, goBack, launchApp, openTab } from './journey/navigation-actions';
import {
  getPlanCard,
  readDuePlanDay,
  readPlanDay,
  reschedulePlan,
  startCustomPlan,
  startTemplatePlan,
} from './journey/plan-actions';
import {
  closeSheet,
  downloadEnglishText,
  favoriteVerse,
  highlightVerse,
  openChapter,
  openReference,
  openStudySheet,
  searchScripture,
  selectCompareMode,
  writeNote,
} from './journey/reader-actions';
import { expectEqualRecords, expectRecordsOnScreen } from './journey/record-assertions';
import {
  addPrayer,
  exportBackup,
  importBackup,
  markPrayerAnswered,
  reviewMemoryCard,
} from './journey/tool-actions';
import {
  customPlanName,
  journalTexts,
  noteTexts,
  prayer,
  templatePlanName,
} from './journey/user-input';
import { getVerseRow } from './reader';

test('a new reader uses the app for 14 days, then moves to a second device', async ({
  page,
  secondPage,
}) => {
  test.slow();

  await test.step('day 1: onboarding, guided meditation and a template plan', async () => {
    await launchApp(page, '2027-01-08');
    await completeOnboarding(page);
    await completeMeditation(page, journalTexts['1月8日']);
    await expect(getJournalField(page)).toHaveValue(journalTexts['1月8日']);

    await startTemplatePlan(page, templatePlanName);
    await goBack(page);
    await openTab(page, '今日');
    await readDuePlanDay(page, templatePlanName, 1);
  });

  await test.step('day 2: the journal, a prayer item and a custom plan', async () => {
    await launchApp(page, '2027-01-09');
    await writeJournal(page, journalTexts['1月9日']);
    await tapButton(page, '收藏这篇灵修');
    await readDuePlanDay(page, templatePlanName, 2);
    await addPrayer(page, prayer);

    await startCustomPlan(page, customPlanName, ['腓立比书', '以弗所书']);
    await tapButton(page, /^今天 · 第 1 天/);
    await readPlanDay(page, 1);
  });

  await test.step('day 3: search, a highlight, a favorite and a note', async () => {
    await launchApp(page, '2027-01-10');
    await readDuePlanDay(page, templatePlanName, 3);
    await readDuePlanDay(page, customPlanName, 2);

    await searchScripture(page, '好牧人');
    await tapButton(page, /^约翰福音 10:11/);
    await highlightVerse(page, 11, '黄色');
    await favoriteVerse(page, 11);
    await writeNote(page, 11, noteTexts['约翰福音 10:11']);
    await goBack(page);
    await expect(getField(page, '搜索经文或出处')).toHaveValue('好牧人');
  });

  await test.step('day 6: catch-up after 2 missed days, and a memory card', async () => {
    await launchApp(page, '2027-01-13');
    await expect(getButton(page, /2 天待补读/)).toHaveCount(2);
    await tapButton(page, /^2027年1月11日/);
    await expectText(page, '全年灵修 · 第 11 天');
    await writeJournal(page, journalTexts['1月11日']);
    await goBack(page);
    await reviewMemoryCard(page);

    await openTab(page, '计划');
    await getPlanCard(page, templatePlanName).click();
    await tapButton(page, '按原日期补读');
    await readPlanDay(page, 4);
    await readPlanDay(page, 5, '接着补读第 5 天');
    await readPlanDay(page, 6, '接着读今天的经文');
    await tapButton(page, '完成');
    await expect(getButton(page, /，已读$/)).toHaveCount(6);
    await expect(page.getByLabel('预计读完 2月7日')).toBeVisible();
  });

  await test.step('day 7: a chapter is streamed and downloaded', async () => {
    await launchApp(page, '2027-01-14');
    await readDuePlanDay(page, templatePlanName, 7);

    await openChapter(page, '新约', '约翰福音', 3);
    await playCurrentChapter(page);
    await downloadPlayingChapter(page);
  });

  await test.step('day 8: offline, only the downloaded chapter plays', async () => {
    await launchApp(page, '2027-01-15', { network: 'offline' });
    await readDuePlanDay(page, templatePlanName, 8);

    await playDownloadedChapter(page, '约翰福音', 3);
    await tapButton(page, '播放下一章');
    await expectText(page, '下载本章后即可离线聆听');
  });

  await test.step('day 9: the English text, compare and study', async () => {
    await launchApp(page, '2027-01-16');
    await tapButton(page, '结束聆听');
    await openReference(page, '约3:16');
    await downloadEnglishText(page);
    await selectCompareMode(page, '逐节对照');
    await expect(getVerseRow(page, 16)).toContainText(/神爱世人.*For God so loved the world/);

    await openStudySheet(page, 16);
    await tapButton(page, /^ἠγάπησεν/);
    await expectText(page, '神向人所怀的爱');
    await selectOption(page, '注释');
    await expectText(page, '把自己的名字放进去');
    await closeSheet(page);
    await writeNote(page, 16, noteTexts['约翰福音 3:16']);
  });

  await test.step('day 12: a plan with 8 missed days is rescheduled', async () => {
    await launchApp(page, '2027-01-19');
    await expect(getPlanCard(page, customPlanName)).toContainText('8 天待补读');
    await reschedulePlan(page, customPlanName);
    await expect(page.getByLabel('预计读完 1月26日')).toBeVisible();
    await goBack(page);
    await readDuePlanDay(page, customPlanName, 3);
    await writeJournal(page, journalTexts['1月19日']);
  });

  await test.step('day 13: an answered prayer and a search of the notes', async () => {
    await launchApp(page, '2027-01-20');
    await readDuePlanDay(page, customPlanName, 4);
    await reviewMemoryCard(page);
    await markPrayerAnswered(page, prayer.title);

    await openTab(page, '笔记');
    await tapButton(page, '搜索笔记');
    await fillField(page, '搜索我写的话或经文', '一起读');
    await expect(getButton(page, /\d+:\d+/)).toHaveText([/约翰福音 10:11.*一起读/s]);
  });

  const backupText = await test.step('day 14: guided meditation and an export', async () => {
    await launchApp(page, '2027-01-21');
    await completeMeditation(page, journalTexts['1月21日']);
    return exportBackup(page);
  });

  await test.step('second device: the import reproduces every record', async () => {
    await launchApp(secondPage, '2027-01-21');
    await completeOnboarding(secondPage);
    // These tabs are mounted while they are empty, so that a stale screen fails the test.
    for (const tabName of ['圣经', '计划', '笔记']) await openTab(secondPage, tabName);

    await importBackup(secondPage, backupText);

    expectEqualRecords(await exportBackup(secondPage), backupText);
    await expectRecordsOnScreen(secondPage);
  });
});

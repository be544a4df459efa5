import { openApp, setConditions } from '../fixtures';
import { swipeLeft } from '../swipe';
import { test } from './fixtures';

test('notes and the note editor @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/notes', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: /23:4/ }).waitFor();
  await captureScreen('notes-list');
  await page.getByRole('button', { name: /23:4/ }).click();
  await page.getByLabel(t('notes:editor.label')).fill('是「行过」，不是停在那里。因为有人同行。');
  await page.waitForTimeout(800);
  await captureScreen('notes-editor');
  await page.getByRole('button', { name: t('actions.done'), exact: true }).click();
  await page.getByRole('radio', { name: t('notes:types.highlight') }).click();
  await captureScreen('notes-highlights');
});

test('notes order, search and deletion', async ({ page, captureScreen }) => {
  await openApp(page, '/notes', { sampleRecords: 'typical' });
  await swipeLeft(page.getByRole('button', { name: /23:4/ }));
  await captureScreen('notes-swipe');
  await page.getByText('删除', { exact: true }).first().click();
  await captureScreen('notes-undo');
  await page.getByRole('button', { name: '撤销' }).click();

  await page.getByRole('button', { name: '排序方式' }).click();
  await captureScreen('notes-order-sheet');
  await page.getByRole('radio', { name: '按经卷顺序' }).click();
  await captureScreen('notes-canonical');

  await page.getByRole('button', { name: '搜索笔记' }).click();
  await page.getByRole('textbox').fill('爱');
  await captureScreen('notes-search');
  await page.getByRole('textbox').fill('没有这句话');
  await captureScreen('notes-no-matches');
  await page.getByRole('button', { name: '查看全部' }).click();

  await setConditions(page, { storage: 'failingReads' });
  await page.getByRole('radio', { name: '领受' }).click();
  await captureScreen('notes-error');
});

test('notes empty state and editor states', async ({ page, captureScreen }) => {
  await openApp(page, '/notes');
  await captureScreen('notes-empty');

  await openApp(page, '/note/new?book=19&chapter=23&verseStart=1&verseEnd=6');
  await captureScreen('notes-editor-new');
  await page.getByRole('button', { name: '展开经文' }).click();
  await page
    .getByRole('textbox')
    .fill('前三节里，做事的都是牧者：安顿、带领、使人苏醒。'.repeat(6));
  await page.getByText('已保存').waitFor();
  await captureScreen('notes-editor-long');
  await page.getByRole('button', { name: '收起经文' }).click();
  await page.getByRole('textbox').fill('');
  await captureScreen('notes-editor-emptied');
  await setConditions(page, { storage: 'failingWrites' });
  await page.getByRole('textbox').fill('称呼从「他」变成了「你」。');
  await page.getByRole('button', { name: '重试' }).waitFor();
  await captureScreen('notes-editor-failed');
});

test('notes on a verse', async ({ page, captureScreen }) => {
  await openApp(page, '/bible?book=19&chapter=23', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: '第4节的笔记' }).click();
  await page.getByRole('button', { name: '添加笔记' }).click();
  await page
    .getByLabel('我的笔记')
    .fill('路进了幽谷，称呼也从「他」变成「你」。最难的那几个月，也是我祷告最真实的时候。');
  await page.getByRole('button', { name: '完成' }).click();
  await page.getByRole('button', { name: '第4节的笔记' }).click();
  await captureScreen('notes-verse-sheet');
});

import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/colors';

import { installSampleEnglish, readEnglishChapters } from '../support/english-text';
import { getVerseRow, pressVerses } from '../support/reader';
import { pressControl, pressElement, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openReaderWithEnglish(storedValues = {}, [book, chapter] = [19, 23]) {
  const services = await createTestServices(storedValues);
  await installSampleEnglish(services.scriptureDatabase, readEnglishChapters([[book, chapter]]));
  await renderApp(services, `/bible?book=${book}&chapter=${chapter}`);
  return services;
}

test('before the download, Compare leads to Settings', async () => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=23');
  await pressControl('中英对照');

  await pressControl('前往设置');

  expect(screen).toHavePathname('/settings');
});

test('a stored English mode shows Chinese if the English text is not installed', async () => {
  const services = await createTestServices({ translationShown: 'web' });

  await renderApp(services, '/bible?book=19&chapter=23');

  expect(getVerseRow(1)).toHaveTextContent(/耶和华是我的牧者/);
});

test.each([
  ['只看中文', /^2他使我躺卧.*水边。$/],
  ['只看英文', /^2He makes me.*waters\.$/],
  ['逐节对照', /^2他使我躺卧.*水边。He makes me/],
  ['整章并排', /^2他使我躺卧.*水边。He makes me/],
])('%s shows its texts', async (option, expectedText) => {
  await openReaderWithEnglish();
  await pressControl('中英对照');

  await pressControl(new RegExp(option), 'radio');

  expect(getVerseRow(2)).toHaveTextContent(expectedText);
});

test.each([
  [19, '中文在左，英文在右'],
  [20, /目前放不下两栏/],
])(
  'at font size %i on a phone, chapter mode is described as %s',
  async (fontSize, expectedText) => {
    await openReaderWithEnglish({ fontSize });

    await pressControl('中英对照');

    expect(screen.getByText(expectedText)).toBeVisible();
  }
);

test('the English text takes a highlight when it is shown alone', async () => {
  await openReaderWithEnglish({ translationShown: 'web' });
  await pressVerses(2);

  await pressControl('绿色', 'radio');

  const tint = { backgroundColor: palettes.light.highlightGreen };
  expect(screen.getByText(/^He makes me/)).toHaveStyle(tint);
});

test('Copy uses both texts in verse mode', async () => {
  const services = await openReaderWithEnglish({ compareMode: 'verse' });
  await pressVerses(2);

  await pressControl('复制');

  const expectedText = expect.stringMatching(
    /诗篇 23:2（和合本）\n\nHe makes me.*Psalm 23:2 \(WEB\)/s
  );
  expect(services.sharing.copyText).toHaveBeenCalledWith(expectedText);
});

test('the image card receives the texts shown', async () => {
  await openReaderWithEnglish({ translationShown: 'web' });
  await pressVerses(2, 3);

  await pressControl('图片');

  expect(screen).toHavePathnameWithParams(
    '/image-card?book=19&chapter=23&verseStart=2&verseEnd=3&texts=web'
  );
});

test('John 7:53 has a row of its own, which cannot be selected', async () => {
  await openReaderWithEnglish({ compareMode: 'verse' }, [43, 7]);

  await pressElement(screen.getByText(/^Everyone went to his own house/));

  expect(screen.getByText('53')).toBeVisible();
  expect(screen.queryByText('复制')).toBeNull();
});

test('John 7 ends at verse 52 when the English text is turned off', async () => {
  await openReaderWithEnglish({ compareMode: 'verse' }, [43, 7]);
  await pressControl('中英对照');

  await pressControl(/只看中文/, 'radio');

  expect(getVerseRow(52)).toBeVisible();
  expect(screen.queryByText('53')).toBeNull();
});

test('a verse that the English text lacks says so', async () => {
  await openReaderWithEnglish({ translationShown: 'web' }, [44, 8]);

  expect(getVerseRow(37)).toHaveTextContent(/英文译本没有单列这一节/);
});

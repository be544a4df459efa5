import { selectLanguage } from './languages';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['en-GB', 'zh-CN'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh-Hant'],
  [['fr-FR'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

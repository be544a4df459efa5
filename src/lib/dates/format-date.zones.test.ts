import { formatCalendarDate } from './format-date';

test.each([
  ['full', 'zh-Hans', '2027年9月5日'],
  ['full', 'en', 'September 5, 2027'],
  ['weekday', 'zh-Hant', '星期日'],
  ['monthDay', 'en', 'Sep 5'],
])('the %s format in %s shows the same calendar date', (format, language, expectedText) => {
  expect(formatCalendarDate('2027-09-05', format, language)).toBe(expectedText);
});

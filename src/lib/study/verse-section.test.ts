import { reflowText } from './reflow-text';
import { selectVerseSection } from './verse-section';

const paragraphs = reflowText(
  `（一）全段 #3:1-21|
      1.开头 #3:1-2|
       (1)顺带提到#3:10|
       (2)细节 #3:2|
       (3)细节 #3:2|
      2.中段 #3:10-12|
        ●说明
      3.结尾 #3:16|`,
  ''
);

test.each([
  ['its heading, despite a mention elsewhere', 10, ['2.', '●']],
  ['the parent of several matching headings', 2, ['1.', '(1)', '(2)', '(3)']],
  ['the last heading', 16, ['3.']],
  ['everything if no heading cites it', 30, paragraphs.map(({ marker }) => marker)],
])('the section of a verse is %s', (_description, verse, expectedMarkers) => {
  const section = selectVerseSection(paragraphs, { book: 43, chapter: 3, verse });

  expect(section.map(({ marker }) => marker)).toEqual(expectedMarkers);
});

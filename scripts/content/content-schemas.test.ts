import { propheciesFileSchema } from './content-schemas';

function createPropheciesFile(oldTestament: string) {
  const title = { zh: '降生', en: 'Birth' };
  const prophecy = { id: 'bethlehem', title, oldTestament, newTestament: 'Matt 2:4-6' };
  return [{ id: 'birth', title, prophecies: [prophecy] }];
}

test('parses references to verse ranges', () => {
  const [group] = propheciesFileSchema.parse(createPropheciesFile('Mic 5:2'));

  expect(group?.prophecies).toMatchObject([
    {
      oldTestament: { book: 33, chapter: 5, verseStart: 2, verseEnd: 2 },
      newTestament: { book: 40, chapter: 2, verseStart: 4, verseEnd: 6 },
    },
  ]);
});

test.each([
  ['Mic 5', 'chapter'],
  ['Mic 5:99', 'verseOutOfRange'],
  ['Hezekiah 1:1', 'unrecognized'],
])('rejects %s and names the cause', (reference, expectedCause) => {
  const { error } = propheciesFileSchema.safeParse(createPropheciesFile(reference));

  expect(error?.issues).toMatchObject([
    { message: `Expected a verse range, received "${reference}" (${expectedCause})` },
  ]);
});

import { createQuotation } from './quotation';

describe('createQuotation', () => {
  test.each([
    ['keeps a verse that a note encloses', '甲。（有古卷加：乙。）', '甲。（有古卷加：乙。）'],
    ['removes a note that closes in a later verse', '甲。（有古卷加：乙；', '甲。'],
    ['removes an unmatched opening mark', '「甲说：『乙。』', '甲说：『乙。』'],
    ['removes unmatched closing marks', '甲。』」乙说：「丙。」', '甲。乙说：「丙。」'],
    ['ends an unfinished Chinese sentence', '甲，乙；', '甲，乙。'],
    ['keeps a question mark', '甲？', '甲？'],
    ['ends an unfinished English sentence', '“One, two;', 'One, two.'],
    ['capitalizes a partial English sentence', 'one, two.', 'One, two.'],
    ['keeps apostrophes', 'Don’t take Moses’ rod.’”', 'Don’t take Moses’ rod.'],
    ['keeps matched English marks', 'He said, ‘Don’t go.’”', 'He said, ‘Don’t go.’'],
  ])('%s', (_, text, expected) => {
    expect(createQuotation(text)).toBe(expected);
  });
});

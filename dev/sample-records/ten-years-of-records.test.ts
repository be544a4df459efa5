import { getRangeKey } from '@/lib/scripture/reference-keys';

import { selectVerses } from './ten-years-of-records';

test('selectVerses returns a merged verse once', () => {
  const ranges = selectVerses(30_000);

  expect(new Set(ranges.map(getRangeKey)).size).toBe(30_000);
});

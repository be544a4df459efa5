import { splitClauses } from './split-clauses';

test.each([
  ['主啊，教我停下。阿们。', ['主啊，', '教我停下。', '阿们。']],
  ['他说：「跟从我。」你怎样回答？', ['他说：', '「跟从我。」', '你怎样回答？']],
  ['安顿、带领', ['安顿、带领']],
])('%s splits into %j', (text, expectedClauses) => {
  expect(splitClauses(text)).toEqual(expectedClauses);
});

import { gradeCard } from './memory-rules';

test.each([
  ['known', 0, 1, '2027-01-10'],
  ['known', 1, 2, '2027-01-12'],
  ['known', 4, 5, '2027-02-09'],
  ['known', 5, 5, '2027-02-09'],
  ['again', 0, 0, '2027-01-09'],
  ['again', 5, 0, '2027-01-09'],
])('on 8 January, %s moves box %i to box %i, due on %s', (grade, box, memoryBox, nextReview) => {
  const overdueCard = { memoryBox: box, nextReview: '2026-12-01' };

  expect(gradeCard(overdueCard, grade, '2027-01-08')).toEqual({ memoryBox, nextReview });
});

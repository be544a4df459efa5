import { parseStrongsNumber } from './strongs-number';

test.each([
  ['G26', 'G', '26'],
  [' h 0430 ', 'H', '430'],
  ['Ｇ２６', 'G', '26'],
  ['G31A', 'G', '31a'],
  ['G5624', 'G', '5624'],
  ['H8674', 'H', '8674'],
])('"%s" is %s%s', (input, prefix, key) => {
  expect(parseStrongsNumber(input)).toEqual({ kind: 'valid', strongsNumber: { prefix, key } });
});

test.each([
  ['26', 'missingPrefix'],
  ['G0', 'outOfRange'],
  ['G5625', 'outOfRange'],
  ['H8675', 'outOfRange'],
  ['', 'unrecognized'],
  ['爱', 'unrecognized'],
  ['G26&N=1', 'unrecognized'],
])('"%s" is rejected as %s', (input, expectedKind) => {
  expect(parseStrongsNumber(input)).toEqual({ kind: expectedKind });
});

import { formatByteCount } from './format-byte-count';

test.each([
  [0, '0', 'MB'],
  [360_000, '0.4', 'MB'],
  [4_281_554, '4.3', 'MB'],
  [158_220_000, '158', 'MB'],
  [999_600_000, '1', 'GB'],
  [5_598_000_000, '5.6', 'GB'],
])('%i bytes are %s %s', (byteCount, expectedValue, expectedUnit) => {
  expect(formatByteCount(byteCount)).toBe(`${expectedValue}\u00A0${expectedUnit}`);
});

/** G is the Greek dictionary and H the Hebrew one. */
export type StrongsPrefix = 'G' | 'H';

export interface StrongsNumber {
  prefix: StrongsPrefix;
  /** Unpadded digits, followed by a letter for a sub-entry: `26`, `31a`. */
  key: string;
}

type ParsedStrongsNumber =
  | { kind: 'valid'; strongsNumber: StrongsNumber }
  | { kind: 'missingPrefix' | 'outOfRange' | 'unrecognized' };

export const maxStrongsNumbers: Record<StrongsPrefix, number> = { G: 5624, H: 8674 };

/** Returns null if `paddedKey` is empty, zero or not a number. */
export function createStrongsNumber(
  prefix: StrongsPrefix,
  paddedKey: string
): StrongsNumber | null {
  const key = /^0*([1-9]\d*[a-z]?)$/.exec(paddedKey)?.[1];
  return key === undefined ? null : { prefix, key };
}

export function formatStrongsNumber({ prefix, key }: StrongsNumber): string {
  return prefix + key;
}

/** Parses a typed number, such as G26, h0430 or Ｇ２６. */
export function parseStrongsNumber(input: string): ParsedStrongsNumber {
  const text = input.normalize('NFKC').replace(/\s/g, '').toLowerCase();
  const [, letter, paddedKey] = /^([gh]?)(\d+[a-z]?)$/.exec(text) ?? [];
  if (paddedKey === undefined) return { kind: 'unrecognized' };
  if (letter === '') return { kind: 'missingPrefix' };

  const prefix = letter === 'g' ? 'G' : 'H';
  const strongsNumber = createStrongsNumber(prefix, paddedKey);
  if (!strongsNumber || Number.parseInt(paddedKey, 10) > maxStrongsNumbers[prefix]) {
    return { kind: 'outOfRange' };
  }
  return { kind: 'valid', strongsNumber };
}

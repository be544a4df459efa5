import type { Devotional } from '@/data/devotionals/devotional';

export const quotationPattern = /(?<=「)[^」]+(?=」)/g;

/** Returns the text fields of `devotional`, one per line. */
export function joinDevotionalText(devotional: Devotional): string {
  const { title, reflection, questions, prayer, practice } = devotional;
  return [title, reflection, ...questions, prayer, practice].join('\n');
}

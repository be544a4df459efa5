import { strToU8, zipSync } from 'fflate';

import { textMemberName } from '@/services/english-archive';

/** Like the publisher's archive, it has other members before and after the text. */
export function createEnglishArchive(text: string): Uint8Array {
  return zipSync({
    'engwebp_about.htm': strToU8('<html>About</html>'),
    [textMemberName]: strToU8(text),
    'engwebp_vpl.xml': strToU8('<verseFile></verseFile>'),
  });
}

declare module '*/generated/tone.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*/generated/english.json' {
  import type { EnglishVerse } from '@/services/english-archive';

  const verses: EnglishVerse[];
  export default verses;
}

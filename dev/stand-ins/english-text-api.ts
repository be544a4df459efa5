import type { EnglishTextApi } from '@/services/english-text-api';

import { simulateTransfer } from './simulate-request';

const batchSize = 500;

export const standInEnglishTextApi: EnglishTextApi = {
  async downloadText(_temporaryPath, options) {
    await simulateTransfer(options);
    // The dynamic import keeps 5 MB out of the preview's main bundle.
    const { default: verses } = await import('../generated/english.json');
    return Array.from({ length: Math.ceil(verses.length / batchSize) }, (_, index) =>
      verses.slice(index * batchSize, (index + 1) * batchSize)
    );
  },
};

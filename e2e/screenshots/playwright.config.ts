import { defineConfig } from '@playwright/test';

import { previewConfig } from '../preview-config';

const mainScreenVariants = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  'large-text': { isMobile: true, textScale: 2 },
  sepia: { theme: 'sepia' },
  dark: { colorScheme: 'dark' },
  traditional: { locale: 'zh-TW' },
  english: { locale: 'en-US' },
};

export default defineConfig({
  ...previewConfig,
  testMatch: '*.screenshots.ts',
  use: { ...previewConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    ...Object.entries(mainScreenVariants).map(([name, use]) => ({ name, use, grep: /@main/ })),
  ],
});

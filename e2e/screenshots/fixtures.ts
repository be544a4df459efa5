import { i18n } from '@/i18n/i18n';
import { selectLanguage } from '@/i18n/languages';

import { test as baseTest, openApp } from '../fixtures';

const animationDurationMs = 600;

export const test = baseTest.extend({
  insets: [{ top: 47, bottom: 34 }, { option: true }],
  theme: [null, { option: true }],
  /** Stricter than a phone: the browser ignores `maxFontSizeMultiplier` and reports no scale. */
  textScale: [1, { option: true }],

  /** Translates a key into the project's language. */
  t: ({ locale }, runTest) => runTest(i18n.getFixedT(selectLanguage([locale]))),

  page: async ({ page, insets, theme, textScale, t }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript((scale) => {
      const styleSheet = new CSSStyleSheet();
      // Icons are glyphs that do not scale on a phone.
      styleSheet.replaceSync(
        `html { text-size-adjust: ${scale * 100}% !important }
         [style*='font-family: feather'] { text-size-adjust: 100% }`
      );
      document.adoptedStyleSheets = [styleSheet];
    }, textScale);
    if (theme) {
      await openApp(page, '/settings');
      await page.getByRole('radio', { name: t(`themes.${theme}`) }).click();
      await page.waitForTimeout(animationDurationMs);
    }
    await runTest(page);
  },

  /** Writes screenshots/<project>/<name>.png. */
  captureScreen: ({ page }, runTest, { project }) =>
    runTest(async (name) => {
      await page.waitForTimeout(animationDurationMs);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),
});

import { createInstance } from 'i18next';

import { resources } from '@/i18n/resources';

import { test as baseTest, expect } from '../fixtures';
import { seedStore } from '../seed-store';

const theme = process.env.SCREENSHOT_THEME ?? 'dark';
const language = process.env.SCREENSHOT_LANGUAGE ?? 'tr';
const width = process.env.SCREENSHOT_WIDTH ?? '390';

/** Long enough for images to decode and for transitions to end. */
const SETTLE_DELAY_MS = 800;

const i18n = createInstance();
i18n.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });

/** Translates into the screenshot language, so that locators work in both languages. */
export const { t } = i18n;

/** Waits until `readyLocator` is visible, then saves the screen. */
export async function captureScreen(page, name, readyLocator) {
  await expect(readyLocator.filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `build/screenshots/${theme}-${language}-${width}/${name}.png` });
}

export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    await seedStore(page, 'appearance', { theme, language });
    await provide(page);
  },
});

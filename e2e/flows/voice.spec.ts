import { expect, test } from '../fixtures';
import { recordSpeech } from '../record-speech';

test('a colloquial road name is answered with both directions of that road', async ({ page }) => {
  await recordSpeech(page);
  await page.goto('/traffic');
  await expect(page.getByText(/^Canlı/).last()).toBeVisible();

  await page.goto('/voice/route?name=havaalanına');

  await expect
    .poll(() => page.evaluate(() => globalThis.spokenTexts))
    .toEqual([
      expect.stringMatching(/Havalimanı Yolu, Merkez yönü, \d+ dakika.*Yomra yönü, \d+ dakika/),
    ]);
});

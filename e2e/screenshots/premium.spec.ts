import { seedPremium } from '../seed-premium';
import { captureScreen, t, test } from './fixtures';

function getAction(page, action) {
  return page.getByRole('button', { name: t(`premium.actions.${action}`) });
}

test('locked chart, paywall, terms and privacy', async ({ page }) => {
  await page.goto('/routes/coastal-westbound');
  const upgradeButton = page.getByText(t('premium.lockedChart.action'));
  await upgradeButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'route-detail-free', upgradeButton);

  await upgradeButton.click();
  await captureScreen(page, 'paywall', page.getByText('₺49,99'));

  for (const name of ['terms', 'privacy']) {
    await page.getByRole('link', { name: t(`premium.${name}.title`) }).click();
    await captureScreen(
      page,
      name,
      page.getByRole('heading', { name: t(`premium.${name}.title`) }),
    );
    await page.goBack();
  }
});

test('paywall: each result of Restore and Buy', async ({ page, standIn }) => {
  await page.goto('/premium');
  await getAction(page, 'restore').click();
  await captureScreen(
    page,
    'paywall-nothing-to-restore',
    page.getByText(t('premium.notices.nothingToRestore.title')),
  );

  for (const purchaseOutcome of ['cancelled', 'refused', 'pending', 'purchased']) {
    await standIn.setControl('billing', { purchaseOutcome });
    await page.reload();
    await getAction(page, 'buy').click();
    await captureScreen(
      page,
      `paywall-${purchaseOutcome}`,
      page.getByText(t(`premium.notices.${purchaseOutcome}.title`)),
    );
  }
});

test('paywall: loading, failed and unavailable', async ({ page, standIn }) => {
  const states = [
    ['loading', 'stall', page.getByRole('progressbar')],
    ['error', 'fail', page.getByText(t('premium.offer.failed.title'))],
    ['unavailable', 'no-offer', page.getByText(t('premium.offer.unavailable.title'))],
  ];
  for (const [name, storeMode, readyLocator] of states) {
    await standIn.setControl('billing', { storeMode });
    await page.goto('/premium');
    await captureScreen(page, `paywall-${name}`, readyLocator);
  }
});

test('paywall: a subscriber', async ({ page }) => {
  await seedPremium(page);
  await page.goto('/premium');
  await captureScreen(page, 'paywall-subscriber', page.getByText(t('premium.active.title')));
});

test('ad', async ({ page }) => {
  await page.goto('/plateaus');
  // The list grows when the weather arrives, which moves the ad down.
  await page
    .getByRole('button')
    .filter({ hasText: /Yente.*°/ })
    .waitFor();
  const adMessage = page.getByText(t('premium.ad.message')).last();
  await adMessage.scrollIntoViewIfNeeded();
  await captureScreen(page, 'ad', adMessage);
});

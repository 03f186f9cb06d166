import { captureScreen, t, test } from './fixtures';

test('more, appearance, about and not found', async ({ page }) => {
  await page.goto('/more');
  await captureScreen(page, 'more', page.getByText(t('settings.about.title')));

  await page.goto('/appearance');
  await captureScreen(page, 'appearance', page.getByRole('radio'));

  await page.goto('/about');
  await captureScreen(page, 'about', page.getByText(t('settings.about.sourcesTitle')));

  await page.getByText(t('settings.deleteData.title')).click();
  await captureScreen(
    page,
    'about-delete-data',
    page.getByText(t('settings.deleteData.confirmTitle')),
  );

  await page.goto('/unknown');
  await captureScreen(page, 'not-found', page.getByText(t('common.notFound.title')));
});

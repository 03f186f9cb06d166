import { captureScreen, t, test } from './fixtures';

const GRANTED = { permission: 'granted' };
const NEAREST_DISTANCE = t('common.units.metres', { value: 450 });

/** The stand-in's controls for each state, and a text that only this state shows. */
const STATES = {
  pharmacies: [{ location: GRANTED }, NEAREST_DISTANCE],
  'pharmacies-not-asked': [{}, t('pharmacies.location.request')],
  'pharmacies-denied': [
    { location: { permission: 'denied' } },
    t('pharmacies.location.denied.title'),
  ],
  'pharmacies-no-fix': [
    { location: { ...GRANTED, position: null } },
    t('pharmacies.location.unavailable.title'),
  ],
  'pharmacies-outdated': [
    { location: GRANTED, pharmacies: { delayDays: 1 } },
    t('pharmacies.outdated.title'),
  ],
  'pharmacies-empty': [{ 'feeds/pharmacy': { mode: 'empty' } }, t('pharmacies.empty.title')],
};

async function captureScrolledTo(page, name, text) {
  const locator = page.getByText(text).filter({ visible: true });
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, locator);
}

for (const [name, [initialControls, readyText]] of Object.entries(STATES)) {
  test.describe(() => {
    test.use({ initialControls });

    test(name, async ({ page }) => {
      await page.goto('/pharmacies');
      await captureScreen(page, name, page.getByText(readyText));
    });
  });
}

test.describe(() => {
  test.use({ initialControls: { location: GRANTED } });

  test('pharmacies: missing fields, an ended duty, then unreachable', async ({
    page,
    server,
    request,
  }) => {
    await page.goto('/pharmacies');
    await page.getByText(NEAREST_DISTANCE).filter({ visible: true }).waitFor();
    await captureScrolledTo(page, 'pharmacies-early-end', 'Martı Eczanesi');
    await captureScrolledTo(page, 'pharmacies-no-phone', t('pharmacies.call.noNumber'));

    const { dutyDate } = await (await request.get(`${server.url}/pharmacies`)).json();
    await page.clock.install({ time: `${dutyDate}T23:30:00+03:00` });
    await page.reload();
    await page.getByText(NEAREST_DISTANCE).filter({ visible: true }).waitFor();
    await captureScrolledTo(
      page,
      'pharmacies-ended',
      t('pharmacies.duty.ended', { time: '23:00' }),
    );

    await server.stop();
    await page.reload();
    await captureScreen(
      page,
      'pharmacies-stale',
      page.getByText(t('common.freshness.unreachable')),
    );
  });
});

test('pharmacies: loading, then failed', async ({ page, server }) => {
  server.child.kill('SIGSTOP');
  await page.goto('/pharmacies');
  await captureScreen(page, 'pharmacies-loading', page.getByRole('progressbar'));

  await server.stop('SIGKILL');
  await captureScreen(page, 'pharmacies-error', page.getByText(t('common.loadError.title')));
});

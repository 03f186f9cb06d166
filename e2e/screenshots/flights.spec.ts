import { captureScreen, t, test } from './fixtures';

/** `liveText` is on screen, and in the stored cache, at any time of day. */
const SCREENS = [
  { name: 'flights', feed: 'flight', liveText: 'Ankara', noDataKey: 'flights.noData.title' },
  {
    name: 'aircraft',
    feed: 'aircraft',
    liveText: 'TCHLK',
    noDataKey: 'flights.aircraft.noData.title',
  },
];

for (const { name, feed, liveText, noDataKey } of SCREENS) {
  test(`${name}: live, then unreachable`, async ({ page, server }) => {
    await page.goto(`/${name}`);
    await page.waitForFunction(
      (text) => localStorage.getItem('yoroz.query-cache')?.includes(text),
      liveText,
    );
    await captureScreen(page, name, page.getByText(liveText));

    await server.stop();
    await page.reload();
    await captureScreen(page, `${name}-stale`, page.getByText(t('common.freshness.unreachable')));
  });

  test.describe(() => {
    test.use({ initialControls: { [`feeds/${feed}`]: { mode: 'fail' } } });

    test(`${name}: no data`, async ({ page }) => {
      await page.goto(`/${name}`);
      await captureScreen(page, `${name}-no-data`, page.getByText(t(noDataKey)));
    });
  });
}

test('flights: departures and search', async ({ page }) => {
  await page.goto('/flights');
  await page.getByRole('radio', { name: t('flights.direction.dep') }).click();
  await captureScreen(page, 'flights-departures', page.getByText(t('flights.status.boarding')));

  await page.getByRole('radio', { name: t('flights.direction.arr') }).click();
  await page.getByRole('searchbox').fill('VF');
  await captureScreen(page, 'flights-search', page.getByText('Ankara'));

  await page.getByRole('searchbox').fill('Tokyo');
  await captureScreen(page, 'flights-no-match', page.getByText(t('flights.search.noMatch')));
});

test('flights: empty board', async ({ page, server }) => {
  await page.route(`${server.url}/flights*`, (route) =>
    route.fulfill({ json: { items: [], updatedAt: new Date() } }),
  );
  await page.goto('/flights');
  await captureScreen(page, 'flights-empty', page.getByText(t('flights.empty.title')));
});

test('aircraft: all aircraft, selection and the expanded list', async ({ page }) => {
  const nearestRow = page.getByText(t('flights.aircraft.altitude')).first();
  await page.goto('/aircraft');
  await nearestRow.waitFor();
  await page.getByLabel(t('flights.aircraft.fitAll')).click();
  await captureScreen(page, 'aircraft-all', nearestRow);

  await nearestRow.click();
  await captureScreen(page, 'aircraft-selection', page.getByText(t('flights.aircraft.distance')));

  await page.getByLabel(t('common.resizeSheet')).click();
  await captureScreen(page, 'aircraft-expanded', page.getByText('TCHLK'));
});

test.describe(() => {
  test.use({ initialControls: { 'feeds/aircraft': { mode: 'empty' } } });

  test('aircraft: empty sky', async ({ page }) => {
    await page.goto('/aircraft');
    await captureScreen(page, 'aircraft-empty', page.getByText(t('flights.aircraft.empty.title')));
  });
});

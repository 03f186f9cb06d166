import { captureScreen, t, test } from './fixtures';

const TANJANT_START = { lat: 40.99629, lng: 39.677 };
const LOCATION_CONTROL = { location: { permission: 'granted', position: TANJANT_START } };

test.use({ initialControls: { ...LOCATION_CONTROL, 'routes/coastal-eastbound': { ratio: 6 } } });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getLegs = (page) => page.getByRole('group', { name: t('planner.legs'), exact: true });

async function planTo(page, placeName) {
  await page.goto('/planner');
  await getButton(page, t('planner.picker.search')).click();
  await page.getByRole('searchbox').fill(placeName);
  await getButton(page, placeName).click();
}

test('planner: prompt, picker and choice on the map', async ({ page }) => {
  await page.goto('/planner');
  await captureScreen(page, 'planner-prompt', getButton(page, 'KTÜ'));

  await getButton(page, t('planner.picker.search')).click();
  await captureScreen(page, 'planner-picker', page.getByText(t('planner.picker.landmark')));

  await page.getByRole('searchbox').fill('Sümela');
  await captureScreen(
    page,
    'planner-picker-empty',
    page.getByText(t('planner.picker.noMatchTitle')),
  );

  await getButton(page, t('planner.picker.chooseOnMap')).click();
  await captureScreen(page, 'planner-pin', getButton(page, t('common.actions.cancel')));

  await page.mouse.click(150, 300);
  await captureScreen(page, 'planner-pin-result', getLegs(page));
});

test('planner: result, expanded, then offline', async ({ page, context }) => {
  await planTo(page, 'KTÜ');
  await captureScreen(page, 'planner', getLegs(page));

  await page.getByLabel(t('common.resizeSheet')).click();
  await context.setOffline(true);
  await captureScreen(page, 'planner-stale', page.getByText(t('common.freshness.offline')));
});

test('planner: loading, then failed', async ({ page, server }) => {
  await page.goto('/planner');
  await getButton(page, 'KTÜ').waitFor();
  server.child.kill('SIGSTOP');
  await getButton(page, 'KTÜ').click();
  await captureScreen(page, 'planner-loading', page.getByRole('progressbar'));

  await server.stop('SIGKILL');
  await captureScreen(page, 'planner-error', page.getByText(t('common.loadError.title')));
});

test('planner: closed leg', async ({ page }) => {
  // The stand-in's incident feed lists no closure.
  await page.route('**/route-plans', async (route) => {
    const response = await route.fetch();
    const plan = await response.json();
    plan.legs[0].isClosed = true;
    await route.fulfill({ response, json: plan });
  });
  await planTo(page, 'Meydan');
  await captureScreen(page, 'planner-closed', getLegs(page));
});

const STATES = [
  ['detour', { position: { lat: 41.0044, lng: 39.7305 } }, 'planner.detour.title'],
  ['too-far', { position: { lat: 40.619, lng: 40.299 } }, 'planner.refusal.originTooFar.title'],
  ['same', { position: { lat: 40.9999, lng: 39.73 } }, 'planner.refusal.samePosition.title'],
  ['no-legs', { position: { lat: 40.9997, lng: 39.73 } }, 'planner.refusal.noMainRoad.title'],
  ['not-asked', { permission: 'undetermined' }, 'planner.location.undetermined.title'],
  ['denied', { permission: 'denied' }, 'planner.location.denied.title'],
  ['no-fix', { position: null }, 'planner.location.unavailable.title'],
];

for (const [name, location, textKey] of STATES) {
  test(`planner: ${name}`, async ({ page, standIn }) => {
    await standIn.setControl('location', location);
    await planTo(page, 'Boztepe');
    await captureScreen(page, `planner-${name}`, page.getByText(t(textKey)));
  });
}

test.describe(() => {
  test.use({ initialControls: { ...LOCATION_CONTROL, 'feeds/traffic': { mode: 'empty' } } });

  test('planner: estimate', async ({ page }) => {
    await planTo(page, 'Havalimanı');
    await captureScreen(page, 'planner-estimate', page.getByText(t('planner.estimate.title')));
  });
});

import { expect, test } from '../fixtures';
import { seedPremium } from '../seed-premium';
import { waitUntilCached } from '../wait-until-cached';

const FREE_COLOR = '#22c55e';
const JAMMED_COLOR = '#ef3348';
const DRAG_STEP_COUNT = 10;

test.use({ hasTouch: true });

function getRouteRows(page) {
  return page.getByRole('group', { name: 'Ana yollar' }).getByRole('button');
}

/** The sheet starts off screen, where a Playwright action would scroll its container. */
async function openTraffic(page) {
  await page.goto('/traffic');
  await expect(getRouteRows(page).first()).toBeInViewport();
}

/** Drags a finger from the centre of `locator`. Playwright's touchscreen can only tap. */
async function dragBy(page, locator, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragSheet(page, deltaY) {
  await dragBy(page, page.getByRole('heading', { name: 'Ana yollar' }), { deltaY });
}

/** Presses halfway along the line, because the centre of its bounding box is not on it. */
async function pressLine(page, routeId) {
  const { x, y } = await page.locator(`.line-${routeId}`).evaluate((path) => {
    const middle = path.getPointAtLength(path.getTotalLength() / 2);
    const point = middle.matrixTransform(path.getScreenCTM());
    return { x: point.x, y: point.y };
  });
  await page.mouse.click(x, y);
}

/** Playwright's own clock replaces the `Date` class, which breaks its subclass `UTCDate`. */
function setAppTime(page, timestamp) {
  return page.addInitScript((startTime) => {
    Date.now = () => startTime + Math.round(performance.now());
  }, Date.parse(timestamp));
}

test('a new ratio changes the row and the line without a touch', async ({ page, standIn }) => {
  await page.goto('/traffic');
  const line = page.locator('.line-kanuni-eastbound');
  await expect(line).toHaveAttribute('stroke', FREE_COLOR);
  await expect(getRouteRows(page).first()).toContainText('Sahil Yolu');

  await standIn.setControl('routes/kanuni-eastbound', { ratio: 3 });

  await expect(getRouteRows(page).first()).toHaveText(
    /Kanuni Bulvarı.*Çukurçayır yönü.*Kilit.*33 dk.*\+22 dk/,
  );
  await expect(line).toHaveAttribute('stroke', JAMMED_COLOR);
});

test('the last snapshot is shown as stale after a restart without the server', async ({
  page,
  server,
}) => {
  await page.goto('/traffic');
  await waitUntilCached(page, '"currentMin":18');

  await server.stop();
  await page.reload();

  await expect(page.getByText('Sunucuya ulaşılamıyor')).toBeVisible();
  await expect(page.getByText(/^Güncel değil/)).toBeVisible();
  await expect(getRouteRows(page).first()).toContainText('18 dk');
});

test('a row opens the route with the incidents of its road', async ({ page }) => {
  await openTraffic(page);

  await getRouteRows(page).filter({ hasText: '18 dk' }).click();

  await expect(page.getByText('Yoğun · +8 dk')).toBeVisible();
  await expect(page.getByText('Yol çalışması · Moloz')).toBeVisible();
});

test('dragging the sheet up reveals more routes', async ({ page }) => {
  await openTraffic(page);

  await dragSheet(page, -400);

  await expect(getRouteRows(page).nth(8)).toBeInViewport();
});

test('pressing a line shows its row although the sheet is collapsed', async ({ page }) => {
  await openTraffic(page);
  await dragSheet(page, 280);
  await expect(getRouteRows(page).first()).not.toBeInViewport({ ratio: 0.5 });

  await pressLine(page, 'kanuni-eastbound');

  const selectedRow = page.getByRole('button', { name: /^Kanuni Bulvarı, Çukurçayır.*Akıcı$/ });
  await expect(selectedRow.first()).toBeInViewport({ ratio: 0.9 });
});

test('showing a camera on the map lowers an expanded sheet', async ({ page }) => {
  await openTraffic(page);
  await page.getByLabel('Listeyi büyüt ya da küçült').click();
  await getRouteRows(page).filter({ hasText: '18 dk' }).click();
  await page.getByRole('button', { name: /^Ganita,/ }).click();

  await page.getByRole('button', { name: 'Haritada gör' }).click();

  await expect(page.getByLabel('Tüm yolları göster')).toBeInViewport();
});

test('time labels stay below the legend after fit-all', async ({ page, standIn }) => {
  await standIn.setControl('routes/akcaabat-westbound', { ratio: 4 });
  await openTraffic(page);
  const labels = page.getByRole('region').getByText(/^\d+ dk$/);
  await expect(getRouteRows(page).first()).toContainText('Akçaabat Yolu');

  await page.getByLabel('Tüm yolları göster').click();
  await expect(page.getByText('Yomra', { exact: true })).toBeInViewport();

  const legend = await page.getByRole('img', { name: /^Renkler/ }).boundingBox();
  await expect(async () => {
    const labelTops = await labels.evaluateAll((elements) =>
      elements.map((element) => element.parentElement.getBoundingClientRect().top),
    );
    expect(labelTops).not.toEqual([]);
    expect(Math.min(...labelTops)).toBeGreaterThan(legend.y + legend.height);
  }).toPass();
});

test('dragging across the chart moves its scrubber', async ({ page }) => {
  const today = '2027-01-09';
  await setAppTime(page, `${today}T13:00:00+03:00`);
  const items = [
    { routeId: 'coastal-westbound', time: `${today}T03:00:00+03:00`, currentMin: 10 },
    { routeId: 'coastal-westbound', time: `${today}T12:00:00+03:00`, currentMin: 14 },
  ];
  await page.route('**/history', (route) => route.fulfill({ json: { items, updatedAt: null } }));
  await seedPremium(page);
  await page.goto('/routes/coastal-westbound');
  const chart = page.getByLabel('Bugünkü yolculuk süreleri');
  await expect(chart).toContainText('12:00 · 14 dk');

  await dragBy(page, chart, { deltaX: -100 });

  await expect(chart).toContainText('03:00 · 10 dk');
});

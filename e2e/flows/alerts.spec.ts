import { expect, test } from '../fixtures';

const ROUTE_CONTROL = 'routes/coastal-westbound';

test.use({ initialControls: { [ROUTE_CONTROL]: { ratio: 1 } } });

test('a followed route at ratio 1.3 sends one push, which opens the route', async ({
  page,
  request,
  standIn,
}) => {
  await page.goto('/alerts');
  await page.getByRole('switch', { name: 'Sessiz saatler' }).click();
  await page.goto('/traffic');
  await page
    .getByRole('group', { name: 'Ana yollar' })
    .getByRole('button', { name: /^Sahil Yolu, Akçaabat yönü, 10 dakika/ })
    .click();
  await page.getByRole('switch', { name: /^Bu yolu takip et/ }).click();
  const tokenUpdate = page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && response.request().postDataJSON().pushToken !== null,
  );
  await page.getByRole('button', { name: 'Devam et' }).click();
  await tokenUpdate;
  await page.goBack();

  await standIn.setControl(ROUTE_CONTROL, { ratio: 1.3 });
  await page
    .getByRole('alert')
    .getByRole('button', { name: /^Sahil Yolu/ })
    .click();

  await expect(page).toHaveURL(/\/routes\/coastal-westbound$/);
  const recordedPushes = await (await request.get(`${standIn.url}/controls/pushes`)).json();
  expect(recordedPushes).toMatchObject([
    { title: 'Sahil Yolu · Akçaabat yönü', message: 'Trafik yavaşladı: 13 dk (+3 dk gecikme)' },
  ]);
});

import { randomUUID } from 'node:crypto';

import { expect, test } from '../fixtures';

const AYASOFYA_POSITION = { lat: 41.0052, lng: 39.6975 };

test.use({ initialControls: { location: { position: AYASOFYA_POSITION } } });

async function reportFromNewDevice(request, serverUrl) {
  const registration = await request.post(`${serverUrl}/devices`, { data: { platform: 'ios' } });
  const { token } = await registration.json();
  const response = await request.post(`${serverUrl}/incidents`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { id: randomUUID(), ...AYASOFYA_POSITION },
  });
  await expect(response).toBeOK();
}

test('a reported accident is pending until two more devices report it', async ({
  page,
  request,
  server,
}) => {
  await page.goto('/traffic');
  await page.getByRole('button', { name: 'Kaza bildir' }).click();
  await page.getByRole('button', { name: 'Evet, bildir' }).click();
  await expect(page.getByText('Bildiriminiz alındı')).toBeVisible();
  await page.getByRole('button', { name: 'Tamam' }).click();
  await expect(page.getByLabel('Kaza · Ayasofya, Doğrulanmadı')).toBeVisible();

  await reportFromNewDevice(request, server.url);
  await reportFromNewDevice(request, server.url);

  await expect(page.getByLabel('Kaza · Ayasofya, Doğrulandı')).toBeVisible();
});

import { screen } from 'expo-router/testing-library';

import { buildPlateauList } from '@test/builders/plateau';
import { pressControl, renderAlerts } from '@test/render-alerts';

const responses = { 'GET /plateaus': buildPlateauList() };

it('sends the plateau that a premium user switches on', async () => {
  const { getSentSettings } = await renderAlerts('/plateaus/zigana', {
    responses,
    isPremium: true,
  });

  await pressControl('switch', /^Kar bildirimi/);

  expect(getSentSettings().snowAlertPlateaus).toEqual(['zigana']);
});

it('opens the paywall for a free user', async () => {
  await renderAlerts('/plateaus/zigana', { responses });

  await pressControl('button', /^Kar bildirimi/);

  expect(screen).toHavePathnameWithParams('/premium?benefit=plateaus');
});

import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { START_TIME } from '@test/clock';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

const MARKER_LABEL = 'Kaza · Moloz, Doğrulandı';

async function relaunchOfflineAfter(elapsedMinutes) {
  await renderApp('/traffic', {
    responses: {
      'GET /routes': buildList([buildRoute()]),
      'GET /incidents': buildList([buildIncident({ type: 'accident' })]),
    },
  });
  await terminateApp();
  await setNetworkConnected(false);
  jest.setSystemTime(START_TIME + elapsedMinutes * MINUTE_MS);
  await renderApp('/traffic');
}

it('keeps a cached accident on the map for two hours', async () => {
  await relaunchOfflineAfter(120);

  expect(screen.getByLabelText(MARKER_LABEL)).toBeOnTheScreen();
});

it('removes a cached accident from the map after two hours', async () => {
  await relaunchOfflineAfter(121);

  expect(screen.queryByLabelText(MARKER_LABEL)).not.toBeOnTheScreen();
});

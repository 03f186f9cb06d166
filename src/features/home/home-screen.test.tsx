import { screen } from '@testing-library/react-native';

import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

function renderWithAccident(updatedAt) {
  const incidentList = buildList([buildIncident({ type: 'accident' })], { updatedAt });
  return renderApp('/', { responses: { 'GET /incidents': incidentList } });
}

it('shows the routes when every other list fails', async () => {
  await renderApp('/', { responses: { 'GET /routes': buildList([buildRoute()]) } });

  expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(4);
});

it('counts accidents and no other incidents', async () => {
  const incidents = [buildIncident({ id: 'accident', type: 'accident' }), buildIncident()];

  await renderApp('/', { responses: { 'GET /incidents': buildList(incidents) } });

  expect(screen.getByRole('button', { name: 'Kaza: 1' })).toBeOnTheScreen();
});

it('does not report zero accidents when the incident feed is off', async () => {
  await renderApp('/', { responses: { 'GET /incidents': buildList([], { updatedAt: null }) } });

  expect(screen.getByRole('button', { name: 'Kaza: –' })).toBeOnTheScreen();
});

it('counts a reported accident while the incident feed is failing', async () => {
  await renderWithAccident(getTimestampMinutesAgo(60));

  expect(screen.getByRole('button', { name: 'Kaza: 1' })).toBeOnTheScreen();
});

it('does not count a cached accident offline when the incident feed is off', async () => {
  await renderWithAccident(null);

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Kaza: –' })).toBeOnTheScreen();
});

it.each([
  [/^Merkez:/, '/plateaus'],
  [/^Kaza:/, '/traffic'],
  [/^Rötar:/, '/flights'],
  [/^Eczane:/, '/pharmacies'],
])('opens the tile %s at %s', async (name, expectedPath) => {
  await renderApp('/');

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

it('asks for no permission at launch', async () => {
  const { services } = await renderApp('/');

  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expect(services.push.register).not.toHaveBeenCalled();
});

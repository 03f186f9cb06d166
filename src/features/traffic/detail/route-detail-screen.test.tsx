import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { renderApp } from '@test/render-app';

function renderDetail({
  routeId = 'coastal-westbound',
  route = buildRoute(),
  incidentList = buildList([]),
} = {}) {
  return renderApp(`/routes/${routeId}`, {
    responses: {
      'GET /routes': buildList([route, buildOppositeRoute()]),
      'GET /incidents': incidentList,
    },
  });
}

it('compares the current time with the normal time', async () => {
  await renderDetail();

  expect(screen.getByText('18 dk')).toBeOnTheScreen();
  expect(screen.getByText('Yoğun · +8 dk')).toBeOnTheScreen();
  expect(screen.getByText('Normalde 10 dk · 10 km')).toBeOnTheScreen();
});

it('states the trend in words', async () => {
  await renderDetail({ route: buildRoute({ trend: 'rising' }) });

  expect(screen.getByText('Süre uzuyor')).toBeOnTheScreen();
});

it('uses the age of the route, not of the list', async () => {
  await renderDetail({ route: buildRoute({ updatedAt: getTimestampMinutesAgo(24) }) });

  expect(screen.getByText('Güncel değil · 24 dk önce')).toBeOnTheScreen();
});

it('switches to the other direction', async () => {
  await renderDetail();

  fireEvent.press(screen.getByRole('radio', { name: 'Rize yönü' }));

  expect(await screen.findByRole('img', { name: 'Beşirli – KTÜ arası Akıcı' })).toBeOnTheScreen();
});

it('lists the incidents of both directions and of no other road', async () => {
  const incidents = [
    buildIncident({ routeId: 'coastal-eastbound' }),
    buildIncident({ id: 'other', type: 'accident', routeId: 'tanjant-eastbound' }),
  ];

  await renderDetail({ incidentList: buildList(incidents) });

  expect(screen.getByText('Yol çalışması · Moloz')).toBeOnTheScreen();
  expect(screen.queryByText(/^Kaza/)).not.toBeOnTheScreen();
});

it('does not call the road clear when the incident feed is off', async () => {
  await renderDetail({ incidentList: buildList([], { updatedAt: null }) });

  expect(screen.getByText('Güncel kaza ve yol çalışması bilgisi yok')).toBeOnTheScreen();
});

it('shares the time, its timestamp and an app link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Paylaş' }));

  expect(share.mock.calls[0][0].message).toMatch(
    /18 dakika, 8 dakika gecikme \(17:41\)\n\w+:\/\/routes\/coastal-westbound$/,
  );
});

it('shows the not-found screen for an unknown id', async () => {
  await renderDetail({ routeId: 'unknown' });

  expect(screen.getByText('Sayfa bulunamadı')).toBeOnTheScreen();
});

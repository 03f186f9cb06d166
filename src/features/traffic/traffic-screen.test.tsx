import { fireEvent, screen, within } from '@testing-library/react-native';

import { flowColors } from '@/theme';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

function renderTraffic({
  routes = [buildRoute(), buildOppositeRoute()],
  incidents = [],
  services,
} = {}) {
  return renderApp('/traffic', {
    responses: { 'GET /routes': buildList(routes), 'GET /incidents': buildList(incidents) },
    services,
  });
}

const getMap = () => screen.getByLabelText('Trafik haritası');
const getRows = () => within(screen.getByLabelText('Ana yollar')).getAllByRole('button');

describe('route list', () => {
  it('reads a row as one sentence', async () => {
    await renderTraffic();

    expect(getRows()[0]).toHaveAccessibleName(
      'Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme, Yoğun',
    );
  });

  it('shows no time for a route without a reading', async () => {
    await renderTraffic({ routes: [buildRouteWithoutReading()] });

    expect(getRows()[0]).toHaveAccessibleName('Sahil Yolu, Akçaabat yönü, Veri yok');
  });

  it('shows the age of one stale route in a live list', async () => {
    await renderTraffic({
      routes: [buildOppositeRoute(), buildRoute({ updatedAt: getTimestampMinutesAgo(24) })],
    });

    expect(screen.getByText('Akçaabat yönü · 24 dk önce')).toBeOnTheScreen();
  });

  it('opens the route when its row is pressed', async () => {
    await renderTraffic();

    fireEvent.press(getRows()[1]);

    expect(screen).toHavePathname('/routes/coastal-eastbound');
  });

  it('does not render an unchanged row again after a refresh', async () => {
    const { server } = await renderTraffic();
    const unchangedRowProps = getRows()[0].props;
    const updatedAt = getTimestampMinutesAgo(0);
    server.setResponse(
      'GET /routes',
      buildList([
        buildOppositeRoute({ currentMin: 25, level: 'jammed', updatedAt }),
        buildRoute({ updatedAt }),
      ]),
    );

    await server.announceUpdate('routes');
    await screen.findByText('+15 dk');

    // A render creates a new props object for the row's host view.
    expect(getRows()[1].props === unchangedRowProps).toBe(true);
  });
});

describe('map', () => {
  it('colours each segment by its level', async () => {
    const segments = [
      { startIndex: 0, endIndex: 1, level: 'jammed' },
      { startIndex: 1, endIndex: 2, level: 'free' },
    ];

    await renderTraffic({ routes: [buildRoute({ segments })] });

    expect(getMap().props.lines.map((line) => line.color)).toEqual([
      flowColors.jammed,
      flowColors.free,
    ]);
  });

  it('selects a route when its line is pressed', async () => {
    await renderTraffic();

    fireEvent(getMap(), 'linePress', 'coastal-eastbound');

    expect(screen.getByText('Haritada seçili')).toBeOnTheScreen();
    expect(getMap().props.markers).toMatchObject([{ appearance: { text: '10 dk' } }]);
  });

  it('describes an incident when its marker is pressed', async () => {
    await renderTraffic({ incidents: [buildIncident()] });

    fireEvent.press(screen.getByRole('button', { name: /^Yol çalışması/ }));

    expect(screen.getByText('35 dk önce')).toBeOnTheScreen();
  });

  it('hides incident markers when their layer is switched off', async () => {
    await renderTraffic({ incidents: [buildIncident()] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Olaylar 1' }));

    expect(screen.queryByRole('button', { name: /^Yol çalışması/ })).not.toBeOnTheScreen();
  });

  it('frames every route when fit-all is pressed', async () => {
    await renderTraffic();

    fireEvent.press(screen.getByRole('button', { name: 'Tüm yolları göster' }));

    expect(getMap()).toHaveProp('focus', { south: 41, west: 39.66, north: 41.01, east: 39.77 });
  });

  it('centres on the user when my-location is pressed', async () => {
    await renderTraffic();

    fireEvent.press(screen.getByRole('button', { name: 'Konumum' }));
    await within(getMap()).findByLabelText('Konumum');

    const { west, east } = getMap().props.focus;
    expect((west + east) / 2).toBeCloseTo(MEYDAN_POSITION.lng, 5);
  });

  it('offers the system settings when location is denied', async () => {
    const location = createFakeLocation({ permission: 'denied' });
    await renderTraffic({ services: { location } });

    fireEvent.press(screen.getByRole('button', { name: 'Konumum' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Ayarları aç' }));

    expect(location.openSettings).toHaveBeenCalled();
  });

  it('dismisses the denial notice when its button is pressed', async () => {
    await renderTraffic({ services: { location: createFakeLocation({ permission: 'denied' }) } });
    await pressButton('Konumum');

    await pressButton('Ayarları aç');

    expect(screen.queryByText('Konum izni kapalı.')).not.toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { translatePosition } from '@/lib/geometry';
import { advanceTime } from '@test/clock';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { setAppState, setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import {
  getLastPlanRequest,
  KTU_POSITION,
  PIN_POSITION,
  pressMap,
  renderPlanner,
} from '@test/render-planner';

describe('permission and fix', () => {
  it('shows no permission prompt on opening', async () => {
    const location = createFakeLocation();

    await renderPlanner({ location });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('plans once the user allows location', async () => {
    await renderPlanner({ location: createFakeLocation() });
    await pressButton('KTÜ');

    await pressButton(/^Konumumu kullan/);

    expect(await screen.findByText('Sahil Yolu')).toBeOnTheScreen();
  });

  it('links to the settings when location is denied', async () => {
    const location = createFakeLocation({ permission: 'denied' });
    await renderPlanner({ location });

    await pressButton(/^Konum izni kapalı/);

    expect(location.openSettings).toHaveBeenCalled();
  });

  it('takes the origin from the map when location is denied', async () => {
    const { server } = await renderPlanner({
      location: createFakeLocation({ permission: 'denied' }),
    });
    await pressButton('KTÜ');

    await pressMap();

    expect(getLastPlanRequest(server)).toEqual({ origin: PIN_POSITION, destination: KTU_POSITION });
  });

  it('locates again on request after a failed fix', async () => {
    const location = createFakeLocation({ permission: 'granted' });
    location.getCurrentPosition.mockRejectedValueOnce(new Error('No position fix'));
    await renderPlanner({ location });
    await pressButton('KTÜ');

    await pressButton(/^Konumunuz bulunamadı/);

    expect(await screen.findByText('Sahil Yolu')).toBeOnTheScreen();
  });
});

describe('resuming the app with a plan on screen', () => {
  const NEARBY_POSITION = translatePosition(MEYDAN_POSITION, { east: 20, north: 0 });
  const DISTANT_POSITION = translatePosition(MEYDAN_POSITION, { east: 2000, north: 0 });

  async function renderPlan() {
    const app = await renderPlanner();
    await pressButton('KTÜ');
    await screen.findByText('Sahil Yolu');
    return app;
  }

  async function resumeAppAt({ location }, position) {
    location.getCurrentPosition.mockResolvedValue(position);
    await setAppState('background');
    await setAppState('active');
    // The plan request starts in the render that follows the fix.
    await advanceTime(1);
    await advanceTime(1);
  }

  it('plans from the new position when the phone has moved', async () => {
    const { server, services } = await renderPlan();

    await resumeAppAt(services, DISTANT_POSITION);

    expect(getLastPlanRequest(server).origin).toEqual(DISTANT_POSITION);
  });

  it('keeps the origin when the new fix is only 20 m away', async () => {
    const { server, services } = await renderPlan();

    await resumeAppAt(services, NEARBY_POSITION);

    expect(getLastPlanRequest(server).origin).toEqual(MEYDAN_POSITION);
  });

  it('keeps the plan when the phone has moved but is offline', async () => {
    const { services } = await renderPlan();
    await setNetworkConnected(false);

    await resumeAppAt(services, DISTANT_POSITION);

    expect(screen.getByText('Sahil Yolu')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Providers } from '@/providers';
import { buildCameraList } from '@test/builders/camera';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { getTileNames } from '@test/cameras';
import { advanceTime } from '@test/clock';
import { installFakeServer } from '@test/fakes/server';
import { createFakeServices } from '@test/render-app';

import { PlateauCamera } from './plateau-camera';
import { RoadCameras } from './road-cameras';

async function renderSection(section, cameras) {
  installFakeServer({ 'GET /cameras': buildCameraList(cameras) });
  const services = createFakeServices();
  renderRouter({ index: () => <Providers services={services}>{section}</Providers> });
  await advanceTime(1);
}

it('lists the cameras of both directions of a road and of no other road', async () => {
  await renderSection(<RoadCameras roadRoutes={[buildRoute(), buildOppositeRoute()]} />, {
    meydan: { routeIds: ['coastal-eastbound'] },
    ganita: { routeIds: ['coastal-westbound'] },
    boztepe: { routeIds: ['tanjant-eastbound'] },
  });

  expect(getTileNames('Bu yoldaki kameralar')).toEqual(['Meydan', 'Ganita']);
});

it('renders nothing for a road without cameras', async () => {
  await renderSection(<RoadCameras roadRoutes={[buildRoute()]} />);

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

it('shows the camera of a plateau', async () => {
  await renderSection(<PlateauCamera plateauId="uzungol" />);

  expect(screen.getByRole('button', { name: /^Uzungöl,/ })).toBeOnTheScreen();
});

it('renders nothing for a plateau without a camera', async () => {
  await renderSection(<PlateauCamera plateauId="zigana" />);

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

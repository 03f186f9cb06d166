import { create } from 'zustand';

import { i18n } from '@/i18n';
import type { CarSurfaceProps } from '@/services/car-screen';

import type { CarContext } from '../car-context';
import { createTrafficSource } from '../list-sources';
import { CarMap } from './car-map';
import { ZOOM_LEVELS, type ZoomName } from './zoom-levels';
import { openFlights, openPharmacies } from '../lists/open-lists';
import { startAccidentReport } from '../report/start-accident-report';

export function showMap(context: CarContext): void {
  const source = createTrafficSource(context.backend);
  const readTraffic = (now: number) => ({ traffic: source.getSnapshot(now), now });
  const useTraffic = create(() => readTraffic(Date.now()));
  const useZoomName = create<ZoomName>(() => 'city');

  function Surface(props: CarSurfaceProps) {
    const { traffic, now } = useTraffic();
    return <CarMap {...props} traffic={traffic} now={now} zoomName={useZoomName()} />;
  }

  function redrawMap(): void {
    useTraffic.setState(readTraffic(Date.now()));
  }

  const handlers = context.scheduler.registerTemplate(async () => {
    await source.fetchLatest();
    redrawMap();
  });
  context.carScreen.showMap({
    Surface,
    buttons: [
      {
        title: i18n.t('incidents.report.action'),
        onPress: () => void startAccidentReport(context),
      },
      { icon: 'medkit', onPress: () => openPharmacies(context) },
      { title: i18n.t('car.mapButtons.arr'), onPress: () => openFlights(context, 'arr') },
      { title: i18n.t('car.mapButtons.dep'), onPress: () => openFlights(context, 'dep') },
    ],
    onZoomIn: () => useZoomName.setState((zoomName) => ZOOM_LEVELS[zoomName].closer),
    onZoomOut: () => useZoomName.setState((zoomName) => ZOOM_LEVELS[zoomName].wider),
    onAppear: () => {
      // The cache can have aged, or gained the driver's own report, while the map was covered.
      redrawMap();
      handlers.onAppear();
    },
    onDisappear: handlers.onDisappear,
  });
}

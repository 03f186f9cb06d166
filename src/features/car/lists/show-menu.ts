import { i18n } from '@/i18n';
import type { CarRow } from '@/services/car-screen';

import type { CarContext } from '../car-context';
import { createTrafficSource } from '../list-sources';
import { openFlights, openPharmacies, openTrafficList } from './open-lists';
import { summariseTraffic } from './traffic-content';
import { startAccidentReport } from '../report/start-accident-report';

const { t } = i18n;

/** The root template of a build without a map. */
export function showMenu(context: CarContext): void {
  const source = createTrafficSource(context.backend);

  function buildRows(now: number): CarRow[] {
    const summary = summariseTraffic(source.getSnapshot(now), now, t);
    return [
      {
        title: t('incidents.report.action'),
        icon: 'megaphone',
        iconColor: 'danger',
        onPress: () => void startAccidentReport(context),
      },
      {
        title: t('car.lists.routes'),
        detail: summary.routes,
        icon: 'car',
        iconColor: 'accent',
        onPress: () => openTrafficList(context, 'routes'),
      },
      {
        title: t('car.lists.incidents'),
        detail: summary.incidents,
        icon: 'warning',
        iconColor: 'accent',
        onPress: () => openTrafficList(context, 'incidents'),
      },
      {
        title: t('car.lists.arr'),
        icon: 'airplane',
        iconColor: 'accent',
        onPress: () => openFlights(context, 'arr'),
      },
      {
        title: t('car.lists.dep'),
        icon: 'airplane',
        iconColor: 'accent',
        onPress: () => openFlights(context, 'dep'),
      },
      {
        title: t('car.lists.pharmacies'),
        icon: 'medkit',
        iconColor: 'accent',
        onPress: () => openPharmacies(context),
      },
    ];
  }

  const handlers = context.scheduler.registerTemplate(async () => {
    await source.fetchLatest();
    menu.setRows(buildRows(Date.now()));
  });
  const menu = context.carScreen.showMenu(
    { title: t('car.menuTitle'), ...handlers },
    buildRows(Date.now()),
  );
}

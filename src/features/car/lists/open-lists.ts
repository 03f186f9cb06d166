import type { FlightDirection } from '@/features/flights/flight-rules';
import { i18n } from '@/i18n';
import type { Position } from '@/lib/geometry';

import type { CarContext } from '../car-context';
import { findPosition, hasLocationPermission } from '../car-location';
import { createFlightsSource, createPharmaciesSource, createTrafficSource } from '../list-sources';
import { buildFlightsContent } from './flights-content';
import { buildStatusRow, type ItemRow, type ListContent, selectItems } from './list-rows';
import { buildPharmaciesContent } from './pharmacies-content';
import { buildIncidentsContent, buildRoutesContent } from './traffic-content';

const { t } = i18n;

interface ListDefinition {
  title: string;
  fetchLatest: () => Promise<unknown>;
  buildContent: (now: number) => ListContent;
}

function openList(
  { carScreen, scheduler }: CarContext,
  { title, fetchLatest, buildContent }: ListDefinition,
): void {
  let shownItems: ItemRow[] = [];
  const handlers = scheduler.registerTemplate(async () => {
    await fetchLatest();
    const { status, items } = buildContent(Date.now());
    shownItems = selectItems(shownItems, items, t);
    list.setRows([buildStatusRow(status, t), ...shownItems]);
  });
  const list = carScreen.pushList({ title, ...handlers }, t('common.loading'));
}

export function openTrafficList(context: CarContext, listName: 'routes' | 'incidents'): void {
  const source = createTrafficSource(context.backend);
  const buildContent = listName === 'routes' ? buildRoutesContent : buildIncidentsContent;
  openList(context, {
    title: t(`car.lists.${listName}`),
    fetchLatest: source.fetchLatest,
    buildContent: (now) => buildContent(source.getSnapshot(now), now, t),
  });
}

export function openFlights(context: CarContext, direction: FlightDirection): void {
  const source = createFlightsSource(context.backend, direction);
  openList(context, {
    title: t(`car.lists.${direction}`),
    fetchLatest: source.fetchLatest,
    buildContent: (now) => buildFlightsContent(source.getSnapshot(now), now, t),
  });
}

export function openPharmacies(context: CarContext): void {
  const { backend, location } = context;
  const source = createPharmaciesSource(backend);
  let origin: Position | null = null;
  let canLocate = true;

  async function updateOrigin(): Promise<void> {
    if (!canLocate || !(await hasLocationPermission(location))) return;
    origin = await findPosition(location);
    // An open list keeps its order, so a later fix must not remove the warning that it is unsorted.
    canLocate = origin !== null;
  }

  openList(context, {
    title: t('car.lists.pharmacies'),
    fetchLatest: () => Promise.all([source.fetchLatest(), updateOrigin()]),
    buildContent: (now) => buildPharmaciesContent(source.getSnapshot(now), origin, now, t),
  });
}

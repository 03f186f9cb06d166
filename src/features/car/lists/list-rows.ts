import type { TFunction } from 'i18next';

import type { CarRow } from '@/services/car-screen';

import type { Status } from '../list-snapshot';

/** With the status row, this makes the six rows that every car allows while driving. */
const MAX_ITEM_COUNT = 5;

export interface ItemRow extends CarRow {
  id: string;
}

export interface ListContent {
  status: Status;
  /** Most relevant first. */
  items: ItemRow[];
}

/**
 * Selects the items once, and afterwards updates everything but their titles and order.
 * Android Auto counts any other change as a new screen, and closes the app after five.
 */
export function selectItems(
  shownItems: ItemRow[],
  latestItems: ItemRow[],
  t: TFunction,
): ItemRow[] {
  if (shownItems.length === 0) return latestItems.slice(0, MAX_ITEM_COUNT);
  return shownItems.map((shownItem) => {
    const latestItem = latestItems.find(({ id }) => id === shownItem.id);
    return latestItem
      ? { ...latestItem, title: shownItem.title }
      : { ...shownItem, detail: t('car.unlisted'), iconColor: 'textSecondary' };
  });
}

export function buildStatusRow({ text, color }: Status, t: TFunction): CarRow {
  return {
    title: t('car.statusTitle'),
    detail: text,
    icon: color === 'success' ? 'checkmark-circle' : 'alert-circle',
    iconColor: color,
  };
}

import type { TFunction } from 'i18next';

import type { Freshness } from '@/api/freshness';
import type { Incident } from '@/features/incidents/use-incidents';
import type { Route } from '@/features/routes/route-rules';
import { getLanguage } from '@/i18n';
import { formatTimestamp } from '@/i18n/format';
import { joinDetails } from '@/lib/text';
import type { ColorName } from '@/theme';

export interface ListSnapshot<List> {
  /** Undefined until the list has loaded once. */
  list: List | undefined;
  freshness: Freshness;
  /** Why the last request failed. */
  failure: 'offline' | 'unreachable' | null;
}

export interface TrafficSnapshot {
  /** Worst first. */
  routes: ListSnapshot<{ items: Route[] }>;
  incidents: ListSnapshot<{ items: Incident[] }>;
}

export interface Status {
  text: string;
  color: ColorName;
}

/** Gives a clock time instead of an age, which would become wrong when timers stop. */
export function describeSnapshot(
  { freshness, failure }: ListSnapshot<unknown>,
  now: number,
  t: TFunction,
): Status {
  if (freshness.status === 'loading') return { text: t('common.loading'), color: 'textSecondary' };
  if (freshness.status === 'no-data') {
    return { text: t(`common.freshness.${failure ?? 'noData'}`), color: 'caution' };
  }

  const time = formatTimestamp(freshness.updatedAt, now, getLanguage());
  const text = t(`common.freshness.${freshness.status}`, { age: time });
  if (freshness.status === 'live') return { text, color: 'success' };
  return { text: joinDetails(text, failure && t(`common.freshness.${failure}`)), color: 'caution' };
}

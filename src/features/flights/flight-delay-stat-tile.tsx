import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Freshness } from '@/api/freshness';
import { StatTile } from '@/components/stat-tile';

import { useFlights } from './use-flights';

function isAwaitingResponse(freshness: Freshness): boolean {
  return (
    freshness.status === 'loading' ||
    (freshness.status === 'stale' && freshness.cause === 'refreshing')
  );
}

/** The number of delayed arrivals and departures. It has no count unless both boards are live. */
export function FlightDelayStatTile() {
  const { t } = useTranslation();
  const boards = [useFlights('arr'), useFlights('dep')];
  const isLive = boards.every(({ freshness }) => freshness.status === 'live');
  const isLoading = boards.some(({ freshness }) => isAwaitingResponse(freshness));
  const delayedFlights = boards
    .flatMap(({ flights }) => flights)
    .filter(({ status }) => status === 'delayed');
  const value = isLive ? String(delayedFlights.length) : t('flights.noValue');
  return (
    <StatTile
      icon="airplane"
      color="caution"
      label={t('flights.delayTile')}
      value={isLoading ? undefined : value}
      onPress={() => router.navigate('/flights')}
    />
  );
}

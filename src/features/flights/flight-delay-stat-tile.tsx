import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatLiveValue, StatTile } from '@/components/stat-tile';

import { useFlights } from './use-flights';

/** The number of delayed arrivals and departures. It has no count unless both boards are live. */
export function FlightDelayStatTile() {
  const { t } = useTranslation();
  const boards = [useFlights('arr'), useFlights('dep')];
  const delayedFlights = boards
    .flatMap(({ flights }) => flights)
    .filter(({ status }) => status === 'delayed');
  return (
    <StatTile
      icon="airplane"
      color="caution"
      label={t('flights.delayTile')}
      value={formatLiveValue(
        String(delayedFlights.length),
        boards.map(({ freshness }) => freshness),
      )}
      onPress={() => router.navigate('/flights')}
    />
  );
}

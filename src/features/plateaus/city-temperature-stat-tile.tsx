import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFreshness } from '@/api/use-freshness';
import { StatTile } from '@/components/stat-tile';

import { WEATHER_STALE_AFTER_MS } from './plateau-rules';
import { formatTemperature } from './plateau-text';
import { usePlateaus } from './use-plateaus';

/** A tile has no room for a stale label, so it shows a dash unless the reading is live. */
export function CityTemperatureStatTile() {
  const { t } = useTranslation();
  const { query } = usePlateaus();
  const freshness = useFreshness(query, query.data?.cityUpdatedAt, WEATHER_STALE_AFTER_MS);
  const isAwaitingResponse =
    freshness.status === 'loading' ||
    (freshness.status === 'stale' && freshness.cause === 'refreshing');
  const tempC = freshness.status === 'live' && query.data ? query.data.cityTempC : null;
  return (
    <StatTile
      icon="thermometer"
      label={t('plateaus.cityTile')}
      value={isAwaitingResponse ? undefined : formatTemperature(tempC)}
      onPress={() => router.navigate('/plateaus')}
    />
  );
}

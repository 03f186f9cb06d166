import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFreshness } from '@/api/use-freshness';
import { formatLiveValue, StatTile } from '@/components/stat-tile';

import { WEATHER_STALE_AFTER_MS } from './plateau-rules';
import { formatTemperature } from './plateau-text';
import { usePlateaus } from './use-plateaus';

export function CityTemperatureStatTile() {
  const { t } = useTranslation();
  const { query } = usePlateaus();
  const freshness = useFreshness(query, query.data?.cityUpdatedAt, WEATHER_STALE_AFTER_MS);
  return (
    <StatTile
      icon="thermometer"
      label={t('plateaus.cityTile')}
      value={formatLiveValue(formatTemperature(query.data?.cityTempC ?? null), [freshness])}
      onPress={() => router.navigate('/plateaus')}
    />
  );
}

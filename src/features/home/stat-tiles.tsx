import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFreshness } from '@/api/use-freshness';
import { formatLiveValue, StatTile } from '@/components/stat-tile';
import { FlightDelayStatTile } from '@/features/flights/flight-delay-stat-tile';
import { INCIDENTS_STALE_AFTER_MS, useIncidents } from '@/features/incidents/use-incidents';
import { PharmacyStatTile } from '@/features/pharmacies/pharmacy-stat-tile';
import { CityTemperatureStatTile } from '@/features/plateaus/city-temperature-stat-tile';
import { spacing, useFontScale } from '@/theme';

/** At the default font size. The tiles wrap in pairs, so that none is left alone on a line. */
const MIN_PAIR_WIDTH = 120;

export function StatTiles() {
  const pairStyle = [styles.pair, { flexBasis: MIN_PAIR_WIDTH * useFontScale() }];
  return (
    <View style={styles.row}>
      <View style={pairStyle}>
        <CityTemperatureStatTile />
        <AccidentStatTile />
      </View>
      <View style={pairStyle}>
        <FlightDelayStatTile />
        <PharmacyStatTile />
      </View>
    </View>
  );
}

function AccidentStatTile() {
  const { t } = useTranslation();
  const { query, incidents, freshness: feedFreshness } = useIncidents();
  const fetchedAt = new Date(query.dataUpdatedAt).toISOString();
  const responseFreshness = useFreshness(query, fetchedAt, INCIDENTS_STALE_AFTER_MS);
  const accidentCount = incidents.filter(({ type }) => type === 'accident').length;
  // Users' reports arrive even when the feed is off or failing, but zero needs a live feed.
  const source = accidentCount > 0 ? responseFreshness : feedFreshness;
  return (
    <StatTile
      icon="warning"
      color="danger"
      label={t('incidents.type.accident')}
      value={formatLiveValue(String(accidentCount), [source])}
      onPress={() => router.navigate('/traffic')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexDirection: 'row', flexGrow: 1, gap: spacing.sm },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLiveValue, StatTile } from '@/components/stat-tile';
import { FlightDelayStatTile } from '@/features/flights/flight-delay-stat-tile';
import { useIncidents } from '@/features/incidents/use-incidents';
import { PharmacyStatTile } from '@/features/pharmacies/pharmacy-stat-tile';
import { CityTemperatureStatTile } from '@/features/plateaus/city-temperature-stat-tile';
import { spacing } from '@/theme';

export function StatTiles() {
  return (
    <View style={styles.row}>
      <CityTemperatureStatTile />
      <AccidentStatTile />
      <FlightDelayStatTile />
      <PharmacyStatTile />
    </View>
  );
}

function AccidentStatTile() {
  const { t } = useTranslation();
  const { incidents, freshness } = useIncidents();
  const accidentCount = incidents.filter(({ type }) => type === 'accident').length;
  return (
    <StatTile
      icon="warning"
      color="danger"
      label={t('incidents.type.accident')}
      // Users' reports arrive even when the feed is off, but zero needs a live feed.
      value={
        accidentCount > 0 && freshness.status === 'no-data'
          ? String(accidentCount)
          : formatLiveValue(String(accidentCount), [freshness])
      }
      onPress={() => router.navigate('/traffic')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

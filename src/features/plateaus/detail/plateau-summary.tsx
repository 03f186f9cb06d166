import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme';

import { computeCityDifference, type Plateau, type PlateauList } from '../plateau-rules';
import { formatCityDifference, formatTemperature } from '../plateau-text';

export function PlateauSummary({ plateau, list }: { plateau: Plateau; list: PlateauList }) {
  const { t } = useTranslation();
  const details = [
    plateau.condition && t(`plateaus.condition.${plateau.condition}`),
    formatCityDifference(computeCityDifference(plateau, list), t),
  ].filter(Boolean);
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {plateau.name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {joinDetails(...details)}
          </Text>
        )}
      </View>
      {plateau.tempC !== null && <Text variant="headline">{formatTemperature(plateau.tempC)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

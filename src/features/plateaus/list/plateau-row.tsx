import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/use-now';
import { spacing } from '@/theme';

import { ConditionIcon } from '../condition-icon';
import { findForecastDay, isReadingFresh, type Plateau } from '../plateau-rules';
import {
  describeTemperatureRange,
  formatStaleLabel,
  formatTemperature,
  formatWind,
} from '../plateau-text';
import { WARNING_DISPLAY } from '../warning-display';

export function PlateauRow({ plateau }: { plateau: Plateau }) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, name, altitudeM, tempC, windKmh, condition, warnings, updatedAt } = plateau;
  const today = findForecastDay(plateau, now);
  const staleLabel = formatStaleLabel(updatedAt, now, t);
  const details = [t('common.units.metres', { value: altitudeM }), formatWind(windKmh, t)];
  const labelParts = [
    name,
    tempC === null ? t('common.freshness.noData') : formatTemperature(tempC),
    staleLabel,
    condition && t(`plateaus.condition.${condition}`),
    ...warnings.map((warning) => t(`plateaus.warning.${warning}`)),
    today && describeTemperatureRange(today, t),
    t('plateaus.spoken.altitude', { value: altitudeM }),
    windKmh !== null && t('plateaus.spoken.wind', { value: Math.round(windKmh) }),
  ];
  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/plateaus/[id]', params: { id } })}
      style={styles.row}
    >
      <ConditionIcon condition={condition} measuredAt={updatedAt} size={26} />
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.names}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(...details)}
            </Text>
          </View>
          <View style={styles.temperatures}>
            <Text variant="value" color={isReadingFresh(updatedAt, now) ? 'text' : 'textSecondary'}>
              {formatTemperature(tempC)}
            </Text>
            {today && (
              <Text variant="caption" color="textSecondary">
                {`${formatTemperature(today.minC)} / ${formatTemperature(today.maxC)}`}
              </Text>
            )}
          </View>
        </View>
        {(warnings.length > 0 || staleLabel !== null) && (
          <View style={styles.badges}>
            {warnings.map((warning) => (
              <Badge
                key={warning}
                label={t(`plateaus.badge.${warning}`)}
                {...WARNING_DISPLAY[warning]}
              />
            ))}
            {staleLabel !== null && <Badge icon="time" color="textSecondary" label={staleLabel} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: spacing.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  names: { flexShrink: 1 },
  temperatures: { flexGrow: 1, alignItems: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatLocalDate } from '@/i18n/format';
import { corners, createThemedStyles, spacing, useFontScale } from '@/theme';

import type { BarExtent } from './forecast-bars';
import { ConditionIcon } from '../condition-icon';
import type { ForecastDay } from '../plateau-rules';
import { describeTemperatureRange, formatTemperature } from '../plateau-text';

/** Column widths at a font scale of 1. They align the bars of all rows. */
const DAY_WIDTH = 52;
const TEMPERATURE_WIDTH = 38;
const MIN_RANGE_WIDTH = 120;

interface ForecastRowProps {
  /** Any time within the row's day. */
  instant: number;
  isToday: boolean;
  isLocked: boolean;
  /** Undefined when the row is locked or the forecast lacks the day. */
  day: ForecastDay | undefined;
  bar: BarExtent | null;
}

export function ForecastRow({ instant, isToday, isLocked, day, bar }: ForecastRowProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const temperatureStyle = { minWidth: TEMPERATURE_WIDTH * fontScale };

  function formatDayName(weekday: 'short' | 'long'): string {
    return isToday
      ? t('plateaus.forecast.today')
      : formatLocalDate(instant, i18n.language, { weekday });
  }

  const placeholderLabel = isLocked ? t('premium.badge') : t('common.freshness.noData');
  const labelParts = [
    formatDayName('long'),
    day?.condition && t(`plateaus.condition.${day.condition}`),
    day ? describeTemperatureRange(day, t) : placeholderLabel,
  ];
  return (
    <View accessible accessibilityLabel={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <Text
        variant="label"
        color={day ? 'text' : 'textSecondary'}
        style={{ minWidth: DAY_WIDTH * fontScale }}
      >
        {formatDayName('short')}
      </Text>
      <View style={styles.icon}>
        {isLocked ? (
          <Icon name="lock-closed" size={15} color="textSecondary" />
        ) : (
          <ConditionIcon condition={day?.condition ?? null} size={22} />
        )}
      </View>
      <View style={[styles.range, { flexBasis: MIN_RANGE_WIDTH * fontScale }]}>
        <Text color="textSecondary" style={[styles.temperature, temperatureStyle]}>
          {formatTemperature(day?.minC ?? null)}
        </Text>
        <View style={styles.track}>
          {bar && (
            <>
              <View style={{ flexGrow: bar.start }} />
              <View style={[styles.bar, { flexGrow: bar.end - bar.start }]} />
              <View style={{ flexGrow: 1 - bar.end }} />
            </>
          )}
        </View>
        <Text
          variant="label"
          color={day ? 'text' : 'textSecondary'}
          style={[styles.temperature, temperatureStyle]}
        >
          {formatTemperature(day?.maxC ?? null)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  icon: { alignItems: 'center', justifyContent: 'center', width: 24, height: 24 },
  range: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  temperature: { textAlign: 'right' },
  track: {
    ...corners.pill,
    flex: 1,
    flexDirection: 'row',
    height: 6,
    marginLeft: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { ...corners.pill, flexBasis: 6, backgroundColor: colors.accent },
}));

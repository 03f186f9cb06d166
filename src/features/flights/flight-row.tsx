import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { formatClockTime } from '@/lib/time';
import { type ColorName, spacing, useFontScale } from '@/theme';

import { type Flight, getDayShift, hasTimeChanged } from './flight-rules';
import {
  describeFlight,
  formatFlightNumber,
  formatFlightStatus,
  formatFlightTime,
  listFlightDetails,
} from './flight-text';

const STATUS_COLORS: Record<Flight['status'], ColorName> = {
  scheduled: 'textSecondary',
  delayed: 'warning',
  boarding: 'accent',
  departed: 'success',
  landed: 'success',
  cancelled: 'danger',
};

/** They fit a 320 pt screen at the default font size. With larger text the columns wrap. */
const MIN_COLUMN_WIDTHS = { time: 64, names: 82, status: 92 };

export const FlightRow = memo(function FlightRow({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const details = listFlightDetails(flight, t);
  return (
    <View accessible accessibilityLabel={describeFlight(flight, t)} style={styles.row}>
      <View style={{ minWidth: MIN_COLUMN_WIDTHS.time * fontScale }}>
        <FlightTimes flight={flight} />
      </View>
      <View style={[styles.names, { flexBasis: MIN_COLUMN_WIDTHS.names * fontScale }]}>
        <Text variant="label">{flight.city}</Text>
        <Text variant="caption" color="textSecondary">
          {formatFlightNumber(flight)}
        </Text>
      </View>
      <View style={[styles.status, { flexBasis: MIN_COLUMN_WIDTHS.status * fontScale }]}>
        <Badge label={formatFlightStatus(flight, t)} color={STATUS_COLORS[flight.status]} />
        {details.length > 0 && (
          <View style={styles.details}>
            {details.map((detail) => (
              <Text key={detail} variant="caption" color="textSecondary">
                {detail}
              </Text>
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

function getTimeColor(flight: Flight): ColorName {
  if (flight.status === 'delayed') return 'warning';
  const isEarly = hasTimeChanged(flight) && flight.delayMin === 0;
  return isEarly ? 'success' : 'text';
}

function FlightTimes({ flight }: { flight: Flight }) {
  const color = getTimeColor(flight);
  const dayShift = getDayShift(flight);
  return (
    <>
      <View style={styles.time}>
        <Text variant="figure" color={color} isTabular>
          {formatFlightTime(flight)}
        </Text>
        {dayShift !== 0 && (
          <Text variant="badge" color={color}>
            {dayShift > 0 ? `+${dayShift}` : `−${-dayShift}`}
          </Text>
        )}
      </View>
      {hasTimeChanged(flight) && (
        <Text variant="caption" color="textSecondary" isTabular style={styles.replacedTime}>
          {formatClockTime(flight.scheduled)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 66,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  time: { flexDirection: 'row', alignItems: 'flex-start' },
  replacedTime: { textDecorationLine: 'line-through' },
  names: { flexGrow: 2, flexShrink: 1 },
  status: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignSelf: 'stretch',
    columnGap: spacing.sm,
  },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { corners, createThemedStyles, floatingShadow, spacing, useFontScale } from '@/theme';

import type { NearbyAircraft } from './aircraft-rules';
import { formatAltitude, formatCallsign, formatHeading } from './aircraft-text';

interface AircraftCardProps {
  aircraft: NearbyAircraft;
  onClose: () => void;
}

/** The figures of the selected aircraft, floating over the map. */
export function AircraftCard({ aircraft, onClose }: AircraftCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const figures = [
    { label: t('flights.aircraft.altitude'), value: formatAltitude(aircraft, t) },
    { label: t('flights.aircraft.distance'), value: formatDistance(aircraft.distanceM, t) },
    { label: t('flights.aircraft.heading'), value: formatHeading(aircraft, t) },
  ];
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="airplane" color="caution" />
        <Text role="heading" variant="section" style={styles.callsign}>
          {formatCallsign(aircraft)}
        </Text>
        <IconButton icon="close" accessibilityLabel={t('common.actions.close')} onPress={onClose} />
      </View>
      <View style={[styles.figures, { columnGap: spacing.sm * fontScale }]}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label}: ${value}`}
            style={styles.figure}
          >
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Text variant="figure" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...corners.card,
    ...floatingShadow,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  callsign: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { flexGrow: 1 },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeparatedRows } from '@/components/card';
import { MapMarkerView } from '@/components/map-marker-view';
import { MessageState } from '@/components/message-state';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatDistance } from '@/i18n/format';
import { spacing } from '@/theme';

import { buildAircraftAppearance } from './aircraft-appearance';
import type { NearbyAircraft } from './aircraft-rules';
import { describeAircraft, formatAltitude, formatCallsign } from './aircraft-text';

export const AIRCRAFT_ROW_HEIGHT = 60;

interface AircraftListProps {
  aircraftList: NearbyAircraft[];
  selectedId: string | undefined;
  isLive: boolean;
  onSelect: (aircraft: NearbyAircraft) => void;
}

export function AircraftList({ aircraftList, selectedId, isLive, onSelect }: AircraftListProps) {
  const { t } = useTranslation();
  if (aircraftList.length === 0) {
    // Only a live list is evidence that the sky is empty.
    const cause = isLive ? 'empty' : 'noData';
    return (
      <MessageState
        icon="airplane"
        title={t(`flights.aircraft.${cause}.title`)}
        message={t(`flights.aircraft.${cause}.message`)}
      />
    );
  }
  return (
    <SeparatedRows>
      {aircraftList.map((aircraft) => {
        const isSelected = aircraft.icao24 === selectedId;
        return (
          <Touchable
            key={aircraft.icao24}
            accessibilityLabel={describeAircraft(aircraft, t)}
            aria-selected={isSelected}
            onPress={() => onSelect(aircraft)}
            style={styles.row}
          >
            <MapMarkerView appearance={buildAircraftAppearance(aircraft, { isSelected, isLive })} />
            <View style={styles.text}>
              <Text variant="label">{formatCallsign(aircraft)}</Text>
              <Text variant="caption" color="textSecondary">
                {`${t('flights.aircraft.altitude')} ${formatAltitude(aircraft, t)}`}
              </Text>
            </View>
            <Text variant="label" isTabular>
              {formatDistance(aircraft.distanceM, t)}
            </Text>
          </Touchable>
        );
      })}
    </SeparatedRows>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: AIRCRAFT_ROW_HEIGHT,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  text: { flex: 1 },
});

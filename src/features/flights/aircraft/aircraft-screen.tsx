import { Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Separator } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { IconButton } from '@/components/icon-button';
import { MapSheet, type MapSheetHandle } from '@/components/map-sheet';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { computeBounds, translatePosition } from '@/lib/geometry';
import { spacing, useFontScale } from '@/theme';

import { AircraftCard } from './aircraft-card';
import { AIRCRAFT_ROW_HEIGHT, AircraftList } from './aircraft-list';
import { AircraftMap } from './aircraft-map';
import { AIRPORT_POSITION, type NearbyAircraft } from './aircraft-rules';
import { useAircraft } from './use-aircraft';

const SHEET_HEIGHT_FRACTION = 0.33;
/** Keeps a framed aircraft and the map provider's logo above the card. */
const SELECTION_CARD_HEIGHT = 112;
/** Centred offshore, because the mountains keep arrivals and departures over the sea. */
const INITIAL_CENTRE = translatePosition(AIRPORT_POSITION, { east: 0, north: 15_000 });
const INITIAL_RADIUS_M = 45_000;
const FOCUS_MARGIN_M = 12_000;

export function AircraftScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetHeight = useWindowDimensions().height * SHEET_HEIGHT_FRACTION;
  const cardHeight = SELECTION_CARD_HEIGHT * useFontScale();
  const sheetRef = useRef<MapSheetHandle>(null);
  const { query, freshness, aircraftList } = useAircraft();
  const [focus, setFocus] = useState(() => computeBounds([INITIAL_CENTRE], INITIAL_RADIUS_M));
  const [coveredHeight, setCoveredHeight] = useState(sheetHeight + insets.bottom);
  const [selectedId, setSelectedId] = useState<string>();

  const selectedAircraft = aircraftList.find(({ icao24 }) => icao24 === selectedId);
  const sharedProps = { aircraftList, selectedId, isLive: freshness.status === 'live' };

  function frameAircraft(framedAircraft: NearbyAircraft[]): void {
    setFocus(computeBounds([AIRPORT_POSITION, ...framedAircraft], FOCUS_MARGIN_M));
  }

  function selectFromList(aircraft: NearbyAircraft): void {
    setSelectedId(aircraft.icao24);
    sheetRef.current?.snapToRestingHeight();
    frameAircraft([aircraft]);
  }

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: t('flights.aircraft.title') }} />
      <AircraftMap
        {...sharedProps}
        focus={focus}
        padding={{
          top: spacing.lg,
          right: spacing.lg,
          bottom: coveredHeight + (selectedAircraft ? cardHeight : 0),
          left: spacing.lg,
        }}
        onSelect={setSelectedId}
      />
      <MapSheet
        ref={sheetRef}
        restingHeight={sheetHeight}
        // The header already clears the status bar.
        topInset={spacing.sm}
        controls={
          <View style={styles.controls}>
            {selectedAircraft ? (
              <AircraftCard aircraft={selectedAircraft} onClose={() => setSelectedId(undefined)} />
            ) : (
              <IconButton
                icon="scan-outline"
                variant="floating"
                accessibilityLabel={t('flights.aircraft.fitAll')}
                onPress={() => frameAircraft(aircraftList)}
                style={styles.fitButton}
              />
            )}
          </View>
        }
        header={
          <SectionHeader
            title={t('flights.aircraft.listTitle')}
            accessory={<FreshnessPill freshness={freshness} />}
          />
        }
        onCoveredHeightChange={setCoveredHeight}
      >
        <StaleBanner freshness={freshness} style={styles.banner} />
        <Separator />
        <QueryContent
          query={query}
          skeleton={<SkeletonRows rowCount={4} rowHeight={AIRCRAFT_ROW_HEIGHT} />}
        >
          {() => <AircraftList {...sharedProps} onSelect={selectFromList} />}
        </QueryContent>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, pointerEvents: 'box-none' },
  fitButton: { alignSelf: 'flex-end' },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

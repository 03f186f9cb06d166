import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import type { CarSurfaceProps } from '@/services/car-screen';
import { spacing, ThemeContext, themes } from '@/theme';

import type { TrafficSnapshot } from '../list-snapshot';
import { MapCanvas } from './map-canvas';
import { buildMapOverlays, buildMapStatuses, selectCardRoutes } from './map-content';
import { ROUTE_CARD_HEIGHT, RouteCard } from './route-card';
import { fitViewport } from './viewport';
import { ZOOM_LEVELS, type ZoomName } from './zoom-levels';

const MARGIN = spacing.sm;

interface CarMapProps extends CarSurfaceProps {
  traffic: TrafficSnapshot;
  zoomName: ZoomName;
  now: number;
}

export function CarMap({ width, height, insets, themeName, traffic, zoomName, now }: CarMapProps) {
  const { t } = useTranslation();
  const theme = themes[themeName];
  const { bounds, placeLabels } = ZOOM_LEVELS[zoomName];
  const padding = {
    ...insets,
    top: insets.top + spacing.xxl,
    bottom: insets.bottom + ROUTE_CARD_HEIGHT + 2 * MARGIN,
  };
  const viewport = fitViewport(bounds, { width, height }, padding);
  const cardRoutes = selectCardRoutes(traffic, width - insets.left - insets.right - 2 * MARGIN);

  return (
    <ThemeContext value={theme}>
      <View style={[styles.surface, { width, height, backgroundColor: theme.colors.background }]}>
        <MapCanvas
          viewport={viewport}
          {...buildMapOverlays(traffic, placeLabels, viewport, now, t)}
        />
        <View style={[styles.safeArea, insets]}>
          <View style={styles.statuses}>
            {buildMapStatuses(traffic, now, t).map(({ text, color }) => (
              <StatusPill key={text} label={text} dotColor={color} />
            ))}
          </View>
          <Text
            variant="footnote"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.attribution}
          >
            {t('car.attribution')}
          </Text>
          <View style={styles.cards}>
            {cardRoutes.map((route) => (
              <RouteCard key={route.id} route={route} now={now} />
            ))}
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  safeArea: { position: 'absolute', padding: MARGIN },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  attribution: { marginTop: 'auto', marginLeft: spacing.xs, fontSize: 9 },
  cards: { flexDirection: 'row', gap: 6 },
});

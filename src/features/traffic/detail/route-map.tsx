import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildRouteLines } from '@/features/routes/route-lines';
import type { Route } from '@/features/routes/route-rules';
import { computeBounds, toPosition } from '@/lib/geometry';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import type { MapMarker } from '@/services/map-view';

export const ROUTE_MAP_HEIGHT = 150;
const MAP_PADDING = { top: 20, right: 24, bottom: 20, left: 24 };

/** A static map of one route, with a flag at its end. */
export function RouteMap({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const now = useNow();
  const bounds = useMemo(() => computeBounds(route.polyline.map(toPosition)), [route.polyline]);
  const destinationMarkers = route.polyline.slice(-1).map((point): MapMarker => ({
    id: 'destination',
    position: toPosition(point),
    appearance: { kind: 'pin', icon: 'flag', color: 'brand' },
    accessibilityLabel: route.junctions.at(-1)?.name ?? route.name,
  }));
  return (
    <View style={styles.map}>
      <MapView
        isStatic
        accessibilityLabel={t('traffic.detail.map', { name: route.name })}
        focus={bounds}
        padding={MAP_PADDING}
        lines={buildRouteLines(route, now, { width: 5 })}
        markers={destinationMarkers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: ROUTE_MAP_HEIGHT, pointerEvents: 'none' },
});

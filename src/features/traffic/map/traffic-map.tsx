import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Route } from '@/features/routes/route-rules';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import type { MapMarker, MapViewProps } from '@/services/map-view';

import { buildTimeLabels } from './time-labels';
import { buildTrafficLines, quantiseScale } from './traffic-lines';

/** The approximate scale of the first view, used until the map reports its own. */
const INITIAL_METRES_PER_POINT = quantiseScale(20);

interface TrafficMapProps extends Pick<MapViewProps, 'focus' | 'padding'> {
  routes: Route[];
  selectedRoute: Route | undefined;
  markers: MapMarker[];
  /** Receives the id of the route or marker that was tapped. */
  onSelect: (id: string) => void;
}

export function TrafficMap({
  routes,
  selectedRoute,
  markers,
  onSelect,
  ...viewport
}: TrafficMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const now = useNow();
  const [metresPerPoint, setMetresPerPoint] = useState(INITIAL_METRES_PER_POINT);
  const state = { routes, selectedRoute, metresPerPoint, now };
  return (
    <MapView
      accessibilityLabel={t('traffic.map')}
      lines={buildTrafficLines(state)}
      markers={[...markers, ...buildTimeLabels(state, markers, t)]}
      onLinePress={onSelect}
      onMarkerPress={onSelect}
      onScaleChange={(scale) => setMetresPerPoint(quantiseScale(scale))}
      {...viewport}
    />
  );
}

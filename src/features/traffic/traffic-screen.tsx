import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapSheet, type MapSheetHandle } from '@/components/map-sheet';
import { buildCameraMarker, getCameraMarkerId } from '@/features/cameras/map/camera-marker';
import { useCameraLink } from '@/features/cameras/map/use-camera-link';
import { openCamera } from '@/features/cameras/open-camera';
import { CameraRow } from '@/features/cameras/tiles/camera-row';
import { useCameras } from '@/features/cameras/use-cameras';
import { buildIncidentMarker } from '@/features/incidents/incident-display';
import { IncidentRow } from '@/features/incidents/incident-row';
import { useIncidents } from '@/features/incidents/use-incidents';
import { CITY_CENTRE_BOUNDS } from '@/features/routes/city-bounds';
import { RouteRow } from '@/features/routes/route-row';
import { useRoutes } from '@/features/routes/use-routes';
import { computeBounds, type Position, toPosition } from '@/lib/geometry';
import type { MapMarker } from '@/services/map-view';
import { spacing } from '@/theme';

import { FlowLegend } from './map/flow-legend';
import { LayerChips, type MapLayers } from './map/layer-chips';
import { MapControls } from './map/map-controls';
import { TIME_LABEL_MARGIN } from './map/time-labels';
import { TrafficMap } from './map/traffic-map';
import { RouteList, RouteListHeader } from './route-list';

const SHEET_HEIGHT_FRACTION = 0.4;
/** The layer chips and the legend. */
const TOP_OVERLAY_HEIGHT = 88;
/** Keeps the map provider's logo and legal link above the floating buttons. */
const CONTROLS_HEIGHT = 56;
const POSITION_FOCUS_RADIUS_M = 900;

export function TrafficScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetHeight = useWindowDimensions().height * SHEET_HEIGHT_FRACTION;
  const { routes, freshness } = useRoutes();
  const { incidents } = useIncidents();
  const { cameras } = useCameras();
  const sheetRef = useRef<MapSheetHandle>(null);
  const [focus, setFocus] = useState(CITY_CENTRE_BOUNDS);
  const [coveredHeight, setCoveredHeight] = useState(sheetHeight + insets.bottom);
  const [selectedId, setSelectedId] = useState<string>();
  const [layers, setLayers] = useState<MapLayers>({ incidents: true, cameras: false });
  const [userPosition, setUserPosition] = useState<Position>();

  const shownIncidents = layers.incidents ? incidents : [];
  const shownCameras = layers.cameras ? cameras : [];
  const selectedRoute = routes.find(({ id }) => id === selectedId);
  const selectedIncident = shownIncidents.find(({ id }) => id === selectedId);
  const selectedCamera = shownCameras.find((camera) => getCameraMarkerId(camera) === selectedId);

  const markers: MapMarker[] = [
    ...shownCameras.map((camera) => buildCameraMarker(camera, camera === selectedCamera, t)),
    ...shownIncidents.map((incident) => buildIncidentMarker(incident, routes, t)),
  ];
  if (userPosition) {
    markers.push({
      id: 'user',
      position: userPosition,
      appearance: { kind: 'dot', color: 'accent' },
      accessibilityLabel: t('common.location.own'),
    });
  }

  const selectMapItem = useCallback((id: string) => {
    setSelectedId(id);
    // A collapsed sheet would hide the selected row, and an expanded one the map.
    sheetRef.current?.snapToRestingHeight();
  }, []);

  useCameraLink(cameras, (camera) => {
    setLayers({ ...layers, cameras: true });
    selectMapItem(getCameraMarkerId(camera));
    setFocus(computeBounds([camera], POSITION_FOCUS_RADIUS_M));
  });

  function fitAllRoutes(): void {
    if (routes.length > 0)
      setFocus(computeBounds(routes.flatMap((route) => route.polyline.map(toPosition))));
  }

  function showUserPosition(position: Position): void {
    setUserPosition(position);
    setFocus(computeBounds([position], POSITION_FOCUS_RADIUS_M));
  }

  function renderSelectedRow(): ReactNode {
    if (selectedRoute) return <RouteRow route={selectedRoute} />;
    if (selectedIncident) return <IncidentRow incident={selectedIncident} routes={routes} />;
    if (!selectedCamera) return null;
    return (
      <CameraRow
        camera={selectedCamera}
        icon="play-circle"
        onPress={() => openCamera(selectedCamera.id)}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <TrafficMap
        routes={routes}
        selectedRoute={selectedRoute}
        markers={markers}
        focus={focus}
        padding={{
          top: insets.top + TOP_OVERLAY_HEIGHT + TIME_LABEL_MARGIN,
          right: spacing.lg,
          bottom: coveredHeight + CONTROLS_HEIGHT,
          left: spacing.lg,
        }}
        onSelect={selectMapItem}
      />
      <View style={[styles.topOverlay, { top: insets.top }]}>
        <LayerChips layers={layers} incidentCount={incidents.length} onChange={setLayers} />
        <FlowLegend />
      </View>
      <MapSheet
        ref={sheetRef}
        restingHeight={sheetHeight}
        controls={<MapControls onFitAll={fitAllRoutes} onLocate={showUserPosition} />}
        header={
          <RouteListHeader
            freshness={freshness}
            selectedRow={renderSelectedRow()}
            onClearSelection={() => setSelectedId(undefined)}
          />
        }
        onCoveredHeightChange={setCoveredHeight}
      >
        <RouteList />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  topOverlay: { position: 'absolute', right: 0, left: 0, pointerEvents: 'box-none' },
});

import isDeepEqual from 'fast-deep-equal';
import { memo, useEffect, useState } from 'react';
import { Marker, Polyline } from 'react-native-maps';

import { MapMarkerView } from '@/components/map-marker-view';

import type { MapLine, MapMarker } from '../map-view';

/** Long enough for Android to lay out a marker's view and capture it as a bitmap. */
const MARKER_CAPTURE_MS = 500;

interface LineProps {
  line: MapLine;
  onPress?: (groupId: string) => void;
}

// Apple Maps moves an updated line to the top, so an unchanged line must not render again.
export const PhoneMapLine = memo(function PhoneMapLine({ line, onPress }: LineProps) {
  return (
    <Polyline
      coordinates={line.points.map(([latitude, longitude]) => ({ latitude, longitude }))}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      tappable={onPress !== undefined}
      onPress={onPress && (() => onPress(line.groupId))}
    />
  );
}, isDeepEqual);

interface MarkerProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export const PhoneMapMarker = memo(function PhoneMapMarker({ marker, onPress }: MarkerProps) {
  const [capturedMarker, setCapturedMarker] = useState<MapMarker>();

  useEffect(() => {
    const timer = setTimeout(() => setCapturedMarker(marker), MARKER_CAPTURE_MS);
    return () => clearTimeout(timer);
  }, [marker]);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={capturedMarker !== marker}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    >
      <MapMarkerView appearance={marker.appearance} />
    </Marker>
  );
}, isDeepEqual);

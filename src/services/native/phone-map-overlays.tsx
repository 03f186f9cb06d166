import isDeepEqual from 'fast-deep-equal';
import { memo, useEffect, useRef } from 'react';
import { type MapMarker as NativeMarker, Marker, Polyline } from 'react-native-maps';

import { MapMarkerView } from '@/components/map-marker-view';

import type { MapLine, MapMarker } from '../map-view';
import { scheduleViewCommand } from './schedule-view-command';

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
  const markerRef = useRef<NativeMarker>(null);

  // Android shows a bitmap of the view. `tracksViewChanges` misses a change of text or colour.
  useEffect(() => scheduleViewCommand(() => markerRef.current?.redraw()), [marker]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    >
      <MapMarkerView appearance={marker.appearance} />
    </Marker>
  );
}, isDeepEqual);

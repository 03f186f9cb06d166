import isDeepEqual from 'fast-deep-equal';
import { divIcon } from 'leaflet';
import { memo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, Polyline } from 'react-leaflet';

import { MapMarkerView } from '@/components/map-marker-view';
import type { MapLine, MapMarker } from '@/services/map-view';

export const LeafletLine = memo(function LeafletLine({
  line,
  onPress,
}: {
  line: MapLine;
  onPress?: (groupId: string) => void;
}) {
  return (
    <Polyline
      className={`line-${line.groupId}`}
      positions={line.points}
      pathOptions={{ color: line.color, weight: line.width }}
      bubblingMouseEvents={!onPress}
      eventHandlers={{ click: () => onPress?.(line.groupId) }}
    />
  );
}, isDeepEqual);

export const LeafletMarker = memo(function LeafletMarker({
  marker,
  onPress,
}: {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}) {
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ className: '', iconSize: [0, 0], html: element }));
  return (
    <>
      <Marker
        position={marker.position}
        icon={icon}
        keyboard={false}
        eventHandlers={{ click: () => onPress?.(marker.id) }}
      />
      {createPortal(
        <div
          role="button"
          aria-label={marker.accessibilityLabel}
          style={{ width: 'max-content', transform: 'translate(-50%, -50%)' }}
        >
          <MapMarkerView appearance={marker.appearance} />
        </div>,
        element,
      )}
    </>
  );
}, isDeepEqual);

import 'leaflet/dist/leaflet.css';

import { useEffect, useEffectEvent } from 'react';
import { MapContainer, useMap, useMapEvents } from 'react-leaflet';
import { StyleSheet, View } from 'react-native';

import type { Bounds } from '@/lib/geometry';
import type { MapViewProps } from '@/services/map-view';
import { useTheme } from '@/theme';

import { Backdrop, BACKDROP_COLORS } from './backdrop';
import { LeafletLine, LeafletMarker } from './overlays';

/** The browser's `MapView`. It draws bundled geometry, so it needs no tile server. */
export function LeafletMapView(props: MapViewProps) {
  const { accessibilityLabel, focus, lines, markers, isStatic, onLinePress, onMarkerPress } = props;
  const { sea } = BACKDROP_COLORS[useTheme().name];
  return (
    <View
      role="region"
      accessibilityLabel={accessibilityLabel}
      style={[StyleSheet.absoluteFill, { backgroundColor: sea }]}
    >
      <MapContainer
        center={[focus.north, focus.west]}
        zoom={12}
        minZoom={6}
        maxZoom={17}
        zoomSnap={0}
        zoomControl={false}
        attributionControl={false}
        dragging={!isStatic}
        keyboard={!isStatic}
        style={{ height: '100%', background: 'none', outline: 'none' }}
      >
        <Viewport {...props} />
        <Backdrop />
        {lines?.map((line) => (
          <LeafletLine key={line.id} line={line} onPress={onLinePress} />
        ))}
        {markers?.map((marker) => (
          <LeafletMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
        ))}
      </MapContainer>
    </View>
  );
}

function Viewport({ focus, padding, onPress, onScaleChange }: MapViewProps) {
  const map = useMap();

  useMapEvents({
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.lng }),
    zoomend: () =>
      onScaleChange?.(
        map.distance(map.containerPointToLatLng([0, 0]), map.containerPointToLatLng([1, 0])),
      ),
  });

  const fitBounds = useEffectEvent(({ south, west, north, east }: Bounds) => {
    map.invalidateSize();
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      {
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
        animate: false,
      },
    );
  });

  useEffect(() => {
    // A map on a hidden screen has no size to fit into until the screen is shown. Its header,
    // which is part of `padding.top`, is measured after that.
    const observer = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      observer.disconnect();
      fitBounds(focus);
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [focus, map, padding.top]);

  return null;
}

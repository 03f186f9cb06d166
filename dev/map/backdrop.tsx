import type { GeoJsonObject } from 'geojson';
import { divIcon } from 'leaflet';
import { memo, useState } from 'react';
import { GeoJSON, Marker, Pane, useMap, useMapEvent } from 'react-leaflet';

import { fontFamilies, useTheme } from '@/theme';
import land from '@assets/land.json';

import streets from './streets.json';

export const BACKDROP_COLORS = {
  dark: { sea: '#13283a', land: '#261a1d', street: '#43363a' },
  light: { sea: '#bfdcf0', land: '#f1ebe4', street: '#d8cfc7' },
};

const PLACE_LABELS = [
  { name: 'Ayasofya', lat: 41.0105, lng: 39.6975, minZoom: 11.5, maxZoom: 18 },
  { name: 'Moloz', lat: 41.0165, lng: 39.7205, minZoom: 11.5, maxZoom: 18 },
  { name: 'Boztepe', lat: 40.9925, lng: 39.728, minZoom: 11.5, maxZoom: 18 },
  { name: 'KTÜ', lat: 40.9915, lng: 39.7705, minZoom: 11.5, maxZoom: 18 },
  { name: 'Beşirli', lat: 41.002, lng: 39.666, minZoom: 11.5, maxZoom: 18 },
  { name: 'Trabzon', lat: 41.07, lng: 39.72, minZoom: 0, maxZoom: 11.5 },
  { name: 'Akçaabat', lat: 41.0, lng: 39.55, minZoom: 9.5, maxZoom: 18 },
  { name: 'Yomra', lat: 40.94, lng: 39.85, minZoom: 9.5, maxZoom: 18 },
  { name: 'Maçka', lat: 40.805, lng: 39.61, minZoom: 8, maxZoom: 18 },
  { name: 'Vakfıkebir', lat: 41.01, lng: 39.28, minZoom: 7, maxZoom: 18 },
  { name: 'Of', lat: 40.91, lng: 40.27, minZoom: 7, maxZoom: 18 },
];

/** Land, secondary streets and place names. Geometry © OpenStreetMap contributors. */
export const Backdrop = memo(function Backdrop() {
  const theme = useTheme();
  const colors = BACKDROP_COLORS[theme.name];
  const map = useMap();
  const [zoom, setZoom] = useState(map.getZoom());
  useMapEvent('zoomend', () => setZoom(map.getZoom()));
  const labelStyle = `font: 11px ${fontFamilies.regular}; text-align: center; color: ${theme.colors.textSecondary}`;
  return (
    <Pane name="backdrop" style={{ zIndex: 300 }}>
      <GeoJSON
        data={land as GeoJsonObject}
        interactive={false}
        style={{ stroke: false, fillColor: colors.land, fillOpacity: 1 }}
      />
      <GeoJSON
        data={streets as GeoJsonObject}
        interactive={false}
        style={{ color: colors.street, weight: zoom > 11 ? 1.5 : 0.75 }}
      />
      {PLACE_LABELS.filter(({ minZoom, maxZoom }) => zoom >= minZoom && zoom < maxZoom).map(
        ({ name, lat, lng }) => (
          <Marker
            key={name}
            position={{ lat, lng }}
            interactive={false}
            keyboard={false}
            zIndexOffset={1000}
            icon={divIcon({
              className: '',
              iconSize: [80, 14],
              html: `<div style="${labelStyle}">${name}</div>`,
            })}
          />
        ),
      )}
    </Pane>
  );
});

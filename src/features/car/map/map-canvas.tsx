import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MapMarkerView } from '@/components/map-marker-view';
import { Text } from '@/components/text';
import { type Position, toPosition } from '@/lib/geometry';
import { applyOpacity, themes, useTheme } from '@/theme';
import land from '@assets/land.json';

import type { MapOverlays } from './map-content';
import { projectPath, projectPosition, type Viewport } from './viewport';

/** Each theme's sea is the other theme's accent, over its own background. */
const SEA_COLORS = {
  dark: applyOpacity(themes.light.colors.accent, 0.35),
  light: applyOpacity(themes.dark.colors.accent, 0.45),
};

const ANCHOR_SIZE = 120;

const LAND_RINGS = land.features
  .flatMap(({ geometry }) => geometry.coordinates as [lng: number, lat: number][][])
  .map((ring) => ring.map(([lng, lat]) => ({ lat, lng })));

/** Memoised, because the coastline has thousands of points and changes only with the viewport. */
const Coastline = memo(function Coastline({ viewport }: { viewport: Viewport }) {
  const theme = useTheme();
  const landPath = LAND_RINGS.map((ring) => projectPath(ring, viewport)).join('');
  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={SEA_COLORS[theme.name]} />
      <Path
        d={landPath}
        fill={theme.colors[theme.name === 'dark' ? 'surface' : 'background']}
        fillRule="evenodd"
      />
    </>
  );
}, isDeepEqual);

interface AnchorProps {
  position: Position;
  viewport: Viewport;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** Centres `children` on `position`. */
function Anchor({ position, viewport, accessibilityLabel, children }: AnchorProps) {
  const [left, top] = projectPosition(position, viewport);
  return (
    <View accessibilityLabel={accessibilityLabel} style={[styles.anchor, { left, top }]}>
      {children}
    </View>
  );
}

export function MapCanvas({
  viewport,
  lines,
  markers,
  placeLabels,
}: MapOverlays & { viewport: Viewport }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={viewport.width} height={viewport.height}>
        <Coastline viewport={viewport} />
        {lines.map(({ id, points, color, width }) => (
          <Path
            key={id}
            d={projectPath(points.map(toPosition), viewport)}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {placeLabels.map((label) => (
        <Anchor key={label.name} position={label} viewport={viewport}>
          <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
            {label.name}
          </Text>
        </Anchor>
      ))}
      {markers.map(({ id, position, appearance, accessibilityLabel }) => (
        <Anchor
          key={id}
          position={position}
          viewport={viewport}
          accessibilityLabel={accessibilityLabel}
        >
          <MapMarkerView appearance={appearance} />
        </Anchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    marginLeft: -ANCHOR_SIZE / 2,
    marginTop: -ANCHOR_SIZE / 2,
  },
});

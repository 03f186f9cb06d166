import type { MarkerAppearance } from '@/components/map-marker-view';
import type { Bounds, PolylinePoint, Position } from '@/lib/geometry';

export interface MapLine {
  id: string;
  /** Passed to `onLinePress`. The lines of one route share it. */
  groupId: string;
  points: PolylinePoint[];
  color: string;
  width: number;
}

/** A marker is centred on its position, because Apple Maps ignores an anchor. */
export interface MapMarker {
  id: string;
  position: Position;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * A map that fills its parent. It redraws only the lines and markers whose values changed,
 * provided that `onLinePress` and `onMarkerPress` keep their identity.
 */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The map moves to these bounds each time that it receives a new object. */
  focus: Bounds;
  /** The edges that other views cover. `focus` is fitted inside them. */
  padding: MapPadding;
  lines?: MapLine[];
  markers?: MapMarker[];
  /** Disables gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?: (position: Position) => void;
  onLinePress?: (groupId: string) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called when the map comes to rest, with the ground distance of one screen point. */
  onScaleChange?: (metresPerPoint: number) => void;
}

import type { Coordinate, Point } from '@sidelight/contracts';
import type { ComponentType, ReactNode, Ref } from 'react';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapHandle {
  /** `coordinates` must be non-empty. */
  fitCoordinates: (coordinates: Coordinate[]) => void;
  centerOnPoint: (point: Point) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  /** Fitted once. A single coordinate is shown at street level. Must be non-empty. */
  initialCoordinates: Coordinate[];
  /** Heights covered by controls. Fitting, centring and the attribution use the area between them. */
  insets?: MapInsets;
  /** False for a map inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (point: Point) => void;
  /** These two report the user's gestures only, not calls of `MapHandle`. */
  onPanStart?: () => void;
  onPanEnd?: (center: Point) => void;
  /** Reports the Web Mercator zoom level, whatever changed it. */
  onZoomChange?: (zoom: number) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  accessibilityLabel: string;
  /** A native marker is a bitmap of this size; content outside it is clipped. */
  size: { width: number; height: number };
  /** The position within `size` that lies on `point`, as fractions. Defaults to the centre. */
  anchor?: { x: number; y: number };
  zIndex?: number;
  opacity?: number;
  /** Must change whenever `children` look different, including after an image loads, to redraw the bitmap. */
  redrawKey?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
  children: ReactNode;
}

export interface MapLineProps {
  coordinates: Coordinate[];
  color: string;
  width: number;
  zIndex: number;
}

/** `MapView` fills its parent. `MapMarker` and `MapLine` are rendered anywhere below it. */
export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapLine: ComponentType<MapLineProps>;
}

import type {
  LayerSpecification,
  LngLatBounds,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { Coordinates } from '@/utils/geo';

/** The addresses at which the renderer can read the files bundled with the app. */
export interface MapAssets {
  worldArchiveUrl: string;
  /** A template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

/** The renderer sends `token` to addresses that start with `urlPrefix`, and to no others. */
export interface MapAuthorization {
  urlPrefix: string;
  token: string;
}

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  /** Confines the camera's centre. */
  maxBounds?: LngLatBounds;
}

/** Shapes drawn over the basemap. Only `data` may change while the map is mounted. */
export interface MapOverlay {
  sourceId: string;
  data: FeatureCollection;
  layers: LayerSpecification[];
}

export interface MapHandle {
  /** Returns to the `camera` prop after the user has moved the map. */
  resetCamera(): void;
  zoomBy(zoomDelta: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Read on mount, as are `limits` and `isInteractive`. To change them, change the `key`. */
  mapStyle: StyleSpecification;
  limits: CameraLimits;
  isInteractive: boolean;
  authorization: MapAuthorization;
  /** The map moves whenever one of its values changes. */
  camera: MapCamera;
  animationMs: number;
  overlay: MapOverlay;
  marker: (Coordinates & { element: ReactElement }) | null;
  onPress?: (coordinates: Coordinates) => void;
  /** The map cannot be drawn at all. */
  onError: () => void;
}

export interface Maps {
  loadAssets(): Promise<MapAssets>;
  /** Cached street tiles reveal where the senior has been. */
  clearTileCache(): Promise<void>;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

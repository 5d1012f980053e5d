import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { MapArchiveResponse } from '@/api/types';
import type { CameraLimits, MapCamera } from '@/services/maps';
import { computeZoomToFit, type Circle, type Coordinates } from '@/utils/geo';
import darkStyle from '@assets/map/style-dark.json';
import lightStyle from '@assets/map/style-light.json';

/** One of the server's street archives, or the bundled world map, which has only towns. */
export type Basemap = { kind: 'streets'; archive: MapArchiveResponse } | { kind: 'world' };

export const WORLD_BASEMAP: Basemap = { kind: 'world' };

/** `maxFitZoom` keeps some surroundings in view around a small circle. */
const ZOOM_LEVELS = {
  streets: { minZoom: 8, maxFitZoom: 16, maxZoom: 18 },
  world: { minZoom: 0, maxFitZoom: 8, maxZoom: 9 },
};
const WHOLE_WORLD_CAMERA: MapCamera = { lat: 30, lng: -10, zoom: 0 };
/** The share of the viewport that a fitted circle may fill. */
const FIT_RATIO = 0.8;
/** Zooming in steps lets a circle visibly grow with its radius. */
const FIT_ZOOM_STEP = 0.5;

/** Of overlapping archives, takes the one with the most room around `position`. */
export function selectBasemap(archives: MapArchiveResponse[], position: Coordinates): Basemap {
  const [archive] = archives
    .filter((candidate) => computeMarginDeg(candidate, position) >= 0)
    .sort(
      (first, second) => computeMarginDeg(second, position) - computeMarginDeg(first, position),
    );
  return archive ? { kind: 'streets', archive } : WORLD_BASEMAP;
}

export function getCameraLimits(basemap: Basemap): CameraLimits {
  const { minZoom, maxZoom } = ZOOM_LEVELS[basemap.kind];
  if (basemap.kind === 'world') return { minZoom, maxZoom };
  // An archive is blank outside its bounds.
  const { west, south, east, north } = basemap.archive;
  return { minZoom, maxZoom, maxBounds: [west, south, east, north] };
}

/** Returns the camera that shows all of `circle` in a square viewport of `viewportSize` pixels. */
export function fitCamera(
  basemap: Basemap,
  circle: Circle | null,
  viewportSize: number,
): MapCamera {
  if (!circle) return WHOLE_WORLD_CAMERA;
  const { minZoom, maxFitZoom } = ZOOM_LEVELS[basemap.kind];
  const exactZoom = computeZoomToFit(circle, viewportSize * FIT_RATIO);
  const zoom = Math.floor(exactZoom / FIT_ZOOM_STEP) * FIT_ZOOM_STEP;
  return { lat: circle.lat, lng: circle.lng, zoom: Math.min(Math.max(zoom, minZoom), maxFitZoom) };
}

export function buildMapStyle(
  scheme: 'light' | 'dark',
  archiveUrl: string,
  glyphsUrl: string,
): StyleSpecification {
  const { layers } = scheme === 'dark' ? darkStyle : lightStyle;
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { basemap: { type: 'vector', url: `pmtiles://${archiveUrl}` } },
    layers: layers as StyleSpecification['layers'],
  };
}

/** The distance to the nearest edge of the archive; negative outside it. */
function computeMarginDeg(archive: MapArchiveResponse, { lat, lng }: Coordinates): number {
  return Math.min(lng - archive.west, archive.east - lng, lat - archive.south, archive.north - lat);
}

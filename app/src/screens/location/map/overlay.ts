import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';

import type { MapOverlay } from '@/services/maps';
import type { Colors } from '@/styles/colors';
import { buildCircleRing, computeEdgePoint, type Circle } from '@/utils/geo';

import type { Fix } from '../fix';

const SOURCE_ID = 'overlay';

type FeatureKind = 'accuracy' | 'geofence' | 'center' | 'label';

export interface NamedCircle extends Circle {
  name: string;
}

/** The accuracy circle has a solid edge and a geofence a dashed one, besides their colours. */
export function buildOverlay(
  fix: Fix | null,
  geofences: NamedCircle[],
  colors: Colors,
): MapOverlay {
  const features = geofences.flatMap((geofence) => [
    buildCircleFeature('geofence', geofence),
    buildCenterFeature(geofence),
    buildLabelFeature(geofence),
  ]);
  if (fix?.accuracyM) {
    features.push(buildCircleFeature('accuracy', { ...fix, radiusM: fix.accuracyM }));
  }
  return {
    sourceId: SOURCE_ID,
    data: { type: 'FeatureCollection', features },
    layers: buildLayers(colors),
  };
}

function buildCircleFeature(kind: FeatureKind, circle: Circle): Feature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Polygon', coordinates: [buildCircleRing(circle)] },
  };
}

function buildCenterFeature({ lat, lng }: Circle): Feature {
  return {
    type: 'Feature',
    properties: { kind: 'center' },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

/** On the northern edge, because the marker often covers the centre. */
function buildLabelFeature(geofence: NamedCircle): Feature {
  return {
    type: 'Feature',
    properties: { kind: 'label', name: geofence.name },
    geometry: { type: 'Point', coordinates: computeEdgePoint(geofence, 0) },
  };
}

function selectFeatures(kind: FeatureKind): { source: string; filter: FilterSpecification } {
  return { source: SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

function buildLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      ...selectFeatures('geofence'),
      id: 'geofence_fill',
      type: 'fill',
      paint: { 'fill-color': colors.info, 'fill-opacity': 0.08 },
    },
    {
      ...selectFeatures('geofence'),
      id: 'geofence_edge',
      type: 'line',
      paint: { 'line-color': colors.info, 'line-width': 2, 'line-dasharray': [3, 2] },
    },
    {
      ...selectFeatures('center'),
      id: 'geofence_centers',
      type: 'circle',
      paint: { 'circle-color': colors.info, 'circle-radius': 5 },
    },
    {
      ...selectFeatures('accuracy'),
      id: 'accuracy_fill',
      type: 'fill',
      paint: { 'fill-color': colors.accent, 'fill-opacity': 0.24 },
    },
    {
      ...selectFeatures('accuracy'),
      id: 'accuracy_edge',
      type: 'line',
      paint: { 'line-color': colors.primary, 'line-width': 1.5 },
    },
    {
      ...selectFeatures('label'),
      id: 'geofence_labels',
      type: 'symbol',
      layout: { 'text-field': ['get', 'name'], 'text-font': ['NotoSans-Medium'], 'text-size': 14 },
      paint: { 'text-color': colors.info, 'text-halo-color': colors.surface, 'text-halo-width': 3 },
    },
  ];
}

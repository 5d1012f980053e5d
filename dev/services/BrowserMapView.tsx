import 'maplibre-gl/dist/maplibre-gl.css';

import {
  LngLat,
  Map,
  Marker,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapViewProps } from '@/services/maps';

import { registerArchives } from './browserMapProtocols';

export function BrowserMapView({ ref, ...props }: MapViewProps) {
  const { camera, animationMs, overlay, marker, onPress, onError } = props;
  const { lat, lng, zoom } = camera;
  const containerRef = useRef<HTMLDivElement>(null);
  // Null until the style has loaded.
  const [map, setMap] = useState<Map | null>(null);

  const handlePress = useEffectEvent((position: LngLat) => onPress?.(position));
  const mountMap = useEffectEvent((container: HTMLElement) => {
    try {
      const newMap = createMap(container, props);
      newMap.on('style.load', () => setMap(newMap));
      newMap.on('click', (event) => handlePress(event.lngLat));
      return () => newMap.remove();
    } catch {
      // The browser has no WebGL.
      onError();
    }
  });
  useEffect(() => (containerRef.current ? mountMap(containerRef.current) : undefined), []);

  useEffect(() => {
    map?.jumpTo({ center: [lng, lat], zoom });
  }, [map, lat, lng, zoom]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(overlay.sourceId)?.setData(overlay.data);
  }, [map, overlay]);

  useImperativeHandle(ref, () => ({
    resetCamera: () => map?.easeTo({ center: [lng, lat], zoom, duration: animationMs }),
    zoomBy: (zoomDelta) => map?.zoomTo(map.getZoom() + zoomDelta, { duration: animationMs }),
  }));

  return (
    <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }}>
      {map && marker && <MapMarker map={map} {...marker} />}
    </div>
  );
}

function createMap(
  container: HTMLElement,
  { mapStyle, authorization, camera, limits, isInteractive, overlay }: MapViewProps,
): Map {
  registerArchives(mapStyle, authorization);
  const [west, south, east, north] = limits.maxBounds ?? [-Infinity, -85, Infinity, 85];
  const map = new Map({
    container,
    // Each MapLibre package declares its own copy of the style types.
    style: mapStyle as StyleSpecification,
    center: [camera.lng, camera.lat],
    zoom: camera.zoom,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    // As on a phone, this confines the centre; the `maxBounds` option would confine the viewport.
    transformConstrain: ({ lng, lat }, zoom) => ({
      center: new LngLat(clampNumber(lng, west, east), clampNumber(lat, south, north)),
      zoom: clampNumber(zoom, limits.minZoom, limits.maxZoom),
    }),
  });
  map.touchZoomRotate.disableRotation();
  // The app labels the map as one image.
  for (const name of ['role', 'tabindex', 'aria-label']) map.getCanvas().removeAttribute(name);

  map.on('style.load', () => {
    map.addSource(overlay.sourceId, { type: 'geojson', data: overlay.data });
    overlay.layers.forEach((layer) => map.addLayer(layer as LayerSpecification));
  });
  // The end-to-end tests read from these attributes what the canvas shows.
  map.on('idle', () => {
    const features = map.queryRenderedFeatures();
    const labels = features.filter(({ layer }) => layer.type === 'symbol');
    container.dataset.layers = [...new Set(features.map(({ layer }) => layer.id))].join();
    container.dataset.labels = labels.map(({ properties }) => String(properties.name)).join();
  });
  return map;
}

function MapMarker({ map, lat, lng, element }: NonNullable<MapViewProps['marker']> & { map: Map }) {
  const [container] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element: container }).setLngLat([lng, lat]).addTo(map);
    for (const name of ['role', 'aria-label']) container.removeAttribute(name);
    return () => void marker.remove();
  }, [map, container, lat, lng]);
  return createPortal(element, container);
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

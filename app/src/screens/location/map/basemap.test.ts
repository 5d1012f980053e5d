import { computeZoomToFit } from '@/utils/geo';
import { HELSINKI_ARCHIVE } from '@test/resources/location';

import { buildMapStyle, fitCamera, getCameraLimits, selectBasemap, WORLD_BASEMAP } from './basemap';

const HELSINKI = { lat: 60.1671, lng: 24.9401 };
const LISBON = { lat: 38.7223, lng: -9.1393 };
const STREET_BASEMAP = { kind: 'streets', archive: HELSINKI_ARCHIVE } as const;

test('the archive that contains the position is selected', () => {
  expect(selectBasemap([HELSINKI_ARCHIVE], HELSINKI)).toEqual(STREET_BASEMAP);
});

test('the world map is selected outside every archive', () => {
  expect(selectBasemap([HELSINKI_ARCHIVE], LISBON)).toEqual(WORLD_BASEMAP);
});

test('of overlapping archives, the one with the widest margin is selected', () => {
  const archive = { url: '/maps/finland.pmtiles', west: 19, south: 59, east: 32, north: 70 };

  expect(selectBasemap([HELSINKI_ARCHIVE, archive], HELSINKI)).toMatchObject({ archive });
});

test('the camera is confined to the bounds of a street archive', () => {
  expect(getCameraLimits(STREET_BASEMAP).maxBounds).toEqual([24.9352, 60.1642, 24.9534, 60.1791]);
});

test('the world map opens at zoom 8', () => {
  expect(fitCamera(WORLD_BASEMAP, { ...LISBON, radiusM: 40 }, 390)).toEqual({ ...LISBON, zoom: 8 });
});

test('the world map is capped at zoom 9', () => {
  expect(getCameraLimits(WORLD_BASEMAP).maxZoom).toBe(9);
});

test.each([40, 2000, 10_000])('a fitted circle of radiusM=%d is wholly in view', (radiusM) => {
  const circle = { ...HELSINKI, radiusM };

  expect(fitCamera(STREET_BASEMAP, circle, 260).zoom).toBeLessThan(computeZoomToFit(circle, 260));
});

test('a circle without a radius is shown at street level', () => {
  expect(fitCamera(STREET_BASEMAP, { ...HELSINKI, radiusM: 0 }, 260).zoom).toBe(16);
});

test.each(['light', 'dark'] as const)('the %s style holds no address of its own', (scheme) => {
  const style = buildMapStyle(scheme, 'file:///world.pmtiles', 'file:///glyphs');

  expect(JSON.stringify(style).match(/\w+:\/\/[^"]+/g)).toEqual([
    'file:///glyphs',
    'pmtiles://file:///world.pmtiles',
  ]);
});

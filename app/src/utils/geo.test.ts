import {
  buildCircleRing,
  computeEdgePoint,
  computeZoomToFit,
  formatCoordinates,
  parseCoordinates,
} from './geo';

const METERS_PER_DEGREE = 111_195;

test('the northern edge of a circle is one radius from its centre', () => {
  const [, lat] = computeEdgePoint({ lat: 60, lng: 25, radiusM: 500 }, 0);

  expect((lat - 60) * METERS_PER_DEGREE).toBeCloseTo(500, 1);
});

test('a circle at latitude 60 spans twice the longitude that it does at the equator', () => {
  const [lng] = computeEdgePoint({ lat: 60, lng: 25, radiusM: 500 }, 90);

  expect((lng - 25) * METERS_PER_DEGREE).toBeCloseTo(1000, 1);
});

test('a ring is closed', () => {
  const ring = buildCircleRing({ lat: 60, lng: 25, radiusM: 40 });

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('a ring across the antimeridian stays in one piece', () => {
  const longitudes = buildCircleRing({ lat: -17, lng: 179.999, radiusM: 1000 }).map(([lng]) => lng);

  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(0.1);
});

test('a circle as wide as the equator fits 512 pixels at zoom 0', () => {
  expect(computeZoomToFit({ lat: 0, lng: 0, radiusM: 180 * METERS_PER_DEGREE }, 512)).toBeCloseTo(
    0,
  );
});

test('formatCoordinates wraps a longitude beyond 180', () => {
  expect(formatCoordinates({ lat: 60.1671, lng: 384.9401 })).toBe('60.16710, 24.94010');
});

test.each(['38.7223, -9.1393', '38.7223,-9.1393', ' (38.7223 -9.1393) ', '38,7223, -9,1393'])(
  'parseCoordinates reads "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 38.7223, lng: -9.1393 });
  },
);

test.each(['', 'Lisbon', '38,72', '91.0, 0.0', '0.0, 180.5', '38.7 N, 9.1 W'])(
  'parseCoordinates rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

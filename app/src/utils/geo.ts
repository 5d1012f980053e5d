export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Circle extends Coordinates {
  radiusM: number;
}

/** A position in the order of GeoJSON and MapLibre. */
export type LngLat = [lng: number, lat: number];

const EARTH_RADIUS_M = 6_371_000;
/** The width of the whole world at zoom 0, in MapLibre. */
const WORLD_SIZE_PX = 512;
const RING_SEGMENT_COUNT = 72;
const COORDINATES_PATTERN = /^\(?(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)\)?$/;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Returns the point of the circle's edge at `bearingDeg`, clockwise from north. */
export function computeEdgePoint({ lat, lng, radiusM }: Circle, bearingDeg: number): LngLat {
  const { sin, cos, asin, atan2 } = Math;
  const arc = radiusM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const centerLat = toRadians(lat);
  const edgeLat = asin(sin(centerLat) * cos(arc) + cos(centerLat) * sin(arc) * cos(bearing));
  const lngOffset = atan2(
    sin(bearing) * sin(arc) * cos(centerLat),
    cos(arc) - sin(centerLat) * sin(edgeLat),
  );
  return [lng + toDegrees(lngOffset), toDegrees(edgeLat)];
}

/** Returns a closed, counterclockwise ring. As a polygon it is true to scale at every zoom. */
export function buildCircleRing(circle: Circle): LngLat[] {
  return Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    computeEdgePoint(circle, (-360 * (index % RING_SEGMENT_COUNT)) / RING_SEGMENT_COUNT),
  );
}

/** Returns the zoom at which `circle` is `diameterPx` wide. */
export function computeZoomToFit({ lat, radiusM }: Circle, diameterPx: number): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return Math.log2((parallelLengthM * diameterPx) / (WORLD_SIZE_PX * 2 * radiusM));
}

/** "60.16710, 24.94010", which is precise to about a metre and which every map app reads. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  // A map repeats the world sideways, so a press can report a longitude beyond ±180.
  const wrappedLng = lng - 360 * Math.round(lng / 360);
  return `${lat.toFixed(5)}, ${wrappedLng.toFixed(5)}`;
}

/** Reads a latitude and a longitude in decimal degrees, with decimal points or commas. */
export function parseCoordinates(text: string): Coordinates | null {
  const [, latText, lngText] = COORDINATES_PATTERN.exec(text.trim()) ?? [];
  if (!latText || !lngText) return null;
  const lat = Number(latText.replace(',', '.'));
  const lng = Number(lngText.replace(',', '.'));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

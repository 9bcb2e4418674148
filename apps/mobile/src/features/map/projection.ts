import { clamp } from 'es-toolkit';

/** The tiles are those of Web Mercator at this one zoom, where a phone shows some 600 km. */
export const ZOOM = 6;
export const TILES_ACROSS = 2 ** ZOOM;
export const TILE_PIXELS = 512;
export const TILE_POINTS = 288;

/** The projection ends a little beyond this, and the rest leaves room for the map around a pin. */
const MAX_LATITUDE = 84;

export interface Point {
  lat: number;
  lon: number;
}

const shownLatitude = (lat: number) => clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** In tiles from the north-west corner of the world. */
export function project({ lat, lon }: Point) {
  const north = Math.asinh(Math.tan(radians(shownLatitude(lat)))) / (2 * Math.PI);
  return { x: (0.5 + lon / 360) * TILES_ACROSS, y: (0.5 - north) * TILES_ACROSS };
}

/** What a view of this size shows around a point, in degrees. */
export function regionAround({ lat, lon }: Point, width: number, height: number) {
  const degreesPerPoint = 360 / (TILES_ACROSS * TILE_POINTS);
  const latitude = shownLatitude(lat);
  return {
    latitude,
    longitude: lon,
    latitudeDelta: height * degreesPerPoint * Math.cos(radians(latitude)),
    longitudeDelta: width * degreesPerPoint,
  };
}

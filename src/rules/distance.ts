export interface Coordinates {
  lat: number;
  lng: number;
}

export const MAX_SITE_DISTANCE_M = 500;
const EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(
  origin: Coordinates,
  destination: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isFarFromSite(
  position: Coordinates,
  site: Coordinates,
): boolean {
  return getDistanceM(position, site) > MAX_SITE_DISTANCE_M;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
// 1/200 degree is 556 m of latitude, and 451 m of longitude at Tehran's latitude.
const GRID_STEPS_PER_DEGREE = 200;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to a grid of about 500 m, so that a public position does not identify a home. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
    lng: Math.round(lng * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
  };
}

/** WGS84 position in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export {
  getAngleDifference,
  getCompassPoint,
  normalizeAngle,
  toDegrees,
  toRadians,
  type CompassPoint
} from './angles';
export { MAX_LATITUDE, MAX_LONGITUDE, type Coordinates, type GeoBounds } from './coordinates';
export {
  formatCoordinates,
  formatSignedCoordinates,
  type CoordinateFormat
} from './format-coordinates';
export { getDestinationPoint, getDistanceMeters, getInitialBearing } from './great-circle';
export { METERS_PER_FOOT, METERS_PER_MILE } from './length-units';
export {
  getMetersPerMercatorUnit,
  projectToMercator,
  unprojectFromMercator,
  type MercatorPoint
} from './mercator';
export {
  parseCoordinates,
  type CoordinateError,
  type CoordinateErrorCode
} from './parse-coordinates';

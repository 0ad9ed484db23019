export { isHeadingAccuracyLow } from './accuracy';
export { getExpectedField, type ExpectedField } from './expected-field';
export { computeMagneticHeading, smoothHeading, toTrueHeading, unwrapHeading } from './heading';
export type { Vector3 } from './vector';

export { getExpectedField, type ExpectedField } from './expected-field';
export { computeMagneticHeading, unwrapHeading } from './heading';
export type { Vector3 } from './vector';

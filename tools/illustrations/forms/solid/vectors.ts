import {
  addScaled,
  createBasis,
  normalizeVector,
  sampleSpline,
  type Vector3
} from '../../core/math';

export const GOLDEN_ANGLE = 2.399963;

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return addScaled(a, b, -1);
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return addScaled([0, 0, 0], vector, factor);
}

export function mixVectors(start: Vector3, end: Vector3, weight: number): Vector3 {
  return addScaled(start, subtractVectors(end, start), weight);
}

export function computeDot(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getDistance(a: Vector3, b: Vector3): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
}

/** Angle 0 faces the camera (+z) and increases towards +x. */
export function revolvePoint(radius: number, y: number, angle: number): Vector3 {
  return [radius * Math.sin(angle), y, radius * Math.cos(angle)];
}

/** Catmull-Rom curve through points, for t in [0, 1]. */
export function createCurve(points: Vector3[]): (t: number) => Vector3 {
  const [xs, ys, zs] = [0, 1, 2].map((axis) => points.map((point) => point[axis]));
  return (t) => [sampleSpline(xs, t), sampleSpline(ys, t), sampleSpline(zs, t)];
}

/** Evenly spread unit vectors from the zenith down to y = minimumY. */
export function createDomeDirections(count: number, minimumY: number, phase: number): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const y = 1 - ((1 - minimumY) * (index + 0.5)) / count;
    return revolvePoint(Math.sqrt(1 - y * y), y, index * GOLDEN_ANGLE + phase);
  });
}

/** Two perpendicular tangents of direction, rotated about it by angle. */
export function createTangents(direction: Vector3, angle: number): [Vector3, Vector3] {
  const [right, up] = createBasis(normalizeVector(direction));
  const sine = Math.sin(angle),
    cosine = Math.cos(angle);
  return [
    addScaled(scaleVector(right, cosine), up, sine),
    addScaled(scaleVector(up, cosine), right, -sine)
  ];
}

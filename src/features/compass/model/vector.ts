/** Device axes: x to the right of the screen, y towards its top edge, z out of it. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

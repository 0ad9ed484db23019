import { addScaled, type Vector3 } from '../core/math';

/** A solid is approximated by the spheres that fill it. */
export interface Sphere {
  center: Vector3;
  radius: number;
}

const MAXIMUM_STEP_COUNT = 400;

export function hasCollision(first: readonly Sphere[], second: readonly Sphere[]): boolean {
  return first.some(({ center: [x, y, z], radius }) =>
    second.some(
      ({ center, radius: otherRadius }) =>
        (center[0] - x) ** 2 + (center[1] - y) ** 2 + (center[2] - z) ** 2 <
        (radius + otherRadius) ** 2
    )
  );
}

/** The smallest multiple of step that moves solid out of obstacles. */
export function findClearOffset(
  solid: readonly Sphere[],
  obstacles: readonly Sphere[],
  step: Vector3
): Vector3 {
  for (let stepCount = 0; stepCount <= MAXIMUM_STEP_COUNT; stepCount++) {
    const moved = solid.map(({ center, radius }) => ({
      center: addScaled(center, step, stepCount),
      radius
    }));
    if (!hasCollision(moved, obstacles)) return addScaled([0, 0, 0], step, stepCount);
  }
  throw new RangeError(
    `step [${step.join(', ')}] does not clear the obstacles within ${MAXIMUM_STEP_COUNT} steps`
  );
}

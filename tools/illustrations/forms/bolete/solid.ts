import { TAU } from '../../core/math';
import type { Sphere } from '../../scene/collision';
import type { BoleteShape } from './shape';

const CAP_RING_FRACTIONS = [0, 0.3, 0.55, 0.74, 0.88];
const STIPE_SPHERE_COUNT = 18;
/** Covers the gaps between neighbouring spheres. */
const CLEARANCE = 1.12;

/** Spheres that fill the cap, and the stipe from stipeStart (0 at the base, 1 at the apex) upwards. */
export function createSolid(shape: BoleteShape, stipeStart = 0): Sphere[] {
  const cap = CAP_RING_FRACTIONS.flatMap((fraction) => {
    const distance = fraction * shape.capRadius;
    const top = shape.getCapTop(distance);
    const bottom = shape.getUnderside(distance);
    const radius = CLEARANCE * Math.min((top - bottom) / 2, (1.05 - fraction) * shape.capRadius);
    const count = Math.max(1, Math.ceil((TAU * distance) / radius));
    return Array.from({ length: count }, (_, index) => {
      const angle = (index / count) * TAU;
      return {
        center: shape.deformCap([
          distance * Math.sin(angle),
          (top + bottom) / 2,
          distance * Math.cos(angle)
        ]),
        radius
      };
    });
  });
  const stipe = Array.from(
    { length: STIPE_SPHERE_COUNT },
    (_, index) => (index + 1) / STIPE_SPHERE_COUNT
  )
    .filter((fraction) => fraction >= stipeStart)
    .map((fraction) => {
      const y = fraction * shape.apexY;
      return { center: shape.deformStipe([0, y, 0]), radius: Math.min(y, shape.getStipeRadius(y)) };
    });
  return [...cap, ...stipe];
}

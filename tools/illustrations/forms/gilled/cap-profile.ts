import { clampUnit, interpolateLinear, sampleSpline, smoothStep } from '../../core/math';
import { CAP_SHAPES } from './cap-outlines';
import type { Model } from './model';

export type ProfilePoint = [radius: number, y: number];
export type Curve = (position: number) => ProfilePoint;

/** Meridian curves of a cap in scene units; y is 0 where the hymenophore meets the stipe. */
export interface CapProfile {
  /** From the centre (0) to the margin (1), then around the incurved edge up to EDGE_END. */
  getCuticle: Curve;
  /** Lower limit of the flesh, below the same position of getCuticle. */
  getFleshLimit: Curve;
  /** Surface that bears the hymenophore, from the margin (0) to the stipe (1). */
  getUnderside: Curve;
}

export const EDGE_END = 1.1;

/** Length of the run down the stipe, in cap radii. */
const DECURRENCE = { free: 0, notched: 0, adnate: 0, subdecurrent: 0.15, decurrent: 0.48 };

/** Moves the point at position along the normal of curve, which points up on an outward curve. */
export function offsetCurve(curve: Curve, position: number, distance: number): ProfilePoint {
  const [radius, y] = curve(position);
  const before = curve(Math.max(0, position - 0.02));
  const after = curve(Math.min(1, position + 0.02));
  const scale = distance / (Math.hypot(after[0] - before[0], after[1] - before[1]) || 1);
  return [radius - (after[1] - before[1]) * scale, y + (after[0] - before[0]) * scale];
}

function createOutline({ cap }: Model, age: number, capRadius: number): Curve {
  const { young, mature } = CAP_SHAPES[cap.shape];
  const blendValues = (key: 'radii' | 'heights') =>
    young[key].map((value, index) => capRadius * interpolateLinear(value, mature[key][index], age));
  const [radii, heights] = [blendValues('radii'), blendValues('heights')];
  // A control point mirrored about the axis makes the tangent horizontal at the centre.
  radii.unshift(-radii[1]);
  heights.unshift(heights[1]);
  return (position) => {
    const shifted = (1 + position * (radii.length - 2)) / (radii.length - 1);
    return [sampleSpline(radii, shifted), sampleSpline(heights, shifted)];
  };
}

export function createCapProfile(
  model: Model,
  age: number,
  capRadius: number,
  apexRadius: number
): CapProfile {
  const { cap, hymenophore } = model;
  const outline = createOutline(model, 1 - (1 - age) ** 1.5, capRadius);
  const umbo = CAP_SHAPES[cap.shape].umbo ?? { height: 0, width: 1 };
  const getUmbo = (radius: number) =>
    capRadius *
    umbo.height *
    (0.4 + 0.6 * age) *
    Math.exp(-((radius / capRadius / umbo.width) ** 2));
  const isInrolled = cap.features.includes('inrolled');
  const edgeRadius = capRadius * (isInrolled ? interpolateLinear(0.09, 0.028, age) : 0.011);
  const thickness =
    cap.shape === 'trumpet'
      ? 0.05 * capRadius
      : Math.min(0.05 * capRadius + apexRadius, 0.36 * capRadius);

  const getLimit: Curve = (position) => {
    const depth = edgeRadius + thickness * (1 - position ** 1.5);
    const [radius, y] = offsetCurve(outline, position, -depth);
    const axial = smoothStep(0.04, 0, position);
    return [Math.max(0, radius) * (1 - axial), y + Math.min(0, getUmbo(radius))];
  };
  let apexPosition = 0.9;
  while (apexPosition > 0 && getLimit(apexPosition)[0] > apexRadius * 0.97) apexPosition -= 0.004;
  const decurrence = Math.min(
    cap.shape === 'trumpet'
      ? 0
      : capRadius * DECURRENCE[hymenophore.attachment] * (hymenophore.kind === 'ridges' ? 1.5 : 1),
    model.stipeHeight * (cap.shape === 'fan' ? 2 : 0.5) * interpolateLinear(0.5, 1, age)
  );
  const originY = getLimit(apexPosition)[1] - decurrence;

  const getFleshLimit: Curve = (position) => {
    const [radius, y] = getLimit(position);
    const outward = clampUnit((position - apexPosition) / (1 - apexPosition));
    // This parabola is tangent to both the stipe and the cap.
    return [radius, y - originY - decurrence * (1 - Math.sqrt(outward)) ** 2];
  };
  const edgeCenter = offsetCurve(outline, 1, -edgeRadius);
  const edgeStart = Math.atan2(outline(1)[1] - edgeCenter[1], outline(1)[0] - edgeCenter[0]);

  return {
    getFleshLimit,
    getCuticle: (position) => {
      if (position <= 1) {
        const [radius, y] = outline(position);
        return [Math.max(0, radius), y + getUmbo(radius) - originY];
      }
      const angle = edgeStart - ((position - 1) / (EDGE_END - 1)) * 3.9;
      return [
        edgeCenter[0] + edgeRadius * Math.cos(angle),
        edgeCenter[1] + edgeRadius * Math.sin(angle) - originY
      ];
    },
    getUnderside: (inward) =>
      getFleshLimit(interpolateLinear(apexPosition, 1, (1 - inward) ** (decurrence > 0 ? 1.7 : 1)))
  };
}

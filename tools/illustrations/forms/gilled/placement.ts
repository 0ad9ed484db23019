import { TAU, type Vector3 } from '../../core/math';
import type { Model } from './model';
import { createSpecimen, type GilledPose, type Specimen } from './specimen';

interface Sphere {
  center: Vector3;
  radius: number;
}

const MAXIMUM_ATTEMPTS = 60;
/** Depth counts for less than its real extent, so that specimens do not hide each other either. */
const DEPTH_WEIGHT = 0.5;

function getCapSpheres(specimen: Specimen): Sphere[] {
  return [0.1, 0.4, 0.66, 0.9].flatMap((position, ringIndex) => {
    const length = 3 + 4 * ringIndex;
    return Array.from({ length }, (_, index) => ({
      center: specimen.getCapPosition(specimen.getFleshLimit(position), (index / length) * TAU),
      radius: specimen.capRadius * (specimen.model.cap.shape === 'fan' ? 0.13 : 0.21)
    }));
  });
}

function getStipeSpheres(specimen: Specimen, start: number): Sphere[] {
  const hasSac = specimen.model.stipe.volva === 'sac';
  return Array.from({ length: 12 }, (_, index) => {
    const y = specimen.stipeHeight * (start + ((1 - start) * index) / 11);
    const radius =
      hasSac && index < 3 ? specimen.stipeRadius * 2.4 : specimen.getStipeRadius(y) * 1.15;
    return { center: specimen.getStipePosition([0, y], 0), radius };
  });
}

function hasOverlap(first: Sphere[], second: Sphere[]): boolean {
  return first.some(({ center: [x, y, z], radius }) =>
    second.some(
      ({ center, radius: otherRadius }) =>
        (x - center[0]) ** 2 + (y - center[1]) ** 2 + (DEPTH_WEIGHT * (z - center[2])) ** 2 <
        (radius + otherRadius) ** 2
    )
  );
}

/**
 * Adds one specimen per pose generator, in the first pose that is clear of the earlier specimens.
 * A generator receives a progress from 0 to 1 and moves its pose away accordingly; a specimen
 * without a clear pose is omitted. Stipes may touch when isTufted is set.
 */
export function placeSpecimens(
  model: Model,
  generators: ((progress: number) => GilledPose)[],
  isTufted = false
): Specimen[] {
  const specimens: Specimen[] = [];
  const [caps, stipes]: Sphere[][] = [[], []];
  for (const getPose of generators) {
    for (let attempt = 0; attempt < MAXIMUM_ATTEMPTS; attempt++) {
      const specimen = createSpecimen(model, getPose(attempt / MAXIMUM_ATTEMPTS));
      const [cap, stipe] = [
        getCapSpheres(specimen),
        getStipeSpheres(specimen, isTufted ? 0.3 : 0.05)
      ];
      if (hasOverlap(cap, caps) || hasOverlap(cap, stipes) || hasOverlap(stipe, caps)) continue;
      if (!isTufted && hasOverlap(stipe, stipes)) continue;
      specimens.push(specimen);
      caps.push(...cap);
      stipes.push(...stipe);
      break;
    }
  }
  return specimens;
}

/** Pose of an uprooted specimen that rests at groundY with its base towards the camera. */
export function createLyingPose(
  model: Model,
  age: number,
  yaw: number,
  groundY: number,
  noiseOffset: number
): GilledPose {
  const upright = { position: [0, 0, 0] as Vector3, age, baseRoll: 0, capRoll: 0, noiseOffset };
  const { capRadius, stipeHeight, stipeRadius } = createSpecimen(model, {
    ...upright,
    basePitch: 0,
    capPitch: 0
  });
  const slope = (capRadius - stipeRadius * 1.5) / stipeHeight;
  // A short stipe cannot reach the ground without hiding the gills: the specimen rests on its cap.
  const pitch = slope > 0.5 ? -1.45 : -Math.acos(slope);
  const pose = { ...upright, yaw, basePitch: pitch + 0.12, capPitch: pitch - 0.16 };
  const specimen = createSpecimen(model, pose);
  const spheres = [...getCapSpheres(specimen), ...getStipeSpheres(specimen, 0.05)];
  const lowestY = Math.min(...spheres.map(({ center, radius }) => center[1] - 0.7 * radius));
  const [apexX, , apexZ] = specimen.getStipePosition([0, stipeHeight * 0.7], 0);
  return { ...pose, position: [-apexX, groundY - lowestY, -apexZ] };
}

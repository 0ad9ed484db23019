import {
  addScaled,
  createRandom,
  interpolateLinear,
  sampleRange,
  type Vector3
} from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { findClearOffset, hasCollision, type Sphere } from '../../scene/collision';
import type { Layout, Slot } from './layouts';
import { createShape, getSpecimenSize, type BoleteShape } from './shape';
import { createSolid } from './solid';

/** Turns the pores of a lying specimen towards the camera and the key light. */
const LYING_YAW = -0.92;
/** In a tuft, stipes may touch below this fraction of their height. */
const JOINED_FRACTION = 0.45;
/** A joined specimen leans further by these factors before its base is moved. */
const JOINED_LEAN_FACTORS = [1, 1.2, 1.4, 1.6, 1.8];

export interface PlacedSpecimen {
  pose: Pose;
  shape: BoleteShape;
  solid: Sphere[];
}

function createStandingPose(
  morphology: BoleteMorphology,
  slot: Slot,
  position: Vector3,
  jitter: number
): Pose {
  const { age, capPitch } = slot;
  const lean = slot.lean + jitter;
  const sinkDepth = 0.035 * getSpecimenSize(morphology);
  return {
    position: addScaled(position, [0, -1, 0], sinkDepth),
    age,
    basePitch: Math.max(0, capPitch),
    capPitch,
    baseRoll: lean,
    capRoll: Math.abs(slot.lean) < 0.15 ? -1.2 * lean : 0.42 * lean
  };
}

/** Rests the specimen on the edge of its cap and on the base of its stipe. */
function createLyingPose(morphology: BoleteMorphology, { age }: Slot, position: Vector3): Pose {
  const upright: Pose = {
    position,
    age,
    basePitch: 0,
    capPitch: 0,
    baseRoll: 0,
    capRoll: 0,
    isUprooted: true
  };
  const { capRadius, marginY, getStipeRadius } = createShape(morphology, upright, () => 0);
  const baseRadius = getStipeRadius(0.2 * marginY);
  const elevation =
    Math.atan2(0.9 * capRadius, marginY) - Math.asin(baseRadius / Math.hypot(marginY, capRadius));
  const pitch = elevation - Math.PI / 2;
  const height = 0.8 * baseRadius + 0.035 * getSpecimenSize(morphology);
  return {
    ...upright,
    position: addScaled(position, [0, 1, 0], height),
    basePitch: pitch - 0.06,
    capPitch: pitch + 0.04,
    yaw: LYING_YAW
  };
}

/** Places the specimens of layout so that none intersects another or hostSolid. */
export function placeGroup(
  morphology: BoleteMorphology,
  layout: Layout,
  hostSolid: Sphere[],
  seed: string
): PlacedSpecimen[] {
  const random = createRandom(seed);
  const size = getSpecimenSize(morphology);
  const spacing = 0.27 * morphology.cap.diameter + 0.9 * Math.max(...morphology.stipe.radii);
  const canMirror = !layout.host && !layout.slots.some(({ isLying }) => isLying);
  const side = canMirror && random() < 0.5 ? -1 : 1;
  const obstacles = [...hostSolid];

  return layout.slots.map((layoutSlot, index) => {
    const age = interpolateLinear(layoutSlot.age, 0.5, sampleRange(random, 0, 0.12));
    const slot = { ...layoutSlot, age, x: side * layoutSlot.x, lean: side * layoutSlot.lean };
    const position: Vector3 = [slot.x * spacing, 0, slot.z * spacing];
    const jitter = sampleRange(random, -0.06, 0.06);
    const createSpecimen = (pose: Pose): PlacedSpecimen => {
      const shape = createShape(morphology, pose, createRandom(`${seed}:${index}`));
      return { pose, shape, solid: createSolid(shape, layout.isJoined ? JOINED_FRACTION : 0) };
    };
    const candidates = slot.isLying
      ? [createSpecimen(createLyingPose(morphology, slot, position))]
      : (layout.isJoined ? JOINED_LEAN_FACTORS : [1]).map((factor) =>
          createSpecimen(
            createStandingPose(morphology, { ...slot, lean: slot.lean * factor }, position, jitter)
          )
        );
    const { pose, solid } =
      candidates.find((candidate) => !hasCollision(candidate.solid, obstacles)) ??
      candidates[candidates.length - 1];
    const step: Vector3 = [
      ((slot.isLying ? 1 : Math.sign(slot.x)) * size) / 100,
      0,
      (slot.z * size) / 100
    ];
    const placed = createSpecimen({
      ...pose,
      position: addScaled(pose.position, findClearOffset(solid, obstacles, step), 1)
    });
    obstacles.push(...placed.solid);
    return placed;
  });
}

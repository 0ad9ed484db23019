import { createRandom, normalizeVector, type Vector3 } from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { createCamera } from '../../render/camera';
import type { Scene } from '../../render/renderer';
import { KEY_DIRECTION } from '../../scene/framing';
import type { SceneRequest, SceneView } from '../scene-request';
import { createWholeSpecimen } from './body';
import { createShape, type BoleteShape } from './shape';

interface CloseUp {
  age: number;
  pitch: number;
  roll: number;
  /** Lights the underside instead of the cap. */
  isLitFromBelow?: boolean;
  /** The point at the centre of the image and the visible height there, in centimetres. */
  getFrame(shape: BoleteShape): [target: Vector3, viewHeight: number];
}

const UNDERSIDE_KEY_DIRECTION = normalizeVector([-0.72, 0.04, 0.69]);
/** Centimetres; one field of view for every `pore-size` answer keeps them comparable. */
const PORE_SIZE_VIEW_HEIGHT = 2.2;

const getAxisPoint = (shape: BoleteShape, fraction: number) =>
  shape.deformStipe([0, fraction * shape.apexY, 0]);

const CLOSE_UPS: Partial<Record<SceneView, CloseUp>> = {
  specimen: {
    age: 0.85,
    pitch: -0.22,
    roll: 0.3,
    getFrame: (shape) => [
      getAxisPoint(shape, (0.5 * (shape.apexY + shape.capHeight)) / shape.apexY),
      1.14 * (shape.apexY + shape.capHeight)
    ]
  },
  cap: {
    age: 0.7,
    pitch: 0.42,
    roll: 0.08,
    getFrame: (shape) => [
      shape.deformCap([0, shape.marginY + 0.08 * shape.capHeight, 0]),
      1.75 * shape.capRadius
    ]
  },
  'cap-surface': {
    age: 0.9,
    pitch: 0.5,
    roll: 0.1,
    getFrame: (shape) => [
      shape.deformCap([-0.12 * shape.capRadius, shape.marginY + 0.55 * shape.capHeight, 0]),
      1.12 * shape.capRadius
    ]
  },
  underside: {
    age: 0.9,
    pitch: -0.72,
    roll: 0.14,
    isLitFromBelow: true,
    getFrame: (shape) => [shape.deformCap([0, shape.marginY, 0]), 1.5 * shape.capRadius]
  },
  stipe: {
    age: 0.8,
    pitch: -0.18,
    roll: 0.42,
    isLitFromBelow: true,
    getFrame: (shape) => [getAxisPoint(shape, 0.56), 0.9 * shape.apexY]
  },
  'stipe-surface': {
    age: 0.9,
    pitch: -0.25,
    roll: 0.16,
    isLitFromBelow: true,
    getFrame: (shape) => [
      getAxisPoint(shape, 1 - (1.35 * shape.apexRadius) / shape.apexY),
      2.2 * shape.apexRadius
    ]
  },
  ring: {
    age: 0.9,
    pitch: -0.3,
    roll: 0.12,
    isLitFromBelow: true,
    getFrame: (shape) => [getAxisPoint(shape, 0.7), 0.85 * shape.apexY]
  }
};

function createPose(age: number, pitch: number, roll: number): Pose {
  return {
    position: [0, 0, 0],
    age,
    basePitch: pitch,
    capPitch: pitch,
    baseRoll: roll,
    capRoll: roll,
    isUprooted: true
  };
}

export function createCloseUpScene({
  id,
  morphology,
  view
}: SceneRequest<BoleteMorphology>): Scene {
  const closeUp = CLOSE_UPS[view];
  if (!closeUp) throw new RangeError(`view "${view}" is not defined for a bolete`);
  const shape = createShape(
    morphology,
    createPose(closeUp.age, closeUp.pitch, closeUp.roll),
    createRandom(`${id}:${view}`)
  );
  const [target, viewHeight] = closeUp.getFrame(shape);
  return {
    meshes: createWholeSpecimen(shape, { isCloseUp: view === 'stipe-surface' }),
    camera: createCamera(target, viewHeight, 0, 5),
    rig: {
      keyDirection: closeUp.isLitFromBelow ? UNDERSIDE_KEY_DIRECTION : KEY_DIRECTION,
      center: target,
      radius: Math.max(viewHeight, 1.6 * shape.capRadius)
    }
  };
}

/** The pores and the stipe apex from below, with a bruise where the species bruises. */
export function createPoreScene({
  id,
  morphology,
  variant,
  answer
}: SceneRequest<BoleteMorphology>): Scene {
  const random = createRandom(`${id}:pores:${variant}`);
  const shape = createShape(morphology, createPose(0.95, -0.64, 0.08 + 0.22 * random()), random);
  const { capRadius, apexRadius, marginY } = shape;
  const isMagnified = answer?.criterionId === 'pore-size';
  const [x, z] = answer
    ? [apexRadius + capRadius * 0.1, capRadius * 0.42]
    : [apexRadius * 0.5 + capRadius * 0.14, apexRadius * 0.45 + capRadius * 0.34];
  const y = answer
    ? shape.getUnderside(Math.hypot(x, z))
    : Math.min(marginY - capRadius * 0.14, shape.getUnderside(0) - capRadius * 0.06);
  const target = shape.deformCap([x, y, z]);
  const camera = createCamera(
    target,
    isMagnified ? PORE_SIZE_VIEW_HEIGHT : capRadius * (answer ? 0.62 : 0.95),
    0
  );
  return {
    meshes: createWholeSpecimen(shape, {
      hasBruise: !answer || answer.criterionId === 'pore-bruising',
      isCloseUp: true
    }),
    camera,
    rig: { keyDirection: UNDERSIDE_KEY_DIRECTION, center: target, radius: capRadius * 1.6 },
    focus: {
      distance: camera.distance + capRadius * (answer ? 0 : 0.04),
      sharpRange: capRadius * 0.11,
      blurRange: capRadius * 0.5,
      maximumSigma: 7,
      cornerBlur: 0.55
    },
    supersampling: 1
  };
}

import { addScaled, rotateVector, smoothStep, TAU, type Random, type Vector3 } from '../core/math';
import { sampleFractalNoise, sampleNoise, sampleSmoothNoise } from '../core/noise';
import {
  createBarkMaterial,
  createBirchBarkMaterial,
  createEndGrainMaterial
} from '../materials/wood';
import { createGridMesh, type Mesh } from '../render/mesh';
import type { BarkKind } from './habitat';

/** Lengths are centimetres. */
interface WoodOptions {
  /** Point on the ground below the middle of the wood. */
  position: Vector3;
  radius: number;
  /** Length of a log or height of a stump. */
  length: number;
  /** Moss cover from 0 to 1. */
  mossiness?: number;
  barkKind?: BarkKind;
}

export interface Wood {
  meshes: Mesh[];
  /**
   * Point on the bark. fraction runs from 0 to 1: left to right on a log, bottom to top on a stump.
   * angle is 0 towards the camera and increases towards the top of a log or the right of a stump.
   */
  getSurfacePoint(fraction: number, angle: number): Vector3;
}

/** Builds an upright trunk with cut ends and maps it to world space through transformPoint. */
function createTrunk(
  options: WoodOptions,
  flare: number,
  transformPoint: (point: Vector3) => Vector3,
  random: Random
): Wood {
  const { radius, length, mossiness = 0.4 } = options;
  const isBirch = options.barkKind === 'birch';
  const noiseOffset = random() * 40;

  function getLocalPoint(fraction: number, angle: number, radiusFraction = 1): Vector3 {
    const sine = Math.sin(angle);
    const cosine = Math.cos(angle);
    const along = (fraction * length) / radius;
    const buttress =
      flare * smoothStep(0.6, -0.15, fraction) ** 2 * (1 + 0.7 * Math.sin(5 * angle + noiseOffset));
    const relief =
      0.07 * sampleSmoothNoise(sine + noiseOffset, along * 0.4, cosine) +
      (isBirch ? 0.008 : 0.05) * sampleNoise(sine * 4.5, along * 0.7 + noiseOffset, cosine * 4.5);
    const distance = radius * radiusFraction * (1 + buttress + relief);
    const splinter = sampleFractalNoise(
      sine * radiusFraction + noiseOffset,
      0,
      cosine * radiusFraction,
      1.2,
      3
    );
    return [
      distance * sine,
      fraction * length + 0.09 * radius * splinter * (2 * fraction - 1),
      distance * cosine
    ];
  }

  const barkMaterial = isBirch
    ? createBirchBarkMaterial(radius)
    : createBarkMaterial(radius, mossiness);
  const bark = createGridMesh({ columnCount: 96, rowCount: 56, material: barkMaterial }, (u, v) => {
    const point = getLocalPoint(1 - v, (u - 0.5) * TAU);
    return {
      position: transformPoint(point),
      attributes: [point[0], point[1] + noiseOffset, point[2], u, v]
    };
  });
  const material = createEndGrainMaterial(radius);
  const ends = [0, 1].map((fraction) =>
    createGridMesh({ columnCount: 96, rowCount: 16, material }, (u, v) => {
      const radiusFraction = fraction === 1 ? v : 1 - v;
      const point = getLocalPoint(fraction, (u - 0.5) * TAU, radiusFraction);
      return {
        position: transformPoint(point),
        attributes: [point[0], noiseOffset, point[2], u, radiusFraction]
      };
    })
  );
  return {
    meshes: [bark, ...ends],
    getSurfacePoint: (fraction, angle) => transformPoint(getLocalPoint(fraction, angle))
  };
}

/** A log that lies along the x axis; a positive yaw, in radians, turns its left end towards the camera. */
export function createLog(options: WoodOptions & { yaw?: number }, random: Random): Wood {
  const { position, radius, length, yaw = 0.35 } = options;
  const transformPoint = ([x, y, z]: Vector3) =>
    addScaled(position, rotateVector([y - length / 2, radius * 0.9 - x, z], 0, 0, yaw), 1);
  const { meshes, getSurfacePoint } = createTrunk(options, 0, transformPoint, random);
  return { meshes, getSurfacePoint: (fraction, angle) => getSurfacePoint(fraction, -angle) };
}

/** An upright stump with root buttresses, which are slight on a birch. */
export function createStump(options: WoodOptions, random: Random): Wood {
  const flare = options.barkKind === 'birch' ? 0.12 : 0.35;
  return createTrunk(options, flare, (point) => addScaled(options.position, point, 1), random);
}

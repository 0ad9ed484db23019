import {
  createRandom,
  normalizeVector,
  sampleRange,
  sampleSpline,
  smoothStep,
  TAU,
  type Vector3
} from '../../core/math';
import type { StinkhornMorphology } from '../../morphology/other-forms';
import type { Material, Mesh } from '../../render/mesh';
import type { SpecimenOptions } from '../solid/model';
import { createVertex } from '../solid/solid';
import { getEndFactor } from '../solid/tube';
import { createCurve, mixVectors, revolvePoint } from '../solid/vectors';
import { createLatticeEdges } from './lattice';
import { createReceptacleMaterial, createTubeMeshes } from './receptacle';

function createClathrusMaterial(
  morphology: StinkhornMorphology,
  size: number,
  seed: number
): Material {
  const { color, eggColor } = morphology;
  return createReceptacleMaterial(morphology, [eggColor, color, color], size, seed);
}

export function createCageMeshes(
  morphology: StinkhornMorphology,
  { seed }: SpecimenOptions
): Mesh[] {
  const { width, height } = morphology;
  const random = createRandom(`stinkhorn:${seed}`);
  const material = createClathrusMaterial(morphology, width * 0.55, seed);
  return createLatticeEdges(20, random).flatMap(([start, end]) => {
    const getCenter = (t: number): Vector3 => {
      const [x, y, z] = normalizeVector(mixVectors(start, end, 1.24 * t - 0.12));
      return [
        x * width * 0.46 * (1 + 0.14 * y),
        height * (0.54 + 0.43 * y),
        z * width * 0.46 * (1 + 0.14 * y)
      ];
    };
    const getRadius = (t: number) =>
      width *
      (0.048 + 0.026 * Math.sin(Math.PI * Math.min(1, Math.abs(2 * t - 1) * 0.62)) ** 3) *
      getEndFactor(Math.min(t, 1 - t), 0.1);
    const createTubeVertex = (position: Vector3, _: number, angle: number) =>
      createVertex(position, position[1] / height, 0.62 * smoothStep(0, -0.8, Math.cos(angle)));
    return createTubeMeshes(
      {
        getCenter,
        getRadius,
        front: mixVectors(start, end, 0.5),
        depthRatio: 0.75,
        createTubeVertex
      },
      material,
      18
    );
  });
}

export function createArmMeshes(
  morphology: StinkhornMorphology,
  { seed }: SpecimenOptions
): Mesh[] {
  const { width, height } = morphology;
  const random = createRandom(`stinkhorn:${seed}`);
  const material = createClathrusMaterial(morphology, width * 0.3, seed);
  return Array.from({ length: 5 }, (_, index) => {
    const bearing = (index / 5) * TAU + seed + sampleRange(random, -0.15, 0.15);
    const droop = sampleRange(random, 0.25, 0.75);
    const profile = [
      [0.52, droop],
      [0.42, 0.5 + droop * 0.5],
      [0.24, 0.85],
      [0.08, 0.58],
      [0.04, 0.1]
    ];
    const getCenter = createCurve(
      profile.map(([radius, y]) => revolvePoint(radius * width, y * height, bearing))
    );
    const getRadius = (t: number) => width * sampleSpline([0.004, 0.03, 0.048, 0.056, 0.05], t);
    const createTubeVertex = (position: Vector3, t: number, angle: number) =>
      createVertex(
        position,
        1 - t,
        0.48 * smoothStep(-0.2, 0.5, Math.sin(angle)) * smoothStep(0.85, 0.7, t)
      );
    return createTubeMeshes(
      {
        getCenter,
        getRadius,
        front: revolvePoint(1, 0, bearing + Math.PI / 2),
        createTubeVertex
      },
      material,
      48
    );
  }).flat();
}

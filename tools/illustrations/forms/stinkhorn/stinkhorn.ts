import { blendColor, parseColor } from '../../core/color';
import {
  createRandom,
  normalizeVector,
  sampleRange,
  sampleSpline,
  smoothStep,
  TAU,
  type Vector3
} from '../../core/math';
import { sampleFractalNoise } from '../../core/noise';
import type { StinkhornMorphology } from '../../morphology/other-forms';
import type { Material, Mesh } from '../../render/mesh';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createPittedMaterial, createPittedSurface } from '../solid/pitted-head';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, createVertex } from '../solid/solid';
import { createTubeSurface, getEndFactor, type Tube } from '../solid/tube';
import { createCurve, mixVectors, revolvePoint } from '../solid/vectors';
import { createEggMeshes, createVolvaMeshes, SLIME_COLOR } from './egg';
import { createLatticeEdges } from './lattice';

/** Egg radius divided by the width field, whose meaning depends on the shape. */
const EGG_RATIOS = { capped: 0.85, tapered: 0.95, cage: 0.33, arms: 0.15 };
const HATCHING_AGE = 0.4;

/** Spongy receptacle; the shade attribute holds the cover of slime. */
function createReceptacleMaterial(
  { color, tipColor }: StinkhornMorphology,
  colors: string[],
  size: number,
  seed: number
): Material {
  const applySkin = createSkinMaterial({
    colors: [...colors, color],
    tipColor,
    size,
    seed,
    texture: 'sponge'
  });
  const slimeColor = parseColor(SLIME_COLOR);
  return (point, surface) => {
    const slime = smoothStep(
      0.45,
      0.6,
      point.u +
        0.6 * point.u * sampleFractalNoise(point.x / size, point.y / size, point.z / size, 6, 2)
    );
    point.u = 0;
    applySkin(point, surface);
    blendColor(surface.color, slimeColor, slime);
    surface.height *= 1 - 0.7 * slime;
    surface.specular += 0.35 * slime;
    surface.roughness -= 0.55 * slime;
  };
}

function createTubeMeshes(tube: Tube, material: Material, rowCount: number): Mesh[] {
  return createSolidMeshes(
    {
      columnCount: Math.min(36, rowCount),
      rowCount,
      getVertex: createTubeSurface(tube),
      material,
      cutMaterial: material
    },
    {}
  );
}

function createReceptacleMeshes(morphology: StinkhornMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, width, height, color, eggColor } = morphology;
  const { seed, age } = options;
  const random = createRandom(`stinkhorn:${seed}`);
  if (shape === 'cage') {
    const material = createReceptacleMaterial(
      morphology,
      [eggColor, color, color],
      width * 0.55,
      seed
    );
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
  if (shape === 'arms') {
    const material = createReceptacleMaterial(
      morphology,
      [eggColor, color, color],
      width * 0.3,
      seed
    );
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
  const isCapped = shape === 'capped';
  const bend = height * (isCapped ? 0.05 : 0.16) * Math.sin(seed * 3);
  const getCenter = (t: number): Vector3 => [bend * (1 - t) ** 2, height * (1 - t), 0];
  const getRadius = (t: number) =>
    (width / 2) *
    sampleSpline(isCapped ? [0.3, 0.8, 0.98, 1.05, 1, 0.7] : [0.3, 0.9, 1, 1, 0.95, 0.7], t) *
    getEndFactor(t, 0.015);
  const createTubeVertex = (position: Vector3, t: number) =>
    createVertex(
      position,
      1 - t * 0.6,
      isCapped ? 0 : (age < 1 ? 0.9 : 0.4) * smoothStep(0.24, 0.2, t) * smoothStep(0.01, 0.04, t)
    );
  const stipe = createTubeMeshes(
    { getCenter, getRadius, createTubeVertex },
    createReceptacleMaterial(morphology, [], width * 1.5, seed),
    80
  );
  if (!isCapped) return stipe;
  // Insects strip the slime from the oldest cap and expose its pale honeycomb.
  const isStripped = age === 1;
  const capHeight = width * 1.45;
  const head = {
    width: width * 1.25,
    height: capHeight,
    radii: [0.22, 0.5, 0.76, 0.93, 1, 0.97],
    heights: [1, 0.88, 0.68, 0.45, 0.22, 0],
    columnCount: 15,
    rowCount: 6,
    irregularity: 1,
    pitDepth: isStripped ? 0.16 : 0.05,
    seed
  };
  const material = isStripped
    ? createPittedMaterial('#7d7a50', color, width, seed)
    : createPittedMaterial(SLIME_COLOR, '#55552e', width, seed, 0.85);
  const cap = createSolidMeshes(
    {
      columnCount: 150,
      rowCount: 80,
      getVertex: createPittedSurface(head),
      material,
      cutMaterial: material
    },
    options
  );
  const roll = (1.8 * bend) / height;
  return [
    ...stipe,
    ...placeMeshes(cap, {
      position: [bend - roll * capHeight, height * 0.985 - capHeight, 0],
      roll
    })
  ];
}

export function createStinkhornModel(morphology: StinkhornMorphology): SpecimenModel {
  const { shape, width, height } = morphology;
  const eggRadius = width * EGG_RATIOS[shape];
  return {
    width: Math.max(width * (shape === 'arms' ? 0.8 : 1), eggRadius * 2),
    height,
    attachment: 'upright',
    specimenCount: 3,
    elevation: shape === 'arms' ? 0.55 : 0.22,
    createMeshes(options) {
      // The egg keeps its size, so it compensates for the scale that the scene gives a young specimen.
      if (options.isCut || options.age < HATCHING_AGE)
        return createEggMeshes(morphology, eggRadius * 1.55, options);
      return [
        ...createVolvaMeshes(morphology, eggRadius, options.seed),
        ...createReceptacleMeshes(morphology, options)
      ];
    }
  };
}

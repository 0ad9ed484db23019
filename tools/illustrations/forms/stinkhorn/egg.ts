import { adjustDensity, blendColor, copyColor, parseColor } from '../../core/color';
import { smoothStep, type Vector3 } from '../../core/math';
import { sampleFractalNoise, sampleRotatedNoise, sampleSmoothNoise } from '../../core/noise';
import type { StinkhornMorphology } from '../../morphology/other-forms';
import type { Material, Mesh } from '../../render/mesh';
import { createCupSurface } from '../cup/cup-solid';
import { createBlobSurface } from '../solid/blob';
import type { SpecimenOptions } from '../solid/model';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';

export const SLIME_COLOR = '#3d3d20';
const JELLY_COLOR = '#b9a26a';

/** Layers of the cut egg, from the outside: skin, jelly, olive spore mass and the compressed receptacle. */
function createEggCutMaterial(
  { shape, color, eggColor }: StinkhornMorphology,
  radius: number,
  centerY: number
): Material {
  const [skin, jelly, slime, receptacle] = [eggColor, JELLY_COLOR, SLIME_COLOR, color].map(
    parseColor
  );
  const hasCentralStipe = shape === 'capped' || shape === 'tapered';
  return ({ x, y, v }, surface) => {
    const cloud = sampleFractalNoise(x / radius, y / radius, 0, 2, 3);
    const cell = sampleRotatedNoise(x / radius, y / radius, 0, 16);
    const depth = v + 0.025 * cloud;
    const core =
      Math.hypot(x / (radius * 0.3), (y - centerY * 0.92) / (radius * 0.98)) + 0.05 * cloud;
    const lattice =
      smoothStep(0.56, 0.5, depth + 0.09 * Math.sin(Math.atan2(x, y - centerY) * 9)) *
      smoothStep(0.3, 0.33, depth);
    const receptacleWeight = hasCentralStipe ? smoothStep(1.04, 0.96, core) : lattice;
    const jellyWeight =
      smoothStep(0.04, 0.07, depth) * smoothStep(0.29, 0.26, depth) * (1 - receptacleWeight);
    copyColor(surface.color, skin);
    blendColor(surface.color, jelly, jellyWeight);
    blendColor(
      surface.color,
      slime,
      smoothStep(0.31, 0.34, depth) *
        (hasCentralStipe ? smoothStep(-0.62, -0.5, (y - centerY) / radius) : 1)
    );
    blendColor(surface.color, receptacle, receptacleWeight);
    adjustDensity(
      surface.color,
      0.25 * cloud +
        0.4 * cell * (1 - jellyWeight) +
        (hasCentralStipe
          ? 0.9 * smoothStep(0.05, 0.01, Math.abs(x) / radius) * smoothStep(0.85, 0.6, core)
          : 0)
    );
    surface.height =
      radius * (0.03 * jellyWeight + 0.02 * cloud + 0.004 * cell * (1 - jellyWeight));
    surface.specular = 0.04 + 0.3 * jellyWeight;
    surface.roughness = 0.4;
  };
}

export function createEggMeshes(
  morphology: StinkhornMorphology,
  radius: number,
  options: SpecimenOptions
): Mesh[] {
  const { seed } = options;
  const center: Vector3 = [0, radius, 0];
  const getVertex = createBlobSurface({
    center,
    radius,
    halfHeight: radius * 1.12,
    seed,
    lumpiness: 0.04
  });
  const material = createSkinMaterial({ colors: [morphology.eggColor], size: radius * 2, seed });
  return createSolidMeshes(
    {
      columnCount: 72,
      rowCount: 56,
      getVertex,
      material,
      center,
      cutMaterial: createEggCutMaterial(morphology, radius, radius)
    },
    options
  );
}

/** The torn egg that remains at the base. */
export function createVolvaMeshes(
  { eggColor }: StinkhornMorphology,
  radius: number,
  seed: number
): Mesh[] {
  const shape = {
    radius,
    radii: [0.8, 0.98, 0.95, 0.6, 0],
    heights: [1.45, 1.05, 0.55, 0.12, 0],
    floorHeight: 0.5,
    wall: 0.14,
    waviness: 0.25,
    seed,
    getRimFactor: (angle: number) =>
      0.8 +
      0.5 * Math.abs(sampleSmoothNoise(Math.sin(angle) * 1.3 + seed, 0, Math.cos(angle) * 1.3))
  };
  const material = createSkinMaterial({ colors: [eggColor], size: radius * 2, seed });
  const inner = {
    getVertex: createCupSurface(shape, true),
    material: createSkinMaterial({ colors: [JELLY_COLOR], size: radius, seed, gloss: 0.7 })
  };
  return createSolidMeshes(
    {
      columnCount: 90,
      rowCount: 28,
      getVertex: createCupSurface(shape, false),
      material,
      inner,
      cutMaterial: material
    },
    {}
  );
}

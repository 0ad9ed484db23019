import { sampleSpline, smoothStep, TAU } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { EarthstarMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createCupSurface } from '../cup/cup-solid';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, createVertex, type SurfaceFunction } from '../solid/solid';
import { revolvePoint } from '../solid/vectors';

/** Midline of a ray from the centre to its tip, in half widths. */
const RAY_PROFILES = {
  flat: { radii: [0, 0.26, 0.52, 0.78, 1], heights: [0.3, 0.32, 0.31, 0.26, 0.18] },
  recurved: { radii: [0, 0.36, 0.72, 0.98, 0.98], heights: [0.48, 0.5, 0.48, 0.28, 0] },
  arched: { radii: [0, 0.4, 0.66, 0.82, 0.9], heights: [1.3, 1.24, 0.9, 0.45, 0] }
};

function createRaySurface(
  { shape, width, rayCount }: EarthstarMorphology,
  seed: number,
  side: number
): SurfaceFunction {
  const { radii, heights } = RAY_PROFILES[shape];
  return (angle, t) => {
    const noise = sampleSmoothNoise(Math.sin(angle) + seed, 0, Math.cos(angle));
    const phase = ((angle + 0.14 * noise) / TAU) * rayCount + seed;
    const fromMidline = Math.abs(2 * (phase - Math.floor(phase)) - 1);
    const along =
      Math.sin((t * Math.PI) / 2) *
      (1 - (shape === 'arched' ? 0.68 : 0.5) * fromMidline ** 1.15) *
      (0.96 + 0.04 * noise);
    const offset = side * 0.045 * Math.sqrt(1 - t ** 4);
    const radius =
      sampleSpline(radii, along) +
      offset * smoothStep(0.3, 0.9, along) * (shape === 'flat' ? 0 : 1);
    const y = sampleSpline(heights, along) + offset + 0.07 * noise * along;
    return createVertex(
      revolvePoint((radius * width) / 2, (y * width) / 2, angle),
      1 - 0.7 * along,
      0.3 * smoothStep(0.75, 1, t)
    );
  };
}

function createEarthstarMeshes(morphology: EarthstarMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, width, rayColor, sacColor, hasBeak, isCracked, flesh } = morphology;
  const { seed } = options;
  const rayMaterial = createSkinMaterial({
    colors: [rayColor],
    size: width * 0.7,
    seed,
    texture: isCracked ? 'cracks' : 'smooth',
    textureColor: '#d5c6a8'
  });
  const rayCutMaterial = createCutMaterial({ flesh: { color: rayColor }, size: width });
  const inner = {
    getVertex: createRaySurface(morphology, seed, -1),
    material: createSkinMaterial({
      colors: ['#8d7656'],
      size: width / 2,
      seed,
      texture: 'granules'
    })
  };
  const meshes = createSolidMeshes(
    {
      columnCount: 220,
      rowCount: 26,
      getVertex: createRaySurface(morphology, seed, 1),
      material: rayMaterial,
      inner,
      cutMaterial: rayCutMaterial
    },
    options
  );
  const baseY = (RAY_PROFILES[shape].heights[0] * width) / 2;
  const radius = width * (shape === 'arched' ? 0.26 : 0.2);
  const getSacVertex: SurfaceFunction = (angle, t) => {
    const peristome = smoothStep(0.16, 0.02, t) ** 1.5;
    const stalk = hasBeak ? 0.35 * (1 - smoothStep(0.86, 0.97, t)) : 0;
    const opening = smoothStep(0.035, 0.02, t);
    const distance =
      Math.sin(Math.PI * t) *
      (1 + 0.04 * sampleSmoothNoise(Math.sin(angle) + seed, t * 3, Math.cos(angle)));
    const y =
      0.8 +
      0.85 * Math.cos(Math.PI * t) +
      stalk +
      (hasBeak ? 0.5 : 0.2) * peristome -
      0.15 * opening;
    const halo = 0.25 * smoothStep(0.05, 0, Math.abs(t - 0.17));
    return createVertex(
      revolvePoint(radius * distance, baseY + radius * y, angle),
      1 - t,
      1.5 * opening + halo + (hasBeak ? 0.4 * peristome * (1 + Math.sin(angle * 16)) : 0)
    );
  };
  const cutMaterial = createCutMaterial({
    flesh,
    size: radius,
    skin: { color: sacColor, thickness: radius * 0.06 }
  });
  const material = createSkinMaterial({ colors: [sacColor], size: radius * 2.5, seed });
  meshes.push(
    ...createSolidMeshes(
      { columnCount: 80, rowCount: 70, getVertex: getSacVertex, material, cutMaterial },
      options
    )
  );
  if (morphology.hasCollar) {
    const collar = {
      radius: radius * 1.5,
      radii: [1, 0.9, 0.6, 0],
      heights: [0.42, 0.2, 0.04, 0],
      floorHeight: 0.08,
      wall: 0.14,
      waviness: 0.4,
      seed
    };
    const solid = {
      columnCount: 80,
      rowCount: 20,
      getVertex: createCupSurface(collar, false),
      material: rayMaterial,
      inner: { getVertex: createCupSurface(collar, true), material: rayMaterial },
      cutMaterial: rayCutMaterial
    };
    meshes.push(
      ...placeMeshes(createSolidMeshes(solid, options), { position: [0, baseY + width * 0.02, 0] })
    );
  }
  return meshes;
}

export function createEarthstarModel(morphology: EarthstarMorphology): SpecimenModel {
  const { shape, width } = morphology;
  return {
    width,
    height: width * (RAY_PROFILES[shape].heights[0] / 2 + 0.4),
    attachment: 'upright',
    specimenCount: 3,
    elevation: shape === 'arched' ? 0.3 : 0.55,
    createMeshes: (options) => createEarthstarMeshes(morphology, options)
  };
}

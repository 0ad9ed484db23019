import { blendColor, copyColor, parseColor } from '../../core/color';
import { addScaled, smoothStep, type Random, type Vector3 } from '../../core/math';
import { sampleFractalNoise, sampleNoise } from '../../core/noise';
import type { Material, Mesh } from '../../render/mesh';
import { createRevolutionMesh } from '../../scene/revolution';
import { createCone } from './cone';
import { createAcorn, createBurr, createNut, createRockroseFlower } from './fruits';
import { createLeaf, createLeafyTwig, createTwig, getDirection } from './parts';

const BIRCH_BARK_COLOR = parseColor('#e9e4d8');
const LENTICEL_COLOR = parseColor('#2e2822');

const applyBirchBark: Material = ({ x, y, z }, surface) => {
  const lenticel = smoothStep(0.42, 0.6, sampleNoise(x * 0.9, y * 7, z * 0.9));
  const scar = smoothStep(0.34, 0.46, sampleFractalNoise(x * 0.55, y * 1.3, z * 0.55, 0.5, 4, 0.6));
  copyColor(surface.color, BIRCH_BARK_COLOR);
  blendColor(surface.color, LENTICEL_COLOR, Math.max(0.6 * lenticel, 0.92 * scar));
  surface.height = 0.02 * lenticel - 0.04 * scar;
};

function createAlderCones(fork: Vector3): Mesh[] {
  return [0.35, 1.35, 2.3].flatMap((heading) => {
    const start = addScaled(fork, getDirection(heading), 1.5);
    const end = addScaled(start, getDirection(heading), 2);
    return [
      createTwig(fork, start, 0.1),
      ...createCone({
        start,
        end,
        radii: [0.5, 0.9, 0.85, 0.4],
        scaleCount: 42,
        scaleWidth: 0.55,
        color: '#6e5640'
      })
    ];
  });
}

/** Leaves and fruit by `host-tree` answer, laid out in centimetres around the origin. */
export const BROADLEAF_SAMPLES: Record<string, (random: Random) => Mesh[]> = {
  oak: (random) => [
    ...createLeafyTwig('oak', [-8, -4, 0.3], [-4.5, -1.6, 0.3], 3, 8.5, random),
    ...createAcorn([4.2, -3.6, 1.1], 1.35),
    ...createAcorn([6.2, -4.4, 1.1], 0.7)
  ],
  chestnut: (random) => [
    createLeaf('chestnut', [-8.5, -3, 0.3], 0.62, 13, random),
    createLeaf('chestnut', [-8.5, -3, 0.3], 0.02, 9.5, random),
    ...createBurr([6, 1.6, 1.8], 1.6, 1.3, ['#7c8434', '#b8b45c'], random),
    createNut([4, -4.8, 1.2], [3.7, -2, 1.2], 1.35, '#68341e'),
    createNut([6.4, -4.8, 1.2], [7.8, -2.4, 1.2], 1.3, '#72391f')
  ],
  beech: (random) => [
    ...createLeafyTwig('beech', [-8, -3.5, 0.3], [-3, 0, 0.3], 3, 6.4, random),
    ...createBurr([5.6, 0, 1.2], 1.1, 0.55, ['#7a5630', '#a88450'], random),
    createNut([3.6, -4.2, 0.7], [3.2, -2, 0.7], 0.8, '#8a4c26', 0.35),
    createNut([5.2, -4.2, 0.7], [6.8, -2.7, 0.7], 0.8, '#94562a', 0.35)
  ],
  birch: (random) => [
    ...createLeafyTwig('birch', [-8, -3.5, 0.3], [-3.6, 0.2, 0.3], 4, 4, random),
    createRevolutionMesh({
      start: [5, -5, 1],
      end: [5.8, 5, 1],
      getRadius: (t) => 2.1 * Math.min(1, 300 * t * (1 - t)),
      material: applyBirchBark,
      resolution: 48
    })
  ],
  poplar: (random) => createLeafyTwig('poplar', [-8, -1.5, 0.3], [-0.5, 0, 0.3], 4, 4.4, random),
  hornbeam: (random) => [
    ...createLeafyTwig('hornbeam', [-8, -3.5, 0.3], [-3, -0.2, 0.3], 3, 7, random),
    createNut([4.4, -4.2, 1], [4, -1.9, 1], 1, '#a46632'),
    createNut([6, -4, 1], [7.6, -2.3, 1], 1, '#985c2c')
  ],
  alder: (random) => [
    ...createLeafyTwig('alder', [-8, -3.5, 0.3], [-4, -0.6, 0.3], 3, 5, random),
    createTwig([4.6, -5, 0.9], [5.2, -2, 0.9], 0.14),
    ...createAlderCones([5.2, -2, 0.9])
  ],
  cistus: (random) => [
    createTwig([-8.5, -2.6, 0.3], [1, 0.2, 0.3], 0.16),
    ...[0.2, 0.52].flatMap((fraction) =>
      [1.2, -0.65].map((heading) =>
        createLeaf(
          'cistus',
          [-8.5 + 9.5 * fraction, -2.6 + 2.8 * fraction, 0.3],
          heading,
          4.6,
          random
        )
      )
    ),
    ...createRockroseFlower([3, 0.8, 1.2], 3.7, random)
  ],
  'other-broadleaf': (random) => [
    ...createLeafyTwig('willow', [-7, -5, 0.3], [-4.6, 0, 0.3], 6, 5.6, random),
    createLeaf('lime', [3, -5.2, 0.3], 1.25, 6.4, random)
  ]
};

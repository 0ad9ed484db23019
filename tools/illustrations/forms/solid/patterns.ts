import { createRandom } from '../../core/math';
import { createDomeDirections, GOLDEN_ANGLE } from './vectors';

const jitter = Float32Array.from({ length: 16 ** 3 * 3 }, createRandom('cells'));
const offsets = new Float64Array(81);
const cellSample = { edgeDistance: 0.5, cellValue: 0.5 };

/** Three-dimensional Voronoi with unit cells. The returned object is reused by the next call. */
export function sampleCells(x: number, y: number, z: number): typeof cellSample {
  const baseX = Math.floor(x),
    baseY = Math.floor(y),
    baseZ = Math.floor(z);
  let nearest = 9,
    nearestSlot = 0,
    slot = 0;
  for (let cellZ = baseZ - 1; cellZ <= baseZ + 1; cellZ++)
    for (let cellY = baseY - 1; cellY <= baseY + 1; cellY++)
      for (let cellX = baseX - 1; cellX <= baseX + 1; cellX++, slot += 3) {
        const index = ((cellX & 15) | ((cellY & 15) << 4) | ((cellZ & 15) << 8)) * 3;
        const dx = (offsets[slot] = cellX + jitter[index] - x);
        const dy = (offsets[slot + 1] = cellY + jitter[index + 1] - y);
        const dz = (offsets[slot + 2] = cellZ + jitter[index + 2] - z);
        const distance = dx * dx + dy * dy + dz * dz;
        if (distance >= nearest) continue;
        nearest = distance;
        nearestSlot = slot;
        cellSample.cellValue = (jitter[index] * 97) % 1;
      }
  cellSample.edgeDistance = 1;
  for (slot = 0; slot < 81; slot += 3) {
    const excess = offsets[slot] ** 2 + offsets[slot + 1] ** 2 + offsets[slot + 2] ** 2 - nearest;
    if (slot === nearestSlot || excess > 1.2) continue;
    const separation = Math.sqrt(
      (offsets[slot] - offsets[nearestSlot]) ** 2 +
        (offsets[slot + 1] - offsets[nearestSlot + 1]) ** 2 +
        (offsets[slot + 2] - offsets[nearestSlot + 2]) ** 2
    );
    cellSample.edgeDistance = Math.min(cellSample.edgeDistance, excess / separation);
  }
  return cellSample;
}

const WAVE_COUNT = 12;
const waves = Float64Array.from(
  createDomeDirections(WAVE_COUNT, 0, 0).flatMap((direction, index) => [
    ...direction,
    index * index
  ])
);

const planarWaves = Float64Array.from({ length: WAVE_COUNT * 2 }, (_, slot) =>
  Math.cos((slot >> 1) * GOLDEN_ANGLE - ((slot & 1) * Math.PI) / 2)
);

/** Sum of plane waves of wavelength 2, about [-1, 1]; its zero set is a labyrinth of unit spacing. */
export function sampleLabyrinth(x: number, y: number, z: number): number {
  let sum = 0;
  for (let slot = 0; slot < waves.length; slot += 4)
    sum += Math.sin(
      Math.PI * (waves[slot] * x + waves[slot + 1] * y + waves[slot + 2] * z) + waves[slot + 3]
    );
  return sum / Math.sqrt(WAVE_COUNT * 1.5);
}

/** Planar counterpart of sampleLabyrinth, whose stripes keep a constant width. */
export function sampleMaze(x: number, y: number): number {
  let sum = 0;
  for (let index = 0; index < WAVE_COUNT; index++)
    sum += Math.sin(
      Math.PI * (planarWaves[index * 2] * x + planarWaves[index * 2 + 1] * y) + index * index * 1.7
    );
  return sum / Math.sqrt(WAVE_COUNT * 1.5);
}

/** Rounded folds: near 0 in the creases of the labyrinth and near 1 on the crests. */
export function sampleFolds(x: number, y: number, z: number): number {
  const wave = sampleLabyrinth(x, y, z);
  return 1 - Math.exp(-3.4 * Math.sqrt(wave * wave + 0.002));
}

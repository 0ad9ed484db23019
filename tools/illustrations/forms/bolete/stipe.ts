import { smoothStep, type Vector3 } from '../../core/math';
import { sampleNoise, sampleSmoothNoise } from '../../core/noise';
import type { AngleMapping } from '../../fungus/shape';
import { createStipeMaterial } from '../../materials/stipe';
import { createGridMesh, type Mesh, type Vertex } from '../../render/mesh';
import { createReliefMesh } from '../../render/relief';
import type { BoleteShape } from './shape';

/** Centimetres; the ridges of a finer reticulum are narrower than the grid. */
const MINIMUM_MODELED_CELL_SIZE = 0.17;

/** Height of grid row v, from the apex at 0 to the base at 1; rows are denser on the rounded base. */
export function getStipeY(shape: BoleteShape, v: number): number {
  return (shape.apexY + 0.1) * (1 - v) ** 1.3;
}

/** Undeformed point of the furrowed stipe surface, lifted by lift centimetres. */
export function getStipePoint(shape: BoleteShape, angle: number, y: number, lift = 0): Vector3 {
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const furrow =
    0.04 *
      sampleSmoothNoise(sine * 2.2 + shape.noiseOffset, (y / shape.apexY) * 1.1, cosine * 2.2) +
    0.018 * sampleNoise(sine * 3, y * 0.4, cosine * 3 + shape.noiseOffset);
  const baseLumps =
    0.09 *
    smoothStep(0.2, 0, y / shape.apexY) *
    sampleSmoothNoise(sine * 2.6, y * 2.2 + shape.noiseOffset, cosine * 2.6);
  // Furrows vanish at the section plane (cosine = 0) so that the cut face meets the surface.
  const radius =
    shape.getStipeRadius(y) * (1 + (furrow + baseLumps) * smoothStep(0, 0.4, Math.abs(cosine))) +
    lift;
  return [radius * sine, y, radius * cosine];
}

export function createStipeMesh(
  shape: BoleteShape,
  getAngle: AngleMapping,
  isCloseUp: boolean
): Mesh {
  const material = createStipeMaterial(shape);
  function createVertex(angle: number, y: number): Vertex {
    const point = getStipePoint(shape, angle, y);
    return {
      position: shape.deformStipe(point),
      attributes: [...point, angle, 1 - y / shape.apexY]
    };
  }
  if (!isCloseUp || (shape.morphology.stipe.reticulum?.cellSize ?? 0) < MINIMUM_MODELED_CELL_SIZE)
    return createGridMesh({ columnCount: 80, rowCount: 88, material }, (u, v) =>
      createVertex(getAngle(u), getStipeY(shape, v))
    );
  // The grid is densest on the front of the upper stipe, which is all that a close-up shows.
  return createReliefMesh(
    { columnCount: 220, rowCount: 220, material, occluderStride: 8 },
    (u, v) =>
      createVertex(
        getAngle(0.5 + 0.55 * (u - 0.5) + 7.2 * (u - 0.5) ** 5),
        (shape.apexY + 0.1) * (1 - 0.5 * v - 0.5 * v ** 6)
      )
  );
}

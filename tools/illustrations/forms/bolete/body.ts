import { interpolateLinear, smoothStep, TAU, type Vector3 } from '../../core/math';
import { sampleNoise, sampleSmoothNoise } from '../../core/noise';
import { createCapMaterial } from '../../materials/cap';
import { createFleshMaterial } from '../../materials/flesh';
import { createPoreMaterial } from '../../materials/pores';
import { createStipeMaterial } from '../../materials/stipe';
import { createGridMesh, type Mesh, type Vertex } from '../../render/mesh';
import type { BoleteShape } from './shape';
import type { AngleMapping } from '../../fungus/shape';
import { createClosedVeilMesh, createOverhangMesh, createRingMesh } from '../../fungus/veils';

const VEIL_BREAK_AGE = 0.25;

const getFullAngle: AngleMapping = (u) => (u - 0.5) * TAU;
const getRearAngle: AngleMapping = (u) => (u + 0.5) * Math.PI;

function createCapMesh(shape: BoleteShape, getAngle: AngleMapping): Mesh {
  return createGridMesh(
    { columnCount: 168, rowCount: 72, material: createCapMaterial(shape) },
    (u, v) => {
      const angle = getAngle(u);
      const [radius, y] = shape.getCapProfile(v);
      const point: Vector3 = [radius * Math.sin(angle), y, radius * Math.cos(angle)];
      return { position: shape.deformCap(point), attributes: [...point, angle, v] };
    }
  );
}

function createPoreMesh(shape: BoleteShape, getAngle: AngleMapping, hasBruise: boolean): Mesh {
  return createGridMesh(
    {
      columnCount: 168,
      rowCount: 48,
      material: createPoreMaterial(shape, shape.morphology.hymenophore, hasBruise)
    },
    (u, v) => {
      const angle = getAngle(u);
      const inward = interpolateLinear(v, smoothStep(0, 1, v), 0.6);
      const radius = interpolateLinear(shape.marginRadius, shape.apexRadius * 0.85, inward);
      const point: Vector3 = [
        radius * Math.sin(angle),
        shape.getUnderside(radius),
        radius * Math.cos(angle)
      ];
      return { position: shape.deformCap(point), attributes: [...point, angle, inward] };
    }
  );
}

function getStipeY(shape: BoleteShape, v: number): number {
  return (shape.apexY + 0.1) * (1 - v) ** 1.3;
}

function createStipeMesh(shape: BoleteShape, getAngle: AngleMapping): Mesh {
  return createGridMesh(
    { columnCount: 96, rowCount: 112, material: createStipeMaterial(shape) },
    (u, v) => {
      const angle = getAngle(u);
      const y = getStipeY(shape, v);
      const sine = Math.sin(angle),
        cosine = Math.cos(angle);
      // Furrows vanish at the section plane (cosine = 0) so that the cut face meets the surface.
      const furrow =
        0.04 *
          sampleSmoothNoise(sine * 2.2 + shape.noiseOffset, (y / shape.apexY) * 1.1, cosine * 2.2) +
        0.018 * sampleNoise(sine * 3, y * 0.4, cosine * 3 + shape.noiseOffset);
      const baseLumps =
        0.09 *
        smoothStep(0.2, 0, y / shape.apexY) *
        sampleSmoothNoise(sine * 2.6, y * 2.2 + shape.noiseOffset, cosine * 2.6);
      const radius =
        shape.getStipeRadius(y) * (1 + (furrow + baseLumps) * smoothStep(0, 0.4, Math.abs(cosine)));
      const point: Vector3 = [radius * sine, y, radius * cosine];
      return {
        position: shape.deformStipe(point),
        attributes: [...point, angle, 1 - y / shape.apexY]
      };
    }
  );
}

function createSurfaceMeshes(
  shape: BoleteShape,
  getAngle: AngleMapping,
  hasBruise: boolean
): Mesh[] {
  const { cap, stipe } = shape.morphology;
  const meshes = [createCapMesh(shape, getAngle), createStipeMesh(shape, getAngle)];
  meshes.push(createPoreMesh(shape, getAngle, hasBruise));
  if (cap.overhang) meshes.push(createOverhangMesh(shape, cap.overhang, getAngle));
  if (stipe.ring)
    meshes.push(
      (shape.age < VEIL_BREAK_AGE ? createClosedVeilMesh : createRingMesh)(
        shape,
        stipe.ring,
        getAngle
      )
    );
  return meshes;
}

export function createWholeSpecimen(shape: BoleteShape, hasBruise = false): Mesh[] {
  return createSurfaceMeshes(shape, getFullAngle, hasBruise);
}

/** Rear half with its cut face; exposure runs from 0 (freshly cut) to 1 (full colour change). */
export function createHalfSpecimen(shape: BoleteShape, exposure: number): Mesh[] {
  const material = createFleshMaterial(shape, exposure, shape.morphology.hymenophore);
  const capFace = createGridMesh({ columnCount: 160, rowCount: 24, material }, (u, v): Vertex => {
    const x = -shape.capRadius * Math.cos(u * Math.PI);
    const y = interpolateLinear(shape.getCapTop(Math.abs(x)), shape.getUnderside(Math.abs(x)), v);
    return { position: shape.deformCap([x, y, 0]), attributes: [x, y, 0, 1, 0] };
  });
  const stipeFace = createGridMesh({ columnCount: 24, rowCount: 112, material }, (u, v): Vertex => {
    const y = getStipeY(shape, v);
    const x = shape.getStipeRadius(y) * (2 * u - 1);
    return { position: shape.deformStipe([x, y, 0]), attributes: [x, y, 0, 0, 0] };
  });
  return [...createSurfaceMeshes(shape, getRearAngle, false), capFace, stipeFace];
}

import { interpolateLinear, smoothStep, TAU, type Vector3 } from '../../core/math';
import type { AngleMapping } from '../../fungus/shape';
import { createClosedVeilMesh, createOverhangMesh, createRingMesh } from '../../fungus/veils';
import { createCapMaterial } from '../../materials/cap';
import { addCapScales } from '../../materials/cap-scales';
import { createFleshMaterial } from '../../materials/flesh';
import { createPoreMaterial } from '../../materials/pores';
import { createGridMesh, type Mesh } from '../../render/mesh';
import { createReliefMesh } from '../../render/relief';
import { addCavityLining, getCavityDepth } from './cavity';
import { createDropletMeshes } from './droplets';
import { createScaberMesh } from './scaber-tufts';
import type { BoleteShape } from './shape';
import { createStipeMesh, getStipeY } from './stipe';

interface SpecimenOptions {
  hasBruise?: boolean;
  /** Models a coarse reticulum as geometry instead of as a bump map. */
  isCloseUp?: boolean;
}

const VEIL_BREAK_AGE = 0.25;
/** Centimetres; lower scales do not alter the silhouette. */
const MINIMUM_MODELED_SCALE_HEIGHT = 0.1;

const getFullAngle: AngleMapping = (u) => (u - 0.5) * TAU;
const getRearAngle: AngleMapping = (u) => (u + 0.5) * Math.PI;

function createCapMesh(shape: BoleteShape, getAngle: AngleMapping): Mesh {
  const { scales } = shape.morphology.cap;
  const material = addCapScales(shape, createCapMaterial(shape));
  const hasRelief = scales && scales.size * scales.relief > MINIMUM_MODELED_SCALE_HEIGHT;
  const [createMesh, columnCount, rowCount] = hasRelief
    ? [createReliefMesh, 280, 96]
    : [createGridMesh, 144, 60];
  return createMesh(
    { columnCount, rowCount, material, occluderStride: hasRelief ? 6 : 4 },
    (u, v) => {
      const angle = getAngle(u);
      const [radius, y] = shape.getCapProfile(v);
      const point: Vector3 = [radius * Math.sin(angle), y, radius * Math.cos(angle)];
      return { position: shape.deformCap(point), attributes: [...point, angle, v] };
    }
  );
}

function createPoreMesh(shape: BoleteShape, getAngle: AngleMapping, hasBruise: boolean): Mesh {
  const material = createPoreMaterial(shape, shape.morphology.hymenophore, hasBruise);
  const innerRadius =
    0.88 * Math.min(shape.apexRadius, shape.getStipeRadius(shape.getUnderside(0)));
  return createGridMesh({ columnCount: 144, rowCount: 40, material }, (u, v) => {
    const angle = getAngle(u);
    const inward = interpolateLinear(v, smoothStep(0, 1, v), 0.6);
    const radius = interpolateLinear(shape.marginRadius, innerRadius, inward);
    const point: Vector3 = [
      radius * Math.sin(angle),
      shape.getUnderside(radius),
      radius * Math.cos(angle)
    ];
    return { position: shape.deformCap(point), attributes: [...point, angle, inward] };
  });
}

function createSurfaceMeshes(
  shape: BoleteShape,
  getAngle: AngleMapping,
  options: SpecimenOptions
): Mesh[] {
  const { cap, stipe } = shape.morphology;
  const meshes = [
    createCapMesh(shape, getAngle),
    createStipeMesh(shape, getAngle, options.isCloseUp ?? false),
    createPoreMesh(shape, getAngle, options.hasBruise ?? false)
  ];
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

export function createWholeSpecimen(shape: BoleteShape, options: SpecimenOptions = {}): Mesh[] {
  const { hymenophore, stipe } = shape.morphology;
  const meshes = createSurfaceMeshes(shape, getFullAngle, options);
  if (stipe.scabers) meshes.push(createScaberMesh(shape, stipe.scabers));
  if (hymenophore.hasDroplets && shape.age >= VEIL_BREAK_AGE)
    meshes.push(...createDropletMeshes(shape));
  return meshes;
}

/** Rear half with its cut face; exposure runs from 0 (freshly cut) to 1 (full colour change). */
export function createHalfSpecimen(shape: BoleteShape, exposure: number): Mesh[] {
  const { hymenophore, stipe } = shape.morphology;
  const material = createFleshMaterial(shape, exposure, hymenophore);
  const capFace = createGridMesh({ columnCount: 160, rowCount: 24, material }, (u, v) => {
    const x = -shape.capRadius * Math.cos(u * Math.PI);
    const radius = Math.abs(x);
    const y = interpolateLinear(shape.getCapTop(radius), shape.getUnderside(radius), v);
    return { position: shape.deformCap([x, y, 0]), attributes: [x, y, 0, 1, 0] };
  });
  const grid = stipe.isHollow
    ? {
        columnCount: 56,
        rowCount: 160,
        occluderStride: 2,
        material: addCavityLining(shape, material)
      }
    : { columnCount: 24, rowCount: 112, material };
  const stipeFace = createGridMesh(grid, (u, v) => {
    const y = getStipeY(shape, v);
    const x = shape.getStipeRadius(y) * (2 * u - 1);
    const depth = stipe.isHollow ? getCavityDepth(shape, x, y) : 0;
    // The cap face overlaps the apex; the offset keeps it in front instead of letting the two interleave.
    const overlapOffset =
      0.02 * shape.apexRadius * smoothStep(-1, 0, (y - shape.getUnderside(0)) / shape.apexRadius);
    return {
      position: shape.deformStipe([x, y, -depth - overlapOffset]),
      attributes: [x, y, 0, 0, 0]
    };
  });
  return [...createSurfaceMeshes(shape, getRearAngle, {}), capFace, stipeFace];
}

import { clampUnit, interpolateLinear, smoothStep, TAU } from '../../core/math';
import { sampleNoise, sampleSmoothNoise } from '../../core/noise';
import { createGridMesh, type Mesh } from '../../render/mesh';
import { offsetCurve, type ProfilePoint } from './cap-profile';
import { createGillMaterial } from './gill-material';
import type { PartContext } from './part';
import type { Specimen } from './specimen';

/** Gills and lamellulae that reach the margin, in multiples of LENGTHS.length. */
const GROUP_COUNTS = { crowded: 35, medium: 26, distant: 15 };
/** Fraction of the margin-to-stipe distance that successive gills cover. */
const LENGTHS = [1, 0.45, 0.85, 0.45];
const DENSE_LENGTHS = [1, 0.66, 1, 0.88];
/** Each gill has one column on the cap flesh and two on its edge. */
const COLUMNS_PER_GILL = 3;

function getGillDepth({ model, capRadius }: Specimen, inward: number): number {
  const { kind, attachment } = model.hymenophore;
  if (kind === 'smooth' || kind === 'spines') return capRadius * 0.012 * Math.sin(Math.PI * inward);
  if (kind === 'ridges') return capRadius * 0.03 * Math.sin(Math.PI * inward) ** 0.6;
  const depth =
    capRadius *
    (model.cap.diameter < 4 ? 0.2 : 0.15) *
    Math.sin((Math.PI / 2) * clampUnit(inward / 0.5)) ** 0.8;
  if (attachment === 'adnate') return depth;
  if (attachment === 'notched') return depth * (1 - 0.68 * smoothStep(0.72, 0.95, inward));
  if (attachment === 'free') return depth * Math.sqrt(1 - clampUnit((inward - 0.6) / 0.29) ** 2);
  return 0.75 * depth * smoothStep(1.03, 0.4, inward);
}

/** Point of a gill; extent runs from the cap flesh (0) to the edge (1). */
export function getGillPoint(specimen: Specimen, inward: number, extent: number): ProfilePoint {
  const depth = getGillDepth(specimen, inward) * extent;
  const [radius, y] = offsetCurve(specimen.getUnderside, inward, depth);
  // Adnate gills must reach the stipe even where the cap rises towards its margin.
  const isAdnate = specimen.model.hymenophore.attachment === 'adnate';
  const pull = isAdnate ? Math.max(0, radius - specimen.getUnderside(inward)[0]) : 0;
  return [Math.max(radius - pull, specimen.stipeRadius * 0.6), y];
}

/** One pleated grid for all gills or ridges. A short ridge joins its neighbour, which makes a fork. */
export function createGillMesh({ specimen, getAngle, angleFraction, detail }: PartContext): Mesh {
  const { model, capRadius, pose } = specimen;
  const { kind, spacing, hasEqualGills } = model.hymenophore;
  const hasForks = kind !== 'gills';
  // The gills of a fan spread over twice the distance.
  const shapeFactor = model.cap.shape === 'fan' ? 1.6 : model.cap.diameter < 4 ? 0.7 : 1;
  const sizeFactor =
    shapeFactor * (hasForks || hasEqualGills ? 0.78 : 1) * Math.min(1, 0.3 + detail);
  const gillCount = LENGTHS.length * Math.round(GROUP_COUNTS[spacing] * sizeFactor * angleFraction);
  const lengths = gillCount / angleFraction > 80 && !hasForks ? DENSE_LENGTHS : LENGTHS;
  const edgeHalfWidth = hasForks ? 0.13 : 0.05;

  const getLength = (index: number) => {
    const length = hasEqualGills ? 1 : lengths[index % lengths.length];
    return length === 1
      ? 2
      : length + 0.3 * sampleNoise(index * 3.7, pose.noiseOffset, 0) - (hasForks ? 0.2 : 0);
  };
  function getGillOffset(index: number, inward: number): number {
    const meander =
      (hasForks ? 0.75 : 0.2) *
      sampleSmoothNoise(index * 0.36, inward * (hasForks ? 4.5 : 2.4), pose.noiseOffset);
    if (!hasForks || index % 4 === 0) return index + meander;
    const parentIndex = index % 4 === 2 ? index - 2 : index - 1;
    const merging = smoothStep(getLength(index) - 0.17, getLength(index), inward);
    return interpolateLinear(index + meander, getGillOffset(parentIndex, inward), merging);
  }

  const columnCount = gillCount * COLUMNS_PER_GILL;
  const material = createGillMaterial(specimen);
  return createGridMesh(
    { columnCount, rowCount: hasForks ? 40 : 22, material, occluderStride: 0 },
    (u, inward) => {
      const column = Math.round(u * columnCount);
      const [index, corner] = [Math.floor(column / COLUMNS_PER_GILL), column % COLUMNS_PER_GILL];
      const offset =
        corner === 0
          ? (getGillOffset(Math.max(0, index - 1), inward) + getGillOffset(index, inward)) / 2
          : getGillOffset(index, inward) + (2 * corner - 3) * edgeHalfWidth * (1 + inward);
      const isSeam = column === 0 || column === columnCount;
      const angle = getAngle(isSeam ? u : (offset + 0.5) / gillCount);
      const end = getLength(index) + (hasForks ? 0.1 : 0);
      const extent = corner === 0 ? 0 : smoothStep(end + 0.06, end - 0.16, inward);
      const point = getGillPoint(specimen, inward, extent);
      const radius = point[0] / capRadius;
      const pitch = (TAU * angleFraction * point[0]) / gillCount;
      const edgeDistance =
        (1 - extent) *
        Math.min(hasForks ? 1.3 : 2, getGillDepth(specimen, inward) / pitch + (hasForks ? 1 : 0.5));
      return {
        position: specimen.getCapPosition(point, angle),
        attributes: [
          radius * Math.sin(angle),
          point[1] / capRadius,
          radius * Math.cos(angle),
          inward,
          edgeDistance
        ]
      };
    }
  );
}

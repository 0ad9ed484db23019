import {
  adjustDensity,
  blendColor,
  copyColor,
  mixColors,
  parseColor,
  scaleColor,
  type Color
} from '../../core/color';
import { clampUnit, interpolateLinear, smoothStep, TAU } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleSmoothNoise } from '../../core/noise';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { offsetCurve, type ProfilePoint } from './cap-profile';
import { parseOptionalColor, parsePigment, type PartContext } from './part';
import type { Specimen } from './specimen';

/** Gills and lamellulae that reach the margin, in multiples of LENGTHS.length. */
const GROUP_COUNTS = { crowded: 35, medium: 26, distant: 15 };
/** Fraction of the margin-to-stipe distance that successive gills cover. */
const LENGTHS = [1, 0.45, 0.85, 0.45];
const DENSE_LENGTHS = [1, 0.66, 1, 0.88];
/** Each gill has one column on the cap flesh and two on its edge. */
const COLUMNS_PER_GILL = 3;
const ROW_COUNT = 22;
const COOL_WHITE = parseColor('#eef3ee');

export function getHymenophoreColor({ model, pose }: Specimen): Color {
  const { color, youngColor = color } = model.hymenophore;
  const mixed = mixColors(
    parsePigment(youngColor),
    parsePigment(color),
    smoothStep(0.35, 0.9, pose.age)
  );
  // The warm bounce light would turn white gills cream or pink, and gill colour is diagnostic.
  blendColor(mixed, COOL_WHITE, 0.6 * smoothStep(0.8, 0.9, Math.min(...mixed)));
  return mixed;
}

function getGillDepth({ model, capRadius }: Specimen, inward: number): number {
  const { kind, attachment } = model.hymenophore;
  if (kind === 'smooth' || kind === 'spines') return capRadius * 0.012 * Math.sin(Math.PI * inward);
  if (kind === 'ridges') return capRadius * 0.04 * Math.sin(Math.PI * inward) ** 0.6;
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

/** x, y and z are in cap radii, u is the inward position and v the distance from the edge in gill pitches. */
function createGillMaterial(specimen: Specimen): Material {
  const { hymenophore } = specimen.model;
  const color = getHymenophoreColor(specimen);
  const edgeColor = parseOptionalColor(hymenophore.edgeColor);
  const spotColor = parseOptionalColor(hymenophore.spots);
  const occlusionStrength = { gills: 1, ridges: 0.8, spines: 1.3, smooth: 0.25 }[hymenophore.kind];
  const apexColor = parseColor(specimen.model.stipe.colors[0]);
  const isDecurrent = hymenophore.attachment.endsWith('decurrent');
  return ({ x, y, z, u, v }, surface) => {
    const mottle = sampleFractalNoise(x + specimen.pose.noiseOffset, y, z, 3.2, 2);
    // Gills are thinner than a shadow-map texel, so the occlusion between them is analytic.
    const depth = hymenophore.kind === 'spines' ? 1 : smoothStep(0, 0.75, v);
    const apexWeight = isDecurrent ? smoothStep(0.8, 1, u) : 0;
    const occlusion = occlusionStrength * depth * smoothStep(-0.03, 0.08, u) * (1 - apexWeight);
    copyColor(surface.color, color);
    if (spotColor)
      blendColor(
        surface.color,
        spotColor,
        0.75 * smoothStep(0.3, 0.7, mottle + 0.4 * sampleNoise(x * 14, y, z * 14))
      );
    adjustDensity(surface.color, 0.14 * mottle + 0.5 * occlusion - 0.3);
    blendColor(surface.color, apexColor, apexWeight);
    scaleColor(surface.color, 1 - 0.1 * occlusion);
    if (edgeColor) blendColor(surface.color, edgeColor, smoothStep(0.3, 0.1, v));
    surface.translucency = 3 - 0.9 * occlusion - 1.8 * apexWeight;
    surface.specular = 0.01;
  };
}

/** One pleated grid for all gills or ridges. A short ridge joins its neighbour, which makes a fork. */
export function createGillMesh({ specimen, getAngle, angleFraction, detail }: PartContext): Mesh {
  const { model, capRadius, pose } = specimen;
  const { kind, spacing } = model.hymenophore;
  const hasForks = kind !== 'gills';
  // The gills of a fan spread over twice the distance.
  const shapeFactor = model.cap.shape === 'fan' ? 1.6 : model.cap.diameter < 4 ? 0.7 : 1;
  const sizeFactor = shapeFactor * (hasForks ? 0.75 : 1) * Math.min(1, 0.3 + detail);
  const gillCount = LENGTHS.length * Math.round(GROUP_COUNTS[spacing] * sizeFactor * angleFraction);
  const lengths = gillCount / angleFraction > 80 && !hasForks ? DENSE_LENGTHS : LENGTHS;
  const edgeHalfWidth = hasForks ? 0.17 : 0.05;

  const getLength = (index: number) => {
    const length = lengths[index % lengths.length];
    return length === 1
      ? 2
      : length + 0.3 * sampleNoise(index * 3.7, pose.noiseOffset, 0) + (hasForks ? 0.12 : 0);
  };
  function getGillOffset(index: number, inward: number): number {
    const meander =
      (hasForks ? 0.9 : 0.2) * sampleSmoothNoise(index * 0.31, inward * 2.4, pose.noiseOffset);
    if (!hasForks || index % 4 === 0) return index + meander;
    const parentIndex = index % 4 === 2 ? index - 2 : index - 1;
    const merging = smoothStep(getLength(index) - 0.28, getLength(index), inward);
    return interpolateLinear(index + meander, getGillOffset(parentIndex, inward), merging);
  }

  const columnCount = gillCount * COLUMNS_PER_GILL;
  const material = createGillMaterial(specimen);
  return createGridMesh(
    { columnCount, rowCount: ROW_COUNT, material, occluderStride: 0 },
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
        (1 - extent) * Math.min(hasForks ? 0.8 : 2, getGillDepth(specimen, inward) / pitch + 0.5);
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

import { adjustDensity, copyColor, parseColor, type Color } from '../../core/color';
import { sampleRange, sampleSpline, smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleSmoothNoise } from '../../core/noise';
import { applySoil } from '../../materials/soil';
import { mergeMeshes } from '../../render/merge-meshes';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createTissueMaterial, type PartContext } from './part';
import { createProjectionMesh } from './projections';
import { getBulbHeight } from './stipe-profile';

/** Radii from the base upwards, in stipe radii, and the height, in bulb heights. */
const SAC_OUTLINES = {
  sac: { radii: [0.1, 1.9, 2.3, 2.3, 2.15, 2.15, 2.5], height: 1.35 },
  sheath: { radii: [0.1, 1.4, 1.65, 1.65, 1.6, 1.65, 2.05], height: 1.55 }
};
const VOLVA_COLOR = '#ece9db';

function createVolvaMaterial(color: Color, height: number): Material {
  return ({ x, y, z, v }, surface) => {
    const crease = sampleFractalNoise(x, y * 0.45, z, 1.3, 3);
    copyColor(surface.color, color);
    adjustDensity(surface.color, 0.3 * crease + 0.55 * smoothStep(0.12, 0.03, v));
    surface.height = -0.07 * crease;
    surface.translucency = 1.4;
    applySoil(surface, x * 1.5, y * 1.5, z * 1.5, 0.06 + 0.65 * smoothStep(height * 0.6, 0, y));
  };
}

/** A sac with a lobed free limb. The first rows fold inwards, which gives the limb a thickness. */
function createSac(
  { specimen, getAngle, detail }: PartContext,
  kind: 'sac' | 'sheath',
  color: Color
): Mesh {
  const { stipeRadius, stipeHeight, pose } = specimen;
  const { radii } = SAC_OUTLINES[kind];
  const height = getBulbHeight(stipeRadius, stipeHeight) * SAC_OUTLINES[kind].height;
  const options = {
    columnCount: Math.round(96 * detail),
    rowCount: 30,
    occluderStride: 2,
    isTwoSided: true
  };
  return createGridMesh({ ...options, material: createVolvaMaterial(color, height) }, (u, v) => {
    const angle = getAngle(u);
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const lobe =
      0.8 * Math.abs(Math.sin(1.5 * angle + Math.sin(pose.noiseOffset))) ** 0.6 -
      0.55 +
      0.4 * sampleSmoothNoise(sine * 1.3, pose.noiseOffset, cosine * 1.3) +
      0.12 * sampleFractalNoise(sine, pose.noiseOffset, cosine, 3, 2);
    const level = 1 - Math.abs(v - 1 / 15) / (14 / 15);
    const y = height * level * (1 + 0.33 * lobe * level);
    const crumple = 0.13 * sampleSmoothNoise(sine * 1.8, y * 0.5 + pose.noiseOffset, cosine * 1.8);
    const outline = stipeRadius * sampleSpline(radii, y / height / 1.15) * (1 + level * crumple);
    const radius =
      Math.max(outline, specimen.getStipeRadius(y) * 1.18) -
      stipeRadius * 0.22 * smoothStep(0.1, 0.02, v);
    return {
      position: specimen.getStipePosition([radius, y - 0.05 * stipeRadius], angle),
      attributes: [radius * sine + pose.noiseOffset, y, radius * cosine, angle, v]
    };
  });
}

/** Rows of veil tissue around the bulb: separate warts, or overlapping ones that form a collar. */
function createGirdles(
  { specimen, getAngle, angleFraction, random }: PartContext,
  isCollar: boolean,
  color: Color
): Mesh[] {
  const { stipeRadius, stipeHeight } = specimen;
  const material = createTissueMaterial(color);
  const length = Math.round((isCollar ? 60 : 24) * angleFraction);
  return (isCollar ? [0.8] : [0.62, 0.9, 1.18]).flatMap((level) =>
    Array.from({ length }, (_, index) => {
      const angle = getAngle((index + 0.6 * random()) / length);
      const jitter = isCollar ? 0.04 * Math.sin(angle + 1) : sampleRange(random, -0.04, 0.04);
      const y = getBulbHeight(stipeRadius, stipeHeight) * (level + jitter);
      const distance = specimen.getStipeRadius(y);
      const radius = stipeRadius * (isCollar ? 0.3 : sampleRange(random, 0.16, 0.3));
      const base = specimen.getStipePosition([distance, y], angle);
      const tip = specimen.getStipePosition(
        [distance + radius * 0.9, y + radius * (isCollar ? 1.7 : 0.6)],
        angle
      );
      return createProjectionMesh({ kind: 'wart', base, tip, radius, material });
    })
  );
}

export function createVolvaMeshes(context: PartContext): Mesh[] {
  const { volva, volvaColor = VOLVA_COLOR } = context.specimen.model.stipe;
  if (!volva) return [];
  const color = parseColor(volvaColor);
  if (volva === 'sac' || volva === 'sheath') return [createSac(context, volva, color)];
  return mergeMeshes(createGirdles(context, volva === 'collar', color));
}

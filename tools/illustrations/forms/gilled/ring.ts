import { adjustDensity, copyColor, parseColor, type Color } from '../../core/color';
import {
  addScaled,
  interpolateLinear,
  sampleRange,
  sampleSpline,
  smoothStep
} from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleSmoothNoise } from '../../core/noise';
import { mergeMeshes } from '../../render/merge-meshes';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createTissueMaterial, type PartContext } from './part';
import type { Specimen } from './specimen';

/** Cross-sections from the upper attachment, in ring units: distance from the stipe and drop. */
const RING_OUTLINES = {
  skirt: { flares: [0, 0.2, 0.44, 0.62, 0.72], drops: [0, 0.42, 0.85, 1.3, 1.75], folding: 0.24 },
  band: { flares: [0, 0.25, 0.45, 0.55, 0.56], drops: [0, 0.1, 0.26, 0.48, 0.7], folding: 0.16 },
  double: {
    flares: [0, 0.6, 0.95, 0.62, 0.9, 0.5, 0],
    drops: [0, 0.06, 0.26, 0.48, 0.76, 0.95, 1.05],
    folding: 0.14
  },
  sheath: {
    flares: [0, 0.5, 0.72, 0.36, 0.14, 0.07, 0],
    drops: [0.2, -0.1, -0.15, 0.25, 0.8, 1.6, 2.6],
    folding: 0.16
  }
};
const VEIL_COLOR = '#efeee2';
const VEIL_RUPTURE_AGE = 0.25;

/** Height of the upper attachment of the ring above the stipe base. */
export function getRingY({ stipeHeight, getCuticle, model }: Specimen): number {
  const exposedHeight = stipeHeight + Math.min(0, getCuticle(1)[1]);
  return exposedHeight * (model.cap.shape === 'cylindrical' ? 0.6 : 0.8);
}

function createMembraneMaterial(color: Color): Material {
  return ({ x, y, z, u, v }, surface) => {
    const mottle = sampleFractalNoise(x, y, z, 2.2, 2);
    const striation = sampleNoise(u * 12, v * 0.7, 0);
    copyColor(surface.color, color);
    adjustDensity(
      surface.color,
      0.05 + 0.22 * mottle + 0.25 * striation + 0.35 * smoothStep(0.8, 1, v)
    );
    surface.height = 0.008 * striation + 0.02 * mottle;
    surface.translucency = 1.8;
  };
}

function createRing(
  { specimen, getAngle, detail }: PartContext,
  kind: keyof typeof RING_OUTLINES,
  color: Color
): Mesh {
  const { flares, drops, folding } = RING_OUTLINES[kind];
  const { noiseOffset } = specimen.pose;
  const ringY = getRingY(specimen);
  const unit = Math.min(specimen.stipeRadius * 0.75 + 0.22, ringY * 0.2);
  const options = {
    columnCount: Math.round(96 * detail),
    rowCount: 18,
    occluderStride: 3,
    isTwoSided: true
  };
  return createGridMesh({ ...options, material: createMembraneMaterial(color) }, (u, v) => {
    const angle = getAngle(u);
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const fold =
      1.2 * sampleSmoothNoise(sine * 1.4 + noiseOffset, v * 0.9, cosine * 1.4) +
      0.8 * sampleSmoothNoise(sine * 4.5, v * 0.7, cosine * 4.5);
    const tear =
      0.25 * sampleSmoothNoise(sine + noiseOffset, 2, cosine) +
      0.12 * sampleNoise(sine * 4, 5, cosine * 4);
    const y =
      ringY +
      unit *
        (0.15 * sampleSmoothNoise(sine, noiseOffset, cosine) - sampleSpline(drops, v) * (1 + tear));
    const radius =
      specimen.getStipeRadius(y) * 1.02 +
      unit * sampleSpline(flares, v) * (1 + 1.3 * folding * fold);
    return {
      position: specimen.getStipePosition([radius, y], angle),
      attributes: [radius * sine, y, radius * cosine, angle, v]
    };
  });
}

/** Point of a partial veil stretched from the cap margin (progress 0) to the stipe (1). */
function getVeilPosition(specimen: Specimen, angle: number, progress: number, stipeY: number) {
  const start = specimen.getCapPosition(specimen.getCuticle(1.06), angle);
  const end = specimen.getStipePosition([specimen.getStipeRadius(stipeY), stipeY], angle);
  return addScaled(start, addScaled(end, start, -1), progress);
}

function createClosedVeil({ specimen, getAngle }: PartContext, color: Color): Mesh {
  const stipeY = getRingY(specimen) * 1.12;
  return createGridMesh(
    { columnCount: 48, rowCount: 4, material: createMembraneMaterial(color) },
    (u, v) => {
      const position = getVeilPosition(specimen, getAngle(u), v, stipeY);
      return { position, attributes: [...position, getAngle(u), v * 0.7] };
    }
  );
}

function createCortina({ specimen, getAngle, angleFraction, random }: PartContext): Mesh[] {
  const material = createTissueMaterial(parseColor('#e6dac6'));
  const length = Math.round(interpolateLinear(260, 90, specimen.pose.age / 0.6) * angleFraction);
  return Array.from({ length }, () => {
    const [angle, twist] = [getAngle(random()), sampleRange(random, -0.2, 0.2)];
    const stipeY = getRingY(specimen) * sampleRange(random, 0.9, 1.08);
    return createGridMesh(
      { columnCount: 1, rowCount: 2, material, occluderStride: 0, isTwoSided: true },
      (u, v) => {
        const position = getVeilPosition(
          specimen,
          angle + twist * v + u * (0.005 + 0.009 * v),
          v,
          stipeY
        );
        position[1] += 0.008 * u;
        return { position, attributes: [...position, u, -0.2] };
      }
    );
  });
}

export function createRingMeshes(context: PartContext): Mesh[] {
  const { model, pose } = context.specimen;
  const { ring, ringColor = VEIL_COLOR } = model.stipe;
  if (!ring || ring === 'zone') return [];
  if (ring === 'cortina') return pose.age < 0.6 ? mergeMeshes(createCortina(context)) : [];
  const color = parseColor(ringColor);
  return [
    pose.age < VEIL_RUPTURE_AGE
      ? createClosedVeil(context, color)
      : createRing(context, ring, color)
  ];
}

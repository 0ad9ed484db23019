import { adjustDensity, blendColor, copyColor, parseColor } from '../../core/color';
import { smoothStep, TAU, type Random, type Vector3 } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleSmoothNoise } from '../../core/noise';
import { mergeMeshes } from '../../render/merge-meshes';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createLog } from '../../scene/wood';
import type { BaseLocator } from './layouts';
import type { Model } from './model';

export interface Substrate {
  locateBase: BaseLocator;
  /** Meshes that bear stipes up to halfWidth from the centre. */
  createMeshes(halfWidth: number): Mesh[];
}

/** Colour of the mass and of its fibres: straw, ash, or the gills of a decayed host. */
const MOUND_COLORS: Record<string, [string, string]> = {
  dung: ['#664a2a', '#b39a5e'],
  burnt: ['#262220', '#6f6a64'],
  fungus: ['#2f2620', '#5a4a3a']
};
const MOUND_HEIGHT = 3.6;
const CONE_RADIUS = 1.9;
const CONE_SCALE_COUNT = 130;
const CONE_COLOR = parseColor('#8a6038');

function createMound([color, fiberColor]: [string, string], halfWidth: number): Mesh {
  const [massColor, strandColor] = [parseColor(color), parseColor(fiberColor)];
  const material: Material = ({ x, y, z }, surface) => {
    const grain = sampleFractalNoise(x, y, z, 1.2, 4, 0.8);
    const fiber = smoothStep(0.3, 0.7, sampleNoise(x * 1.2 + 3 * grain, y * 7 + x * 2, z * 5));
    copyColor(surface.color, massColor);
    adjustDensity(surface.color, 0.4 * grain);
    blendColor(surface.color, strandColor, 0.6 * fiber);
    surface.height = 0.12 * grain + 0.04 * fiber;
  };
  return createGridMesh({ columnCount: 96, rowCount: 32, material }, (u, v) => {
    const radius = Math.sin((v * Math.PI) / 2);
    const [x, z] = [
      radius * Math.sin(u * TAU) * (halfWidth + 2.5),
      radius * Math.cos(u * TAU) * 4.4
    ];
    const lump = 1 + 0.13 * sampleSmoothNoise(x * 0.5, v * 3, z * 0.5);
    const position: Vector3 = [
      x * lump,
      MOUND_HEIGHT * lump * Math.sqrt(Math.max(0, 1 - radius ** 3)),
      z * lump
    ];
    return { position, attributes: [...position, u, v] };
  });
}

/** A conifer cone that lies along x: overlapping scales in a golden-angle spiral. */
function createCone(halfLength: number): Mesh[] {
  const material: Material = ({ x, y, z, v }, surface) => {
    copyColor(surface.color, CONE_COLOR);
    adjustDensity(surface.color, 0.75 - 1.05 * v + 0.3 * sampleNoise(x, y * 5, z * 5));
  };
  const scales = Array.from({ length: CONE_SCALE_COUNT }, (_, index) =>
    createGridMesh(
      { columnCount: 6, rowCount: 4, material, occluderStride: 2, isTwoSided: true },
      (u, v) => {
        const along = (index / CONE_SCALE_COUNT) * 0.86 + 0.16 * v * (1 - 1.5 * (u - 0.5) ** 2);
        const angle = index * 2.39996 + (u - 0.5) * (1.25 - 0.4 * v);
        const radius =
          CONE_RADIUS * Math.sin(Math.PI * (0.02 + 0.95 * along) ** 0.8) ** 0.5 * (0.55 + 0.5 * v);
        const position: Vector3 = [
          (2 * along - 1) * halfLength,
          CONE_RADIUS + radius * Math.cos(angle),
          radius * Math.sin(angle)
        ];
        return { position, attributes: [...position, u, v] };
      }
    )
  );
  return mergeMeshes(scales);
}

/** kind is an answer of the substrate criterion; groundY is the height of the soil. */
export function createSubstrate(
  kind: string,
  model: Model,
  groundY: number,
  random: Random
): Substrate {
  if (kind === 'wood') {
    const radius = Math.min(2.8, 1.3 + 0.3 * model.capRadius);
    return {
      locateBase: (x, z) => [
        x,
        radius * 1.62 - 0.07 * z * z - 0.6 * model.stipeRadius,
        0.15 * radius * z - 0.16 * x
      ],
      createMeshes: (halfWidth) =>
        createLog(
          { position: [0, 0, 0], radius, length: Math.max(15, 2 * halfWidth + 6), yaw: 0.16 },
          random
        ).meshes
    };
  }
  if (kind === 'cone')
    return {
      locateBase: (x, z) => [x, CONE_RADIUS * 1.1, 0.25 * z],
      createMeshes: (halfWidth) => createCone(Math.max(5.5, halfWidth + 2))
    };
  if (kind in MOUND_COLORS)
    return {
      locateBase: (x, z) => [x, MOUND_HEIGHT * 0.55, 0.8 * z],
      createMeshes: (halfWidth) => [createMound(MOUND_COLORS[kind], halfWidth)]
    };
  // A volva or a bulb is diagnostic, so it stays above the soil.
  const hasDiagnosticBase = model.stipe.volva || model.stipe.shape.endsWith('bulb');
  const rootDepth = model.stipe.shape === 'rooting' ? 0.1 * model.stipeHeight : 0;
  const y = groundY - rootDepth - (hasDiagnosticBase ? 0.2 : 0.4) - 0.3 * model.stipeRadius;
  return { locateBase: (x, z) => [x, y, z], createMeshes: () => [] };
}

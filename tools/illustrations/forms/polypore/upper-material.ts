import {
  adjustDensity,
  blendColor,
  copyColor,
  parseColor,
  sampleGradient,
  type Color
} from '../../core/color';
import { smoothStep } from '../../core/math';
import {
  sampleFractalNoise,
  sampleNoise,
  sampleRotatedNoise,
  sampleVoronoi
} from '../../core/noise';
import type { PolyporeMorphology } from '../../morphology/polypore-forms';
import type { Material } from '../../render/mesh';
import { parseGradient } from '../solid/skin-material';

const FINISHES = {
  matt: { fibers: 0.2, grain: 1, sheen: 0.05 },
  velvety: { fibers: 0.3, grain: 1.3, sheen: 0.28 },
  hairy: { fibers: 1.5, grain: 2.2, sheen: 0.4 },
  fibrous: { fibers: 1.7, grain: 1, sheen: 0.12 },
  lacquered: { fibers: 0.6, grain: 1, sheen: 0 },
  scaly: { fibers: 0.4, grain: 1, sheen: 0.05 },
  cracked: { fibers: 0.1, grain: 1, sheen: 0.08 },
  rough: { fibers: 0.5, grain: 2.2, sheen: 0.05 }
};

/** Upper surface of a pileus. u is the angle about the attachment; v runs from it (0) to the margin (1). */
export function createUpperMaterial(
  morphology: PolyporeMorphology,
  width: number,
  seed: number
): Material {
  const { zones = 0, surface: finishName = 'matt' } = morphology;
  const finish = FINISHES[finishName];
  const stops = parseGradient(morphology.colors);
  const marginColor = morphology.marginColor && parseColor(morphology.marginColor);
  const scaleColor = morphology.scaleColor && parseColor(morphology.scaleColor);
  const zoneColor: Color = [0, 0, 0];

  return (point, surface) => {
    const { color } = surface;
    const { u, v } = point;
    const x = point.x / width + seed,
      y = point.y / width,
      z = point.z / width;
    const mottle = sampleFractalNoise(x, y, z, 3.2, 4, 0.66);
    const grain = sampleFractalNoise(x, y, z, 46, 2, 0.9);
    const lump = sampleRotatedNoise(x, y, z, 11);
    const fiber =
      (0.6 * sampleNoise(u * 13 + lump * 0.3, v * 3, seed) +
        sampleNoise(u * 48 + lump, v * 13, seed)) *
      smoothStep(0, 0.3, v);
    const ring = v + 0.016 * mottle + 0.006 * lump + 0.005 * fiber * finish.fibers;
    const band = sampleNoise(ring * 9, seed, 0.5);
    const line = sampleNoise(ring * 30, seed, 7.5);

    sampleGradient(color, stops, v + 0.18 * mottle);
    copyColor(zoneColor, stops[Math.floor(ring * 13 + 1.6 * band + stops.length) % stops.length]);
    blendColor(color, zoneColor, 0.8 * zones * zones);
    adjustDensity(
      color,
      0.08 +
        0.4 * mottle -
        0.12 * lump +
        0.12 * grain * finish.grain +
        0.2 * fiber * finish.fibers +
        zones * (0.45 * band + 0.35 * line)
    );
    let height =
      0.016 * mottle +
      0.005 * lump * finish.grain +
      0.0009 * grain * finish.grain +
      0.005 * v * sampleNoise(u * 5 + 0.3 * lump, v * 1.5, seed) +
      0.0011 * fiber * finish.fibers +
      zones * (0.005 * band + 0.0012 * line);

    if (finishName === 'scaly') {
      const row = v ** 0.9 * 12 + 0.3 * mottle + 0.3 * fiber;
      const cell = sampleVoronoi(u * 5.5 + 0.25 * lump, row, 0.55);
      const scale = smoothStep(
        0.16 + 0.22 * v,
        0.4 + 0.22 * v,
        cell.edgeDistance + 0.2 * fiber + 0.2 * (cell.cellValue - 0.5)
      );
      if (scaleColor) blendColor(color, scaleColor, scale * (0.78 + 0.35 * fiber));
      else adjustDensity(color, 0.8 * scale);
      height += 0.0025 * scale;
    } else if (finishName === 'cracked') {
      const cell = sampleVoronoi(x * 13 + 0.4 * lump, z * 13 + 0.12 * grain, 1);
      const crack =
        smoothStep(0.17, 0.04, cell.edgeDistance) * smoothStep(1, 0.45, v + 0.6 * mottle);
      if (scaleColor) blendColor(color, scaleColor, crack);
      else adjustDensity(color, 1.1 * crack);
      height -= 0.003 * crack;
    }
    if (marginColor)
      blendColor(color, marginColor, 0.95 * smoothStep(0.88, 0.985, ring + 0.03 * mottle));
    surface.height = height * width;
    surface.sheen = finish.sheen * (1 + zones * band);
    surface.translucency = 0.35;
    if (finishName === 'lacquered') {
      surface.specular = 0.3 * (1 + 0.6 * mottle + 0.4 * grain);
      surface.roughness = 0.25;
    }
  };
}

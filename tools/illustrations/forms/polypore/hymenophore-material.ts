import {
  adjustDensity,
  blendColor,
  copyColor,
  mixColors,
  parseColor,
  type Color
} from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../../core/noise';
import type { PolyporeMorphology } from '../../morphology/polypore-forms';
import type { Material } from '../../render/mesh';
import type { SpecimenOptions } from '../solid/model';
import { sampleMaze } from '../solid/patterns';

/** Finer pores than this fraction of the cap width would not survive encoding. */
const MINIMUM_PITCH_RATIO = 1 / 160;

/** Underside of a pileus, with the input of the upper material. */
export function createHymenophoreMaterial(
  morphology: PolyporeMorphology,
  width: number,
  { seed, isCloseUp }: SpecimenOptions
): Material {
  const { kind } = morphology.hymenophore;
  const isCoarse = kind === 'maze' || kind === 'plates';
  const { poreSize = isCoarse ? 0.2 : 0.03, ...colors } = morphology.hymenophore;
  const mouthColor = parseColor(colors.color);
  const marginColor = parseColor(morphology.marginColor ?? colors.color);
  const interiorColor = mixColors(
    mouthColor,
    parseColor(colors.tubeColor ?? colors.color),
    0.3
  ).map((value) => value ** 3.2 * 0.7) as Color;
  const bruiseColor = isCloseUp && colors.bruiseColor && parseColor(colors.bruiseColor);
  const pitch = Math.max(poreSize, width * MINIMUM_PITCH_RATIO);
  const angularity = smoothStep(0.04, 0.16, poreSize);

  return ({ x, z, u, v }, surface) => {
    const { color } = surface;
    const mottle = sampleFractalNoise(x / width + seed, 0, z / width, 5, 4);
    const warp = sampleNoise((x / pitch) * 0.17, 3, (z / pitch) * 0.17);
    const grain = sampleNoise((x / pitch) * 1.1, 14, (z / pitch) * 1.1);
    let opening = 0;
    if (kind === 'pores') {
      const cell = sampleVoronoi(
        (x / pitch) * (1 - 0.3 * angularity) + 0.4 * warp,
        (z / pitch) * 1.1 - 0.3 * warp + 0.08 * grain,
        0.6 + 0.3 * angularity
      );
      const circle = smoothStep(0.42 + 0.16 * cell.cellValue, 0.12, cell.centerDistance);
      opening =
        smoothStep(0.05, 0.52, cell.edgeDistance + 0.1 * grain) *
        (circle + (1 - circle) * angularity) *
        (0.6 + 0.4 * cell.cellValue);
    } else if (kind === 'maze') {
      const wave = sampleMaze(
        (u * width * (0.3 + 0.5 * v)) / pitch + 0.9 * warp + seed,
        (v * width * 0.36) / pitch + 1.5 * mottle
      );
      opening = smoothStep(-0.45, 0.3, wave);
    } else if (kind === 'plates') {
      const phase = (Math.PI * u * width * 0.55) / pitch + 0.5 * warp;
      // Every second plate starts part of the way to the margin.
      const shortWeight = smoothStep(0.45, 0.6, v + 0.2 * Math.sin(phase * 0.37 + seed));
      const crest = Math.max(Math.cos(phase), -Math.cos(phase) * shortWeight);
      opening = smoothStep(0.9, 0.45, crest);
    } else if (kind === 'wrinkles') {
      opening = 0.5 * smoothStep(0, 0.9, Math.abs(sampleMaze(u * 11 + mottle + seed, v * 13)));
    }
    opening *= smoothStep(0.99, 0.93, v);
    copyColor(color, mouthColor);
    blendColor(color, marginColor, 0.7 * smoothStep(0.9, 1, v));
    adjustDensity(color, 0.28 * mottle + 0.08 * warp + 0.08 * grain + 0.2 * smoothStep(0.5, 0, v));
    // At a distance unresolved pores would only darken the surface.
    blendColor(color, interiorColor, opening * (isCloseUp || isCoarse ? 0.9 : 0.45));
    if (bruiseColor) {
      const distance =
        Math.hypot((u - 0.12) / 0.17, (v - 0.68) / 0.07) + 0.9 * mottle + 0.45 * warp + 0.3 * grain;
      blendColor(color, bruiseColor, 0.8 * smoothStep(1.6, 0, distance) * (1 - 0.4 * opening));
    }
    surface.height = pitch * (-0.24 * opening + 0.25 * warp) + width * 0.014 * mottle;
    surface.specular = 0.015;
    surface.translucency = isCloseUp ? 0.8 : 2;
  };
}

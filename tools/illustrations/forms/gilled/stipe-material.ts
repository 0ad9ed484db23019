import { adjustDensity, blendColor, parseColor, sampleGradient } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../../core/noise';
import { applySoil } from '../../materials/soil';
import type { Material } from '../../render/mesh';
import { parseGradient, parseOptionalColor } from './part';
import { getRingY } from './ring';
import type { Specimen } from './specimen';

const RUST_COLOR = '#96582c';

/** u is the angle; v runs from 0 at the apex to 1 at the base. */
export function createStipeMaterial(specimen: Specimen): Material {
  const { model, pose, stipeRadius, stipeHeight } = specimen;
  const { stipe } = model;
  const colors = parseGradient(stipe.colors);
  const [bands, scales, dots, fibrils, pits, mycelium] = [
    stipe.bands,
    stipe.scales,
    stipe.dots,
    stipe.fibrils,
    stipe.pits,
    stipe.mycelium
  ].map(parseOptionalColor);
  const hasTrace = stipe.ring === 'zone' || (stipe.ring === 'cortina' && pose.age > 0.3);
  const traceColor = hasTrace ? parseColor(stipe.ringColor ?? RUST_COLOR) : undefined;
  const ringPosition = stipe.ring ? 1 - getRingY(specimen) / stipeHeight : 0.12;
  const viscidity = Number(stipe.features.includes('viscid'));
  const velvet = Number(stipe.features.includes('velvety'));
  const isBelted = stipe.features.includes('belted');
  // Markings scale with the stipe, down to the smallest size that remains visible.
  const unit = Math.max(0.3, stipeRadius ** 0.75);
  const soilHeight = Math.min(stipeHeight * 0.3, 0.8 + stipeRadius * 1.4);

  return (point, surface) => {
    const { color } = surface;
    const { u, v } = point;
    const [x, y, z] = [point.x / unit + pose.noiseOffset, point.y / unit, point.z / unit];
    const arc = (u * stipeRadius) / unit;
    const mottle = sampleFractalNoise(x, y * 0.4, z, 0.6, 3, 0.7);
    const fiber =
      sampleNoise(arc * 4 + mottle * 0.3, y * 0.22, pose.noiseOffset) +
      0.7 * sampleNoise(arc * 11, y * 0.7, 4);
    const warp = sampleNoise(x * 2.2, y * 1.8, z * 2.2);
    const grain = sampleNoise(arc * 13, y * 10, 11);
    const belowRing = smoothStep(ringPosition - 0.02, ringPosition + 0.06, v);

    sampleGradient(color, colors, v + 0.1 * mottle + 0.03 * fiber);
    adjustDensity(
      color,
      0.08 + 0.24 * mottle + 0.13 * fiber + 0.06 * warp + (0.06 + 0.3 * velvet) * grain
    );
    let height = 0.011 * fiber * (1 - velvet) + 0.04 * mottle + (0.0015 + 0.008 * velvet) * grain;
    if (fibrils)
      blendColor(
        color,
        fibrils,
        0.8 * smoothStep(-0.1, 0.7, fiber + 0.4 * mottle) * smoothStep(0, 0.25, v)
      );
    if (bands) {
      const zigzag = Math.abs(sampleNoise(arc * 3.2, y * 0.7, 1));
      const pattern = isBelted
        ? Math.sin(32 * v + 1.5 * zigzag) - 0.6
        : sampleNoise(arc * 0.9, y * 3.6 + 1.3 * zigzag, pose.noiseOffset);
      const band = pattern + 0.25 * grain + 0.15 * fiber;
      const weight = smoothStep(-0.18, 0.25, band) * belowRing;
      blendColor(color, bands, 0.88 * weight);
      height += 0.012 * weight;
    }
    if (scales) {
      const weight = smoothStep(0.1, 0.5, warp + 0.5 * grain) * belowRing;
      blendColor(color, scales, 0.6 * weight);
      height += 0.03 * weight;
    }
    if (dots) {
      const distance = sampleVoronoi(arc * 5.5, y * 5 + warp, 1).centerDistance + 0.15 * grain;
      blendColor(color, dots, 0.9 * smoothStep(0.38, 0.16, distance) * smoothStep(0.65, 0.25, v));
    }
    if (pits) {
      const cell = sampleVoronoi(arc * 1.7 + 0.2 * warp, y * 1.05 + pose.noiseOffset, 0.9);
      const size = 0.12 + 0.3 * cell.cellValue;
      const pit =
        smoothStep(size + 0.04, size - 0.08, cell.centerDistance) * smoothStep(0.05, 0.15, v);
      blendColor(color, pits, 0.9 * pit);
      height -= 0.04 * pit;
    }
    if (traceColor) {
      const distance =
        (Math.abs(v - ringPosition) * stipeHeight) / unit + 0.3 * fiber + 0.2 * warp + 0.2 * grain;
      blendColor(color, traceColor, (0.75 + 0.4 * grain) * smoothStep(0.65, 0, distance));
    }
    surface.height = height * unit;
    surface.specular = 0.05 + 0.35 * viscidity - 0.04 * velvet;
    surface.roughness = 0.7 - 0.45 * viscidity;
    surface.sheen = 0.25 * velvet;
    surface.translucency = 1.25;
    if (mycelium)
      blendColor(color, mycelium, smoothStep(0.78, 0.9, v + 0.05 * fiber + 0.05 * grain));
    applySoil(
      surface,
      point.x * 1.6,
      point.y * 1.6,
      point.z * 1.6,
      0.85 * smoothStep(soilHeight, 0, point.y)
    );
  };
}

import { adjustDensity, blendColor, parseColor, sampleGradient, type Color } from '../core/color';
import { interpolateLinear, smoothStep } from '../core/math';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../core/noise';
import type { Shape } from '../fungus/shape';
import type { Material } from '../render/mesh';
import { applySoil } from './soil';

/** Centimetres; a finer reticulum does not survive encoding. */
const MINIMUM_CELL_SIZE = 0.14;

/** A reticulum counts as darker than the stipe apex when its green channel is this much lower. */
const DARK_RETICULUM_DIFFERENCE = 0.1;

/** Stipe material. u is the angle about the axis; v runs from 0 at the apex to 1 at the base. */
export function createStipeMaterial(shape: Shape): Material {
  const { stipe } = shape.morphology;
  const { reticulum, dots, scabers, streaks, bands } = stipe;
  const colors = stipe.colors.map(parseColor);
  const reticulumColors = reticulum?.colors.map(parseColor);
  const dotColor = dots && parseColor(dots.color);
  const scaberColor = scabers && parseColor(scabers.color);
  const streakColor = streaks && parseColor(streaks.color);
  const bandColor = bands && parseColor(bands.color);
  const myceliumColor = stipe.myceliumColor && parseColor(stipe.myceliumColor);
  const lineColor: Color = [0.5, 0.5, 0.5];
  const cellSize = Math.max(reticulum?.cellSize ?? 0, MINIMUM_CELL_SIZE);
  const contrastSign =
    reticulumColors && reticulumColors[0][1] < colors[0][1] - DARK_RETICULUM_DIFFERENCE ? -1 : 1;
  const growth = interpolateLinear(0.75, 1, shape.age);

  return (point, surface) => {
    const { color } = surface;
    const { y, z, u, v } = point;
    const x = point.x + shape.noiseOffset;
    const arc = (u * shape.apexRadius) / growth;
    const length = (v * shape.apexY) / growth;
    const mottle = sampleFractalNoise(x, y * 0.5, z, 0.55, 4, 0.7);
    const fiber =
      sampleNoise(u * 5 + mottle * 0.3, y * 0.3, shape.noiseOffset) +
      0.7 * sampleNoise(arc * 11, y * 0.9, 4);
    const warpX = sampleNoise(x * 1.9, y * 1.4, z * 1.9),
      warpY = sampleNoise(x * 5.5, y * 4.5 + 8, z * 5.5);
    const grain = sampleNoise(arc * 22, y * 15, 11);

    sampleGradient(color, colors, v + 0.16 * mottle + 0.03 * fiber);
    adjustDensity(color, 0.28 * mottle + 0.11 * fiber + 0.09 * warpY + 0.08 * warpX + 0.07 * grain);
    if (streaks && streakColor)
      blendColor(
        color,
        streakColor,
        streaks.strength * smoothStep(-0.1, 0.8, fiber + 0.5 * mottle) * smoothStep(0.08, 0.45, v)
      );
    surface.height = 0.011 * fiber + 0.06 * mottle + 0.004 * warpY + 0.008 * warpX + 0.0015 * grain;
    surface.specular = 0.04;
    surface.translucency = 0.7;

    if (reticulum && reticulumColors) {
      // The logarithm lengthens the meshes from the apex downwards.
      const row =
        (Math.log(1 + Math.max(0, length) * 0.32) / 0.32 / cellSize) * 0.72 +
        0.3 * warpX +
        0.14 * warpY;
      const column = arc / cellSize + 0.45 * warpX + 0.16 * warpY + 0.04 * grain;
      const presence =
        smoothStep(reticulum.extent, reticulum.extent * 0.5, v + 0.22 * mottle) *
        smoothStep(0.97, 0.85, v);
      if (presence > 0) {
        const width = reticulum.lineWidth * (1.3 + 0.8 * warpY + 0.45 * grain);
        // A second sample, offset towards the key light, casts the shadow of the ridge; without it dark ridges read as cracks.
        const shadow = smoothStep(
          width * 1.5,
          0,
          sampleVoronoi(column - 0.14, row - 0.07, 0.9).edgeDistance
        );
        const cell = sampleVoronoi(column, row, 0.9);
        const ridge = smoothStep(width * (1.2 + 0.3 * reticulum.relief), 0, cell.edgeDistance);
        sampleGradient(lineColor, reticulumColors, v / reticulum.extent);
        // A reticulum of nearly the stipe's colour would vanish, so the difference is exaggerated.
        const concolority = smoothStep(0.22, 0.06, Math.abs(lineColor[1] - color[1]));
        adjustDensity(lineColor, 0.3 * grain - 0.55 * concolority * contrastSign);
        adjustDensity(color, presence * concolority * (0.22 * contrastSign + 0.3 * shadow));
        adjustDensity(
          color,
          presence * (0.12 * (cell.cellValue - 0.5) + 0.28 * reticulum.relief * shadow)
        );
        blendColor(color, lineColor, smoothStep(0, 0.7, ridge) * presence * (0.82 + 0.4 * warpX));
        surface.height += reticulum.relief * cellSize * 0.13 * ridge * presence;
        // A pale crest makes a dark ridge read as raised rather than as the gap between scales.
        adjustDensity(
          color,
          -0.55 * reticulum.relief * presence * smoothStep(0.55, 1, ridge) * (1 - 0.8 * shadow)
        );
        surface.sheen = 0.25 * ridge * presence;
      }
    }
    if (dots && dotColor) {
      const cell = sampleVoronoi(
        arc / dots.spacing + 0.6 * warpY,
        (length / dots.spacing) * 1.05 + warpX,
        1
      );
      const presence =
        smoothStep(dots.start - 0.08, dots.start + 0.14, v) *
        smoothStep(dots.end + 0.05, dots.end - 0.12, v);
      const density = dots.coverage * (0.8 + 0.55 * mottle + 0.3 * warpX) * presence;
      // Dots stay separate and density tints the background; merged dots leave gaps that read as a reticulum.
      const size = (0.12 + 0.14 * cell.cellValue + 0.17 * density) * presence;
      const dot =
        smoothStep(size + 0.15, size - 0.15, cell.centerDistance + 0.16 * grain) * presence;
      blendColor(color, dotColor, 0.45 * density * density);
      blendColor(color, dotColor, dot * 0.92);
      surface.height += dot * dots.spacing * 0.16;
    }
    if (scabers && scaberColor) {
      const row = Math.log(1 + Math.max(0, length) * 0.1) / 0.1 / scabers.spacing;
      const cellX = (arc / scabers.spacing) * 1.25 + 0.5 * warpX + 0.35 * warpY,
        cellY = row * 0.85 + 0.5 * warpY;
      const shadowDistance = sampleVoronoi(cellX - 0.25, cellY - 0.2, 1).centerDistance;
      const cell = sampleVoronoi(cellX, cellY, 1);
      const tuft = sampleNoise(arc * 34, y * 15, 2);
      const rib = sampleNoise(arc * 3.4 + 0.5 * warpX, y * 0.55, 6);
      const size =
        (0.13 + 0.26 * cell.cellValue + 0.24 * rib + 0.12 * mottle + 0.12 * (1 - shape.age)) *
        interpolateLinear(0.75, 1.1, smoothStep(0, 0.4, v));
      const distance = cell.centerDistance + 0.42 * tuft;
      const scaber = smoothStep(size + 0.2, size - 0.14, distance) * smoothStep(1, 0.88, v);
      adjustDensity(
        color,
        0.75 * smoothStep(size + 0.25, size - 0.1, shadowDistance) + 0.25 * smoothStep(0, 0.6, rib)
      );
      blendColor(color, scaberColor, scaber * (0.6 + 0.33 * cell.cellValue + 0.3 * grain));
      surface.height += 0.014 * scaber * (1 + tuft) + 0.04 * rib;
    }
    if (bandColor) {
      const band =
        sampleNoise(
          arc * 1.2,
          y * 3.4 + 1.6 * Math.abs(sampleNoise(arc * 2.8, y * 0.8, 1)),
          shape.noiseOffset
        ) +
        0.5 * warpY +
        0.2 * fiber;
      blendColor(color, bandColor, 0.6 * smoothStep(-0.2, 0.5, band) * smoothStep(0.2, 0.4, v));
      surface.height += 0.005 * band;
    }
    applySoil(
      surface,
      x * 1.4,
      y * 1.4,
      z * 1.4,
      smoothStep(0.68, 1.05, v) + 0.3 * smoothStep(0.93, 1, v)
    );
    if (myceliumColor)
      blendColor(
        color,
        myceliumColor,
        0.85 * smoothStep(0.78, 0.92, v + 0.07 * fiber + 0.06 * warpY + 0.04 * grain)
      );
  };
}

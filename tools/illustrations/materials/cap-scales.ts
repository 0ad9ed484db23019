import { adjustDensity, blendColor, parseColor } from '../core/color';
import { interpolateLinear, smoothStep } from '../core/math';
import { sampleNoise, sampleVoronoi } from '../core/noise';
import type { Shape } from '../fungus/shape';
import type { Material } from '../render/mesh';

/** Adds cap.scales to cuticle: fibrous tufts that rise to a dark tip and separate towards the margin. */
export function addCapScales(shape: Shape, cuticle: Material): Material {
  const { scales } = shape.morphology.cap;
  if (!scales) return cuticle;
  const scaleColor = parseColor(scales.color);
  const size = scales.size * interpolateLinear(0.6, 1, shape.age);

  return (point, surface) => {
    cuticle(point, surface);
    const radius = Math.sqrt(point.x * point.x + point.z * point.z) + 1e-6;
    const sine = point.x / radius;
    const cosine = point.z / radius;
    const arc = (point.v * shape.capRadius * 1.3) / size;
    const fiberFrequency = (4 * shape.capRadius) / size;
    const fiber = sampleNoise(sine * fiberFrequency, arc * 0.9, cosine * fiberFrequency);
    const warp = sampleNoise(sine * arc * 1.3, shape.noiseOffset, cosine * arc * 1.3);
    // Displacing the lookup along the radius frays the edge of each scale into fibres.
    const frayedArc = arc + 0.3 * fiber * smoothStep(0, 1.5, arc);
    const cell = sampleVoronoi(
      sine * frayedArc + 0.2 * warp + shape.noiseOffset,
      cosine * frayedArc - 0.2 * warp,
      1
    );
    const reach =
      0.36 + 0.2 * cell.cellValue + 0.2 * smoothStep(0.5, 0, point.v) + 0.1 * scales.relief;
    const tuft =
      smoothStep(reach + 0.12, 0, cell.centerDistance) * smoothStep(0, 0.3, cell.edgeDistance);
    blendColor(
      surface.color,
      scaleColor,
      0.12 + smoothStep(0, 0.65, tuft) * (0.65 + 0.25 * cell.cellValue)
    );
    adjustDensity(surface.color, 0.22 * fiber);
    surface.height += size * (0.42 * scales.relief * tuft + 0.025 * fiber);
    surface.specular *= 1 - tuft;
    surface.sheen *= 1 - 0.7 * tuft;
  };
}

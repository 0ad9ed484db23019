import {
  adjustDensity,
  blendColor,
  copyColor,
  parseColor,
  sampleGradient,
  scaleColor,
  type Color
} from '../core/color';
import { smoothStep } from '../core/math';
import { sampleFractalNoise, sampleNoise } from '../core/noise';
import type { Shape } from '../fungus/shape';
import type { FleshStain, FleshZone } from '../morphology/parts';
import type { Material } from '../render/mesh';
import { applySoil } from './soil';

const MAXIMUM_CUTICLE_BLUE = 0.6;

const ZONES: FleshZone[] = [
  'all',
  'cap',
  'subcuticle',
  'aboveTubes',
  'tubes',
  'apex',
  'stipe',
  'base'
];

/** The layer below the cap flesh; it is striated only when poreSize is given. */
interface CutHymenophore {
  color: string;
  tubeColor?: string;
  poreSize?: number;
}

function compileStain(stain: FleshStain, exposure: number) {
  return {
    zoneIndex: ZONES.indexOf(stain.zone),
    color: parseColor(stain.color),
    strength: stain.strength * exposure
  };
}

/** Cut face material. u is 1 on the cap face and 0 on the stipe face; exposure scales flesh.changes. */
export function createFleshMaterial(
  shape: Shape,
  exposure: number,
  hymenophore: CutHymenophore
): Material {
  const { cap, stipe, flesh } = shape.morphology;
  const fleshColor = parseColor(flesh.color);
  const cuticleColor = parseColor(cap.colors[cap.colors.length >> 1]);
  // A cuticle as pale as the background would leave the cap without an outline.
  scaleColor(cuticleColor, Math.min(1, MAXIMUM_CUTICLE_BLUE / cuticleColor[2]));
  const stipeColors = stipe.colors.map(parseColor);
  const tubeColor = parseColor(hymenophore.tubeColor ?? hymenophore.color);
  const mouthColor = parseColor(hymenophore.color);
  const tubeFrequency = hymenophore.poreSize ? 0.9 / hymenophore.poreSize ** 1.1 : 0.5;
  const stains = [
    ...flesh.pigments.map((stain) => compileStain(stain, 1)),
    ...flesh.changes.map((stain) => compileStain(stain, exposure))
  ];
  const weights = new Float64Array(ZONES.length);
  const cortexColor: Color = [0.5, 0.5, 0.5];
  const unit = cap.diameter / 13;

  return (point, surface) => {
    const { color } = surface;
    const { y } = point;
    const x = point.x * shape.mirrorSign;
    const radius = Math.abs(x);
    const stipeRadius = shape.getStipeRadius(y) + 1e-3;
    const stipeFraction = 1 - y / shape.apexY;
    const capWeight = smoothStep(
      shape.apexY - 1.5 * unit,
      shape.apexY + 0.8 * unit,
      y + Math.max(0, radius - stipeRadius) * 3
    );
    const cloud = sampleFractalNoise(
      x / unit + shape.noiseOffset,
      (y / unit) * 0.7,
      0,
      0.36,
      5,
      0.62
    );
    const grain = sampleFractalNoise(x / unit, y / unit, 3, 3.6, 2, 0.9);
    // Fibres follow the stipe outline and diverge in the cap.
    const flow =
      x /
      (0.6 * stipeRadius +
        0.4 * shape.apexRadius +
        (Math.max(0, y - shape.apexY + unit) ** 2 * 0.55) / unit);
    const fiber =
      (sampleNoise(flow * 5 + cloud * 0.4, (y / unit) * 0.25, 5) +
        0.8 * sampleNoise(flow * 17 + cloud, (y / unit) * 0.7, 9)) *
      (1 - 0.9 * capWeight);
    const bladeMark = sampleNoise(
      ((x * 0.5 + y) * 1.8) / unit,
      ((x - y * 0.5) * 0.12) / unit,
      shape.noiseOffset
    );
    const top = shape.getCapTop(radius);
    const slope = (shape.getCapTop(radius - 0.05) - top) / 0.05;
    const cuticleDepth =
      Math.min((top - y) / Math.sqrt(1 + slope * slope), shape.capRadius - radius) / unit;
    const floorDistance = (y - shape.getFleshFloor(radius)) / unit + 0.025 * grain + 0.09 * cloud;
    const isOutsideStipe =
      point.u > 0.5 && radius > shape.apexRadius && radius < shape.marginRadius;
    const tubeWeight = isOutsideStipe ? smoothStep(0.05, -0.05, floorDistance) : 0;
    const cortexDepth = point.u > 0.5 ? 9 : (stipeRadius - radius) / unit;
    const irregularity = 0.9 * cloud + 0.3 * fiber + 0.1 * grain;

    copyColor(color, fleshColor);
    adjustDensity(
      color,
      0.1 +
        0.24 * cloud +
        0.12 * fiber +
        0.05 * grain +
        0.45 * smoothStep(0.8, 0, cortexDepth) * (1 - capWeight) +
        0.3 *
          smoothStep(0.9, 0, floorDistance) *
          capWeight *
          smoothStep(0.5, 1.6, radius / shape.apexRadius)
    );
    surface.height =
      unit *
      (0.017 * fiber +
        0.006 * grain +
        0.14 * cloud +
        0.012 * bladeMark -
        0.07 * smoothStep(0.3, 0, Math.min(cuticleDepth, cortexDepth)));
    const lean = radius * (1 - (0.07 * (shape.marginY - y)) / unit);
    const tubePhase = lean * tubeFrequency * Math.sign(x);
    const tube =
      0.22 * Math.sin(tubePhase * 4.4 + 5 * sampleNoise(tubePhase * 0.3, y / unit, 7)) +
      0.6 * sampleNoise(tubePhase, (y / unit) * 1.3, 2);
    if (tubeWeight > 0) {
      blendColor(color, tubeColor, tubeWeight);
      surface.height += tubeWeight * unit * (0.016 * tube - 0.02);
    }

    const fleshWeight = 1 - tubeWeight;
    weights[0] =
      fleshWeight *
      smoothStep(
        -1.5,
        0.8,
        irregularity + 0.4 * capWeight + 0.5 * smoothStep(1.2, 0.2, cortexDepth)
      ) *
      smoothStep(1.15, 0.7, stipeFraction + 0.2 * irregularity);
    weights[1] = fleshWeight * capWeight * smoothStep(-1.4, 1, irregularity);
    weights[2] = fleshWeight * smoothStep(0.42 + 0.25 * cloud, 0, cuticleDepth);
    weights[3] =
      fleshWeight *
      smoothStep(1.2 + 0.8 * irregularity, 0, Math.abs(floorDistance)) *
      smoothStep(shape.apexRadius * 0.3, shape.apexRadius * 1.3, radius) *
      capWeight;
    weights[4] = tubeWeight * (0.9 + 0.3 * cloud);
    weights[5] =
      fleshWeight *
      smoothStep(0.42, 0.02, Math.abs(stipeFraction - 0.08) - 0.24 * irregularity) *
      smoothStep(-1.2, 0.4, irregularity);
    weights[6] = (1 - capWeight) * smoothStep(-0.2, 0.24, stipeFraction + 0.15 * irregularity);
    weights[7] = smoothStep(
      0.55,
      0.9,
      stipeFraction + 0.25 * irregularity + 0.12 * smoothStep(1, 0, cortexDepth) - 0.06
    );
    for (const stain of stains)
      blendColor(color, stain.color, stain.strength * weights[stain.zoneIndex]);
    adjustDensity(
      color,
      (0.1 * fiber + 0.07 * grain + 0.3 * cloud * exposure * Math.min(1, flesh.changes.length)) *
        fleshWeight +
        tubeWeight * (0.05 - 0.4 * tube + 0.3 * cloud + 0.25 * smoothStep(-0.5, 0, floorDistance))
    );

    blendColor(
      color,
      mouthColor,
      0.85 *
        tubeWeight *
        smoothStep(0.14, 0.02, (y - shape.getUnderside(radius)) / unit + 0.1 * tube)
    );
    if (point.u > 0.5)
      blendColor(color, cuticleColor, smoothStep(0.12, 0.04, cuticleDepth + 0.04 * grain));
    else if (y < shape.apexY) {
      sampleGradient(cortexColor, stipeColors, stipeFraction);
      adjustDensity(cortexColor, 0.4);
      blendColor(
        color,
        cortexColor,
        0.85 *
          smoothStep(0.12, 0, Math.min(cortexDepth, y / unit) + 0.06 * grain) *
          smoothStep(0, 0.05, stipeFraction)
      );
    }
    applySoil(
      surface,
      x * 1.4,
      y * 1.4,
      0,
      smoothStep(0.55, 0, Math.min(cortexDepth, y / unit)) * smoothStep(0.8, 1, stipeFraction)
    );
    surface.specular = 0.05 * (1 + grain);
    surface.translucency = 0.5;
  };
}

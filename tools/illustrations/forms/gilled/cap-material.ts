import { adjustDensity, blendColor, mixColors, parseColor, sampleGradient } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleRotatedNoise } from '../../core/noise';
import type { Material } from '../../render/mesh';
import { createCapPatterns, type CapSample } from './cap-patterns';
import { parseGradient, parseOptionalColor } from './part';
import type { Specimen } from './specimen';

const DRY_COLOR = parseColor('#ecdcb8');
const INK_COLOR = parseColor('#1c181a');

/** Number of radial lines of a striate margin, or of pleats of a grooved one. */
export function getStriaCount({ model }: Specimen): number {
  if (model.cap.features.includes('grooved')) return model.cap.diameter < 4 ? 22 : 64;
  return model.cap.diameter < 4 ? 38 : 96;
}

/** Profile position at which the striation starts: thin caps are lined almost to the centre. */
export function getStriaStart({ model }: Specimen): number {
  if (model.cap.diameter >= 4) return 0.62;
  return model.cap.features.includes('grooved') ? 0.2 : 0.35;
}

/** x, y and z are in cap radii, u is the angle and v the position on the cuticle. */
export function createCapMaterial(specimen: Specimen): Material {
  const { model, pose, capRadius } = specimen;
  const { features } = model.cap;
  const hasFeature = (feature: (typeof features)[number]) => Number(features.includes(feature));
  const [viscidity, velvet, granules] = [
    hasFeature('viscid'),
    hasFeature('velvety'),
    hasFeature('granular')
  ];
  const [wrinkles, hair] = [hasFeature('wrinkled'), hasFeature('hairy')];
  const hasGrooves = hasFeature('grooved');
  const striation =
    Math.max(0.7 * hasFeature('striate'), 1.15 * hasGrooves) * (0.5 + 0.5 * pose.age);
  const drying = hasFeature('hygrophanous') * smoothStep(0.3, 0.9, pose.age);
  const ink = hasFeature('deliquescent') * smoothStep(0.5, 1, pose.age);
  const colors = parseGradient(model.cap.colors);
  const dryColor = mixColors(colors[colors.length - 1], DRY_COLOR, 0.5);
  const mottleColor = parseOptionalColor(model.cap.mottle);
  const fibrilColor = parseOptionalColor(model.cap.fibrils);
  const patterns = createCapPatterns(specimen);
  const [striaCount, striaStart] = [getStriaCount(specimen), getStriaStart(specimen)];
  const sample: CapSample = {
    x: 0.5,
    z: 0.5,
    v: 0.5,
    mottle: 0.5,
    dimple: 0.5,
    grain: 0.5,
    streak: 0.5
  };

  return (point, surface) => {
    const { color } = surface;
    const { y, z, u, v } = point;
    const x = point.x + pose.noiseOffset;
    const radius = Math.sqrt(point.x * point.x + z * z) + 1e-6;
    const [sine, cosine] = [point.x / radius, z / radius];
    const mottle = sampleFractalNoise(x, y, z, 1.7, 4, 0.68);
    const grain = sampleRotatedNoise(x, y, z, 30);
    const dimple = sampleFractalNoise(x + 9, y, z, 4.8, 2, 0.45);
    const streak =
      (0.6 * sampleNoise(sine * 9 + dimple * 0.25, v * 2.5 + pose.noiseOffset, cosine * 9) +
        sampleNoise(sine * 28 + dimple * 0.5, v * 5, cosine * 28)) *
      smoothStep(0.03, 0.3, v);

    sampleGradient(color, colors, v * 1.05 + 0.17 * mottle);
    if (mottleColor)
      blendColor(
        color,
        mottleColor,
        0.85 * smoothStep(-0.15, 0.5, sampleFractalNoise(x, y + 20, z, 1.5, 3))
      );
    if (drying)
      blendColor(
        color,
        dryColor,
        0.85 * smoothStep(0.07, -0.07, v - 0.62 * drying + 0.12 * mottle + 0.04 * streak)
      );
    if (fibrilColor)
      blendColor(
        color,
        fibrilColor,
        (0.8 - 0.3 * viscidity) *
          smoothStep(
            -0.4,
            0.8,
            0.5 * streak + sampleNoise(sine * 55, v * 6, cosine * 55) * v + 0.4 - 0.45 * v
          )
      );
    adjustDensity(
      color,
      0.05 -
        0.3 * mottle +
        0.07 * dimple +
        (0.1 + 0.14 * velvet + 0.5 * granules + 0.2 * hair) * grain +
        (0.11 + 0.35 * hair * v) * streak +
        0.1 * (1 - pose.age)
    );
    let height =
      0.008 * dimple +
      grain * (0.0006 + 0.0008 * velvet + 0.005 * granules - 0.0003 * viscidity) +
      streak * v * ((fibrilColor && !viscidity) || hair ? 0.0016 : 0.0005);
    if (wrinkles) {
      const ridge = Math.abs(
        sampleNoise(sine * 4.5 + dimple * 0.4, v * 2.2 + pose.noiseOffset, cosine * 4.5)
      );
      height -= 0.03 * ridge * smoothStep(0.02, 0.3, v);
      adjustDensity(color, 0.35 * (ridge - 0.25));
    }
    if (striation) {
      const line = Math.cos(u * striaCount + 0.5 * dimple);
      const weight = striation * smoothStep(striaStart, striaStart + 0.25, v + 0.1 * streak);
      adjustDensity(color, weight * (0.45 * smoothStep(-0.2, 1, line) - 0.16));
      height -= (weight * line * (0.1 + 0.14 * hasGrooves)) / striaCount;
    }
    surface.specular =
      (0.06 + 0.26 * viscidity) * (1 - 0.7 * velvet) * (1 + 0.6 * mottle + 0.4 * grain);
    surface.roughness = 0.72 - 0.5 * viscidity;
    surface.sheen = (0.25 + velvet + 0.6 * hair) * (0.25 + 0.25 * mottle);
    surface.translucency = 0.35;
    surface.height = height;

    sample.x = sine * v;
    sample.z = cosine * v;
    sample.v = v;
    sample.mottle = mottle;
    sample.dimple = dimple;
    sample.grain = grain;
    sample.streak = streak;
    for (const applyPattern of patterns) applyPattern(sample, surface);
    if (ink) blendColor(color, INK_COLOR, ink * smoothStep(0.68, 0.98, v + 0.16 * streak));
    surface.height *= capRadius;
  };
}

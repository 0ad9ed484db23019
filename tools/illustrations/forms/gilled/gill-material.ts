import {
  adjustDensity,
  blendColor,
  copyColor,
  mixColors,
  parseColor,
  scaleColor,
  type Color
} from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise } from '../../core/noise';
import type { Material } from '../../render/mesh';
import { parseOptionalColor, parsePigment } from './part';
import type { Specimen } from './specimen';

const COOL_WHITE = parseColor('#f3f4ef');

export function getHymenophoreColor({ model, pose }: Specimen): Color {
  const { color, youngColor = color } = model.hymenophore;
  const mixed = mixColors(
    parsePigment(youngColor),
    parsePigment(color),
    smoothStep(0.35, 0.9, pose.age)
  );
  // The warm bounce light would turn white gills cream or pink, and gill colour is diagnostic.
  blendColor(mixed, COOL_WHITE, 0.6 * smoothStep(0.8, 0.9, Math.min(...mixed)));
  return mixed;
}

/** x, y and z are in cap radii, u is the inward position and v the distance from the edge in gill pitches. */
export function createGillMaterial(specimen: Specimen): Material {
  const { hymenophore } = specimen.model;
  const color = getHymenophoreColor(specimen);
  const edgeColor = parseOptionalColor(hymenophore.edgeColor);
  const spotColor = parseOptionalColor(hymenophore.spots);
  const occlusionStrength = { gills: 1, ridges: 0.8, spines: 1.4, smooth: 0.25 }[hymenophore.kind];
  const apexColor = parseColor(specimen.model.stipe.colors[0]);
  const paleness = smoothStep(0.55, 0.85, Math.min(...color));
  const isDecurrent = hymenophore.attachment.endsWith('decurrent');
  return ({ x, y, z, u, v }, surface) => {
    const mottle = sampleFractalNoise(x + specimen.pose.noiseOffset, y, z, 3.2, 2);
    // Gills are thinner than a shadow-map texel, so the occlusion between them is analytic.
    // Low cross-veins join the ridges, which sets them apart from gills.
    const vein =
      hymenophore.kind === 'ridges'
        ? smoothStep(0.2, 0.02, Math.abs(sampleNoise(x * 5, u * 15, z * 5)))
        : 0;
    const depth =
      hymenophore.kind === 'spines'
        ? 1
        : smoothStep(0, 0.75 + 0.4 * paleness, v) * (1 - 0.4 * vein);
    surface.height = 0.004 * specimen.capRadius * vein * v;
    const apexWeight = isDecurrent ? smoothStep(0.8, 1, u) : 0;
    const occlusion = occlusionStrength * depth * smoothStep(-0.03, 0.08, u) * (1 - apexWeight);
    copyColor(surface.color, color);
    if (spotColor)
      blendColor(
        surface.color,
        spotColor,
        0.7 * smoothStep(0.38, 0.85, mottle + 0.4 * sampleNoise(x * 14, y, z * 14))
      );
    adjustDensity(surface.color, 0.14 * mottle + (0.5 + 0.25 * paleness) * occlusion - 0.3);
    blendColor(surface.color, apexColor, apexWeight);
    scaleColor(surface.color, 1 - 0.1 * occlusion);
    if (edgeColor) blendColor(surface.color, edgeColor, smoothStep(0.3, 0.1, v));
    surface.translucency = 3 - 0.9 * occlusion - 1.8 * apexWeight;
    surface.specular = 0.01;
  };
}

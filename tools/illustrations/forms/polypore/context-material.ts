import { adjustDensity, blendColor, copyColor, parseColor } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise } from '../../core/noise';
import type { PolyporeMorphology } from '../../morphology/polypore-forms';
import type { Material } from '../../render/mesh';

/** Cut face of a pileus: fibrous context above a tube layer that takes tubeFraction of the thickness. */
export function createContextMaterial(
  morphology: PolyporeMorphology,
  width: number,
  tubeFraction: number,
  exposure = 0
): Material {
  const { flesh, hymenophore, colors } = morphology;
  const fleshColor = parseColor(flesh.color);
  const tubeColor = parseColor(hymenophore.tubeColor ?? hymenophore.color);
  const crustColor = parseColor(colors[colors.length >> 1]);
  const [changeColor, veinColor, zoneColor] = [
    flesh.changeColor,
    flesh.veinColor,
    flesh.zoneColor
  ].map((color) => color && parseColor(color));
  const hasTubes = ['pores', 'maze', 'plates'].includes(hymenophore.kind);
  const tubePitch = Math.max(hymenophore.poreSize ?? 0, width / 190);

  return ({ x, y, z: depth, u, v }, surface) => {
    const { color } = surface;
    const cloud = sampleFractalNoise(x / width, y / width, 0, 5, 4, 0.62);
    const fiber =
      sampleNoise(u * 3.5, v * 9 + cloud * 0.7, 2) + 0.7 * sampleNoise(u * 9, v * 26 + cloud, 6);
    const grain = sampleFractalNoise(x / width, y / width, 3, 55, 2, 0.9);
    copyColor(color, fleshColor);
    if (veinColor)
      blendColor(
        color,
        veinColor,
        0.75 * smoothStep(-0.25, 0.6, fiber + 0.5 * sampleNoise(u * 30, v * 22, 9))
      );
    if (zoneColor)
      blendColor(
        color,
        zoneColor,
        smoothStep(-0.2, 0.8, Math.sin(u * 48 - 9 * (v - 0.5) ** 2 + cloud))
      );
    if (changeColor)
      blendColor(color, changeColor, exposure * smoothStep(-0.9, 0.7, cloud + 0.3 * fiber));
    adjustDensity(color, 0.1 + 0.3 * cloud + 0.16 * fiber + 0.1 * grain);
    surface.height = width * (0.004 * cloud + 0.0007 * fiber + 0.0004 * grain);
    const tubeStart = 1 - tubeFraction * smoothStep(0, 0.12, u);
    const tubeWeight = hasTubes ? smoothStep(-0.015, 0.015, v - tubeStart + 0.02 * cloud) : 0;
    if (tubeWeight > 0) {
      const tube =
        0.4 *
          Math.sin(
            (x / tubePitch) * 5 + 4 * sampleNoise((x / tubePitch) * 0.3, (y / width) * 9, 7)
          ) +
        0.5 * sampleNoise(x / tubePitch, (y / width) * 14, 2);
      blendColor(color, tubeColor, tubeWeight);
      adjustDensity(color, tubeWeight * (0.15 - 0.4 * tube));
      surface.height += tubeWeight * tubePitch * 0.12 * tube;
    }
    blendColor(
      color,
      crustColor,
      smoothStep(0.009, 0.003, depth / width) * smoothStep(0.7, 0.4, v)
    );
    surface.specular = 0.03;
    surface.translucency = 0.5;
  };
}

import {
  clampUnit,
  interpolateLinear,
  sampleSpline,
  smoothStep,
  tabulateFunction,
  type Random
} from '../../core/math';

import type { Pose, Shape } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';

import { createDeformation } from './deformation';

export type BoleteShape = Shape<BoleteMorphology>;

const DOME_FRACTION = 0.86;

export function createShape(morphology: BoleteMorphology, pose: Pose, random: Random): BoleteShape {
  const { cap, stipe, hymenophore } = morphology;
  const { age } = pose;
  const noiseOffset = random() * 40;
  const mirrorSign = pose.isMirrored ? -1 : 1;
  const capRadius = (cap.diameter / 2) * interpolateLinear(0.36, 1, age);
  const capHeight = capRadius * interpolateLinear(1.1, cap.heightRatio, age ** 0.7);
  const curlHeight = capRadius * interpolateLinear(0.24, 0.07, age);
  const curlWidth = capRadius * interpolateLinear(0.09, 0.035, age);
  const marginRadius = capRadius - curlWidth;
  const rootLength = pose.isUprooted ? (stipe.rootLength ?? 0) : 0;
  const marginY = stipe.height * interpolateLinear(0.45, 1, age) + rootLength;
  const apexY = marginY + capRadius * 0.07;
  const girth = interpolateLinear(0.66, 1, age);
  const apexRadius = stipe.radii[0] * girth * (hymenophore.isDecurrent ? 0.97 : 1.12);
  const exponent = interpolateLinear(0.95, 1.06, age);
  const baseRounding = stipe.radii[stipe.radii.length - 1] * girth * (rootLength > 0 ? 0.3 : 0.95);

  const getStipeRadius = tabulateFunction(apexY, (y) => {
    const taper = rootLength > 0 ? smoothStep(-0.55 * rootLength, 1.5 * rootLength, y) : 1;
    const rounding = Math.sqrt(1 - clampUnit(1 - y / baseRounding) ** 2);
    return (
      sampleSpline(stipe.radii, (apexY - y) / (apexY - rootLength)) *
      girth *
      rounding *
      taper *
      (1 + (hymenophore.isDecurrent ? 0 : 0.18) * smoothStep(0.86, 1.1, y / apexY))
    );
  });
  const getCapTop = tabulateFunction(
    capRadius,
    (radius) =>
      marginY +
      curlHeight +
      (capHeight - curlHeight) * (1 - (radius / capRadius) ** (2 / exponent)) ** (exponent / 2)
  );

  function getCapProfile(v: number): [number, number] {
    if (v <= DOME_FRACTION) {
      const angle = ((v / DOME_FRACTION) * Math.PI) / 2;
      return [
        capRadius * Math.sin(angle) ** exponent,
        marginY + curlHeight + (capHeight - curlHeight) * Math.max(0, Math.cos(angle)) ** exponent
      ];
    }
    const angle = (((v - DOME_FRACTION) / (1 - DOME_FRACTION)) * Math.PI) / 2;
    return [
      marginRadius + curlWidth * Math.cos(angle),
      marginY + curlHeight * (1 - Math.sin(angle))
    ];
  }

  const getInwardFraction = (radius: number) =>
    clampUnit((marginRadius - radius) / (marginRadius - apexRadius));
  const bulge = capRadius * hymenophore.bulge * age ** 2;
  // Long, bulging tubes are depressed around the stipe; short ones meet it at their full depth.
  const sinus = smoothStep(0.03, 0.1, hymenophore.bulge);
  const decurrence = hymenophore.isDecurrent ? Math.min(0.26 * capRadius, 0.3 * marginY) * age : 0;
  const junctionY =
    decurrence > 0
      ? marginY - decurrence
      : interpolateLinear(marginY - 0.05 * capRadius * age, apexY, sinus);
  const junctionExponent = interpolateLinear(2.4, 7, decurrence > 0 ? 0 : sinus);
  const getUnderside = tabulateFunction(capRadius, (radius) => {
    if (radius > marginRadius)
      return (
        marginY +
        curlHeight * (1 - Math.sqrt(clampUnit(1 - ((radius - marginRadius) / curlWidth) ** 2)))
      );
    const inward = getInwardFraction(radius);
    return (
      marginY +
      (junctionY - marginY) * inward ** junctionExponent -
      bulge * Math.max(0, Math.sin(Math.PI * inward ** 0.9)) ** 0.7
    );
  });
  const archSkew = 1.3 + 0.35 * Math.sin(noiseOffset);
  const archHeight = capHeight * (0.03 + 1.45 * Math.max(0, hymenophore.bulge));
  const getFleshFloor = tabulateFunction(capRadius, (radius) => {
    const inward = getInwardFraction(radius);
    const arch = Math.max(0, Math.sin(Math.PI * inward ** archSkew)) ** 0.62;
    return (
      marginY + (apexY - marginY) * inward ** 0.5 + archHeight * arch - decurrence * inward ** 5
    );
  });

  const profiles = {
    morphology,
    age,
    noiseOffset,
    mirrorSign,
    capRadius,
    capHeight,
    marginRadius,
    marginY,
    apexRadius,
    apexY,
    getCapProfile,
    getCapTop,
    getUnderside,
    getFleshFloor,
    getStipeRadius
  };
  return { ...profiles, ...createDeformation(profiles, pose) };
}

export function getSpecimenHeight({ stipe, cap }: BoleteMorphology): number {
  return stipe.height + (cap.diameter / 2) * cap.heightRatio;
}

/** The larger of the height and the width of a mature specimen, in centimetres. */
export function getSpecimenSize(morphology: BoleteMorphology): number {
  return Math.max(getSpecimenHeight(morphology), morphology.cap.diameter * 1.05);
}

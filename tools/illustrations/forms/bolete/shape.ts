import {
  addScaled,
  clampUnit,
  interpolateLinear,
  rotateVector,
  sampleSpline,
  smoothStep,
  tabulateFunction,
  type Random,
  type Vector3
} from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { Pose, Shape } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';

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
  const marginY = stipe.height * interpolateLinear(0.45, 1, age);
  const apexY = marginY + capRadius * 0.07;
  const girth = interpolateLinear(0.66, 1, age);
  const apexRadius = stipe.radii[0] * girth * 1.12;
  const exponent = interpolateLinear(0.95, 1.06, age);
  const baseRounding = stipe.radii[stipe.radii.length - 1] * girth * 0.95;

  const getStipeRadius = tabulateFunction(apexY, (y) => {
    const rounding = Math.sqrt(1 - clampUnit(1 - y / baseRounding) ** 2);
    return (
      sampleSpline(stipe.radii, 1 - y / apexY) *
      girth *
      rounding *
      (1 + 0.18 * smoothStep(0.86, 1.1, y / apexY))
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
  const getUnderside = tabulateFunction(capRadius, (radius) => {
    if (radius > marginRadius)
      return (
        marginY +
        curlHeight * (1 - Math.sqrt(clampUnit(1 - ((radius - marginRadius) / curlWidth) ** 2)))
      );
    const inward = getInwardFraction(radius);
    return (
      marginY +
      (apexY - marginY) * inward ** 7 -
      bulge * Math.max(0, Math.sin(Math.PI * inward ** 0.9)) ** 0.7
    );
  });
  const getFleshFloor = tabulateFunction(capRadius, (radius) => {
    const inward = getInwardFraction(radius);
    const arch = Math.max(0, Math.sin(Math.PI * inward ** 1.3)) ** 0.62;
    return marginY + (apexY - marginY) * inward ** 0.7 + capHeight * 0.17 * arch;
  });

  // The spine stops bending at spineHeight so that the rigid cap frame and the stipe apex agree.
  const spineHeight = marginY * 0.85;
  const getPitch = (y: number) =>
    interpolateLinear(pose.basePitch, pose.capPitch, clampUnit(y / spineHeight));
  const getRoll = (y: number) =>
    interpolateLinear(pose.baseRoll, pose.capRoll, clampUnit(y / spineHeight));
  const lumpFrequency = 0.75 / capRadius;
  const lumpAmplitude = capRadius * 0.05;

  function transformPoint([x, y, z]: Vector3, spineY: number): Vector3 {
    const nx = x * mirrorSign * lumpFrequency + noiseOffset,
      ny = y * lumpFrequency,
      nz = z * lumpFrequency;
    const swelling =
      1 +
      0.05 * sampleSmoothNoise(nx * 2.1, ny * 1.7, nz * 2.1 + 5) +
      0.012 * sampleSmoothNoise(nx * 5.3, ny * 6.1, nz * 5.3);
    const local: Vector3 = [
      x * swelling + mirrorSign * lumpAmplitude * sampleSmoothNoise(nx, ny, nz),
      y - spineY,
      z * swelling
    ];
    const spine = rotateVector(
      [0, spineY, 0],
      getPitch(spineY / 2),
      getRoll(spineY / 2),
      pose.yaw ?? 0
    );
    return addScaled(
      addScaled(pose.position, spine, 1),
      rotateVector(local, getPitch(spineY), getRoll(spineY), pose.yaw ?? 0),
      1
    );
  }

  function deformCap([x, y, z]: Vector3): Vector3 {
    const nx = (x * mirrorSign) / capRadius + noiseOffset,
      nz = z / capRadius;
    const outward = smoothStep(apexRadius, capRadius * 1.15, Math.sqrt(x * x + z * z));
    const waviness = cap.waviness * interpolateLinear(0.7, 1, age);
    // Zero crossings of one noise field become radial creases that divide the margin into lobes.
    const creaseField = sampleSmoothNoise(nx * 0.75, 29, nz * 0.75);
    const crease = outward * outward * Math.exp(-Math.sqrt(creaseField * creaseField + 0.002) * 7);
    const ripple = outward ** 3 * sampleSmoothNoise(nx * 5.5, 31, nz * 5.5);
    const spread =
      1 +
      waviness *
        (outward * 0.06 * sampleSmoothNoise(nx * 0.9, 3, nz * 0.9) -
          0.05 * crease +
          0.006 * ripple);
    const wave =
      outward *
        (0.1 * sampleSmoothNoise(nx * 0.8, 7, nz * 0.8) +
          outward * 0.04 * sampleSmoothNoise(nx * 2.1, 11, nz * 2.1)) +
      0.008 * ripple;
    const dome =
      clampUnit((y - apexY) / capHeight) *
      (0.075 * sampleSmoothNoise(nx * 1.3, 17, nz * 1.3) +
        0.026 * sampleSmoothNoise(nx * 3.1, 23, nz * 3.1));
    return transformPoint(
      [x * spread, y + (wave + dome) * waviness * capRadius, z * spread],
      spineHeight
    );
  }

  return {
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
    getStipeRadius,
    deformCap,
    deformStipe: (point) => transformPoint(point, Math.min(point[1], spineHeight))
  };
}

import {
  addScaled,
  clampUnit,
  interpolateLinear,
  rotateVector,
  smoothStep,
  type Vector3
} from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { Pose, Shape } from '../../fungus/shape';

type Deformation = Pick<Shape, 'deformCap' | 'deformStipe'>;

/** Bends the upright profiles of shape into pose and makes them irregular. */
export function createDeformation(shape: Omit<Shape, keyof Deformation>, pose: Pose): Deformation {
  const { age, noiseOffset, mirrorSign, capRadius, capHeight, marginY, apexRadius, apexY } = shape;
  const { cap } = shape.morphology;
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
    deformCap,
    deformStipe: (point) => transformPoint(point, Math.min(point[1], spineHeight))
  };
}

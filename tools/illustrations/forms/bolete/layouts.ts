import { sampleRange, type Random } from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';

/**
 * Poses of the habit group. size is the group height and stipeRadius the widest base radius, in centimetres.
 * standing: a mature specimen tilted back to show the hymenophore, a younger one tilted forward, and a button.
 * lying: the mature specimen shows its cap and the younger one lies with its hymenophore towards the camera.
 */
export function createGroupPoses(
  morphology: BoleteMorphology,
  size: number,
  stipeRadius: number,
  random: Random
): Pose[] {
  const radius = morphology.cap.diameter / 2;
  const isLying = false;
  // A lying specimen goes on the right, where its hymenophore faces the key light.
  const side = random() < 0.5 && !isLying ? -1 : 1;
  const baseY = -0.045 * size + 0.16 * stipeRadius;
  const matureCapPitch = isLying ? -0.2 : -0.36;
  const mature: Pose = {
    position: [-side * radius * 0.28, baseY, -0.05 * size],
    age: 1,
    basePitch: 0,
    capPitch: matureCapPitch,
    baseRoll: side * sampleRange(random, 0.04, 0.2),
    capRoll: -side * sampleRange(random, 0.08, 0.2)
  };
  const button: Pose = {
    position: [-side * (radius * 0.45 + stipeRadius * 1.2), baseY, 0.16 * size],
    age: isLying ? 0.1 : 0,
    basePitch: 0.1,
    capPitch: 0,
    baseRoll: -side * 0.3,
    capRoll: -side * 0.15
  };
  if (!isLying) {
    const young: Pose = {
      position: [side * (radius * 0.3 + stipeRadius * 0.95), baseY, 0.13 * size],
      age: sampleRange(random, 0.36, 0.46),
      basePitch: 0.08,
      capPitch: 0.14,
      baseRoll: side * 0.36,
      capRoll: side * sampleRange(random, 0.08, 0.22)
    };
    return [mature, young, button];
  }
  const restingPitch = -Math.acos(
    (radius * 0.69 - stipeRadius * 0.85) / (morphology.stipe.height * 0.86)
  );
  const lying: Pose = {
    position: [radius * 0.02, stipeRadius * 0.6 + 0.035 * size, 0.38 * size],
    age: 0.72,
    basePitch: restingPitch - 0.1,
    capPitch: restingPitch + 0.05,
    baseRoll: 0,
    capRoll: 0,
    yaw: -0.92
  };
  return [mature, lying, button];
}

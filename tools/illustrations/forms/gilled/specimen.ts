import {
  addScaled,
  clampUnit,
  interpolateLinear,
  rotateVector,
  smoothStep,
  type Vector3
} from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { Pose } from '../../fungus/shape';
import { createCapProfile, type CapProfile, type ProfilePoint } from './cap-profile';
import type { Model } from './model';
import { createStipeProfile, getApexRadius } from './stipe-profile';

export interface GilledPose extends Pose {
  noiseOffset: number;
  /** Multiplies the stipe height, to stagger the caps of a group. */
  heightFactor?: number;
  /** Multiplies every length. */
  sizeFactor?: number;
  /** Angle towards which an eccentric or lateral cap extends; 0 faces the camera. */
  extensionAngle?: number;
}

/** One fruit body: its undeformed profiles and their mapping to world space. */
export interface Specimen extends CapProfile {
  model: Model;
  pose: GilledPose;
  capRadius: number;
  stipeRadius: number;
  stipeHeight: number;
  getStipeRadius(y: number): number;
  /** World position of a point of the cap profile; angle 0 faces the camera. */
  getCapPosition(point: ProfilePoint, angle: number): Vector3;
  /** World position of a point whose y is measured from the stipe base. */
  getStipePosition(point: ProfilePoint, angle: number): Vector3;
}

function getEccentricity({ cap, stipe }: Model): number {
  if (cap.shape === 'fan') return 0.88;
  return stipe.features.includes('eccentric') ? 0.35 : 0;
}

function getWaviness({ cap }: Model): number {
  if (cap.features.includes('wavy')) return 2.2;
  return ['fan', 'funnel', 'umbonate-funnel', 'trumpet', 'conical'].includes(cap.shape)
    ? 1.4
    : 0.85;
}

export function createSpecimen(model: Model, pose: GilledPose): Specimen {
  const { age, noiseOffset, heightFactor = 1, sizeFactor = 1, yaw = 0, extensionAngle = 0 } = pose;
  const stipeRadius = model.stipeRadius * sizeFactor * interpolateLinear(0.75, 1, age);
  const apexRadius = getApexRadius(model, stipeRadius);
  const capRadius = Math.max(
    model.capRadius * sizeFactor * interpolateLinear(0.36, 1, age),
    apexRadius * 1.8
  );
  const profile = createCapProfile(model, age, capRadius, apexRadius);
  const marginY = profile.getCuticle(1)[1];
  const height = model.stipeHeight * sizeFactor * heightFactor * interpolateLinear(0.42, 1, age);

  const stipeHeight = Math.max(
    height - 0.65 * Math.max(-0.6 * capRadius, marginY),
    height * 0.4 - Math.min(0, marginY)
  );
  // The spine is straight inside the cap, so that the cap can follow it as a rigid body.
  const spineHeight = (stipeHeight + Math.min(0, marginY)) * 0.95;
  const mirrorSign = pose.isMirrored ? -1 : 1;
  const sway = spineHeight * Math.min(0.02, (0.0015 * spineHeight) / stipeRadius);
  const eccentricity = getEccentricity(model);
  const waviness = getWaviness(model) * interpolateLinear(0.6, 1, age);

  function getFrame(y: number): Vector3[] {
    const rotateAt = (vector: Vector3, progress: number) =>
      rotateVector(
        vector,
        interpolateLinear(pose.basePitch, pose.capPitch, progress),
        interpolateLinear(pose.baseRoll, pose.capRoll, progress),
        yaw
      );
    const progress = clampUnit(y / spineHeight);
    const drift =
      mirrorSign * sway * Math.sin(Math.PI * progress) ** 2 * Math.sin(progress * 5 + noiseOffset);
    const axes: Vector3[] = [
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1]
    ];
    const origin = addScaled(pose.position, rotateAt([drift, y, 0], progress / 2), 1);
    return [origin, ...axes.map((axis) => rotateAt(axis, progress))];
  }
  const capFrame = getFrame(spineHeight);

  // A shear turns the stipe and the decurrent part of a fan towards the substrate behind it.
  function getShear(y: number): number {
    const drop = model.isShelf ? Math.max(0, stipeHeight + marginY - y) / capRadius : 0;
    return (1.2 * capRadius * drop * drop) / (drop + 0.3);
  }

  function transformPoint(x: number, y: number, z: number, spineY: number): Vector3 {
    const [origin, right, up, front] = spineY < spineHeight ? getFrame(spineY) : capFrame;
    const shear = getShear(0) - getShear(y);
    const center = addScaled(origin, up, y - spineY - 0.4 * shear);
    return addScaled(
      addScaled(center, right, x + shear * Math.sin(extensionAngle)),
      front,
      z + shear * Math.cos(extensionAngle)
    );
  }

  function getCapPosition([radius, y]: ProfilePoint, angle: number): Vector3 {
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const nx = (mirrorSign * radius * sine) / capRadius + noiseOffset;
    const nz = (radius * cosine) / capRadius;
    const outward = smoothStep(apexRadius, capRadius * 1.15, radius);
    const lobe = outward * outward * sampleSmoothNoise(nx * 2.1, 11, nz * 2.1);
    const wave =
      outward * 0.075 * sampleSmoothNoise(nx * 0.8, 7, nz * 0.8) +
      0.05 * lobe +
      0.011 * outward ** 3 * sampleSmoothNoise(nx * 5, 31, nz * 5);
    const swelling =
      0.045 *
      smoothStep(0, 0.3, outward) *
      sampleSmoothNoise(nx * 1.3, (1.2 * y) / capRadius, nz * 1.3);
    const spread =
      1 + swelling + waviness * (outward * 0.06 * sampleSmoothNoise(nx, 3, nz) - 0.03 * lobe);
    const reach =
      eccentricity * Math.cos(angle - extensionAngle) +
      Math.sqrt(1 - (eccentricity * Math.sin(angle - extensionAngle)) ** 2);
    const extension = Math.max(0, radius - apexRadius);
    const distance = (radius + extension * (reach - 1)) * spread;
    const waveY = wave * waviness * capRadius * Math.min(1, reach);
    return transformPoint(distance * sine, stipeHeight + y + waveY, distance * cosine, spineHeight);
  }

  return {
    ...profile,
    model,
    pose,
    capRadius,
    stipeRadius,
    stipeHeight,
    getStipeRadius: createStipeProfile(model, stipeRadius, stipeHeight),
    getCapPosition,
    getStipePosition: ([radius, y], angle) =>
      transformPoint(
        radius * Math.sin(angle),
        y,
        radius * Math.cos(angle),
        Math.min(y, spineHeight)
      )
  };
}

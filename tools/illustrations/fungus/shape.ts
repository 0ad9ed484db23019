import type { Vector3 } from '../core/math';
import type { CapAndStipe } from '../morphology/parts';

/** Angles are radians. Positive pitch tilts towards the camera, positive roll to the right. */
export interface Pose {
  position: Vector3;
  /** 0 is a button, 1 is mature. */
  age: number;
  basePitch: number;
  capPitch: number;
  baseRoll: number;
  capRoll: number;
  yaw?: number;
  /** Flips the deformation about the stipe axis, for the opposite half of a section. */
  isMirrored?: boolean;
  /** The specimen is out of the ground, so its root is drawn. */
  isUprooted?: boolean;
}

/** Undeformed profiles of one specimen (y = 0 at the stipe base) and its deformation to world space. */
export interface Shape<Parts extends CapAndStipe = CapAndStipe> {
  morphology: Parts;
  age: number;
  noiseOffset: number;
  /** -1 when the pose is mirrored, otherwise 1. */
  mirrorSign: number;
  capRadius: number;
  capHeight: number;
  marginRadius: number;
  marginY: number;
  apexRadius: number;
  apexY: number;
  /** Radius and y of the cuticle, v from 0 at the centre to 1 at the margin. */
  getCapProfile(v: number): [number, number];
  getCapTop(radius: number): number;
  /** Height of the pore surface or gill edge. */
  getUnderside(radius: number): number;
  /** Height of the boundary between cap flesh and hymenophore. */
  getFleshFloor(radius: number): number;
  getStipeRadius(y: number): number;
  deformCap(point: Vector3): Vector3;
  deformStipe(point: Vector3): Vector3;
}

/** Maps a grid column in [0, 1] to an angle about the stipe axis; angle 0 faces the camera. */
export type AngleMapping = (u: number) => number;

import type { Vector3 } from '../../core/math';
import type { Mesh } from '../../render/mesh';

export interface SpecimenOptions {
  /** 0 is a primordium and 1 is ripe. The scene applies the change of size. */
  age: number;
  /** Offset of every noise field; equal seeds give equal shapes. */
  seed: number;
  /** Builds only the half behind the plane z = 0, with its cut face. */
  isCut?: boolean;
  /** Weight of the second state of the cut face: the colour change, or the ripe spore mass. */
  exposure?: number;
  /** Multiplies the grid resolution; defaults to 1. */
  detail?: number;
  /** Builds the part that getCloseUp frames, bruised where the species bruises. */
  isCloseUp?: boolean;
}

/** A fruit body in local coordinates: attached at the origin, with y upwards. */
export interface SpecimenModel {
  /** Mature extents in centimetres. */
  width: number;
  height: number;
  /** An upright body stands on its substrate; a lateral one grows from bark along +x. */
  attachment: 'upright' | 'lateral';
  /** Specimens in the habit view. */
  specimenCount: number;
  /** Camera elevation of the habit view, in radians. */
  elevation?: number;
  createMeshes(options: SpecimenOptions): Mesh[];
  /** Present where the form has a close-up of its underside. */
  getCloseUp?(options: SpecimenOptions): { target: Vector3; viewHeight: number; pitch: number };
}

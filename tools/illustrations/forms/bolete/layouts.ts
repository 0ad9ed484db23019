import { createRandom } from '../../core/math';
import type { BoleteMorphology } from '../../morphology/bolete';
import type { SceneRequest } from '../scene-request';

/** One specimen of a layout. Slots are placed in order, each moving outwards until it is clear of the others. */
export interface Slot {
  age: number;
  /** Offsets from the centre of the group, in units of the specimen spacing. */
  x: number;
  z: number;
  /** Radians; positive leans the stipe to the right. */
  lean: number;
  /** Radians; negative tilts the cap back and shows its pores. */
  capPitch: number;
  /** Lies with its pores towards the camera; lean and capPitch then do not apply. */
  isLying?: boolean;
}

export interface Layout {
  slots: Slot[];
  /** The stipe bases may touch each other or their host. */
  isJoined?: boolean;
  host?: 'stump' | 'earthball';
}

const createSlot = (age: number, x: number, z: number, lean: number, capPitch: number): Slot => ({
  age,
  x,
  z,
  lean,
  capPitch
});
const createLyingSlot = (age: number, x: number, z: number): Slot => ({
  ...createSlot(age, x, z, 0, 0),
  isLying: true
});

const STANDING_LAYOUTS: Layout[] = [
  {
    slots: [
      createSlot(1, 0, -0.2, 0.1, -0.36),
      createSlot(0.42, 1.15, 0.45, 0.34, 0.14),
      createSlot(0, -0.85, 0.5, -0.3, 0)
    ]
  },
  { slots: [createSlot(1, -0.5, -0.1, -0.16, -0.4), createSlot(0.62, 0.8, 0.35, 0.3, 0.24)] },
  {
    slots: [
      createSlot(1, -0.7, -0.1, -0.1, -0.38),
      createSlot(0.55, 0.4, 0.1, 0.2, 0.2),
      createSlot(0.02, 1.2, 0.85, 0.3, 0.1)
    ]
  },
  {
    slots: [
      createSlot(1, 0.1, 0, 0.08, -0.36),
      createSlot(0.52, -1.1, 0.25, -0.32, 0.2),
      createSlot(0.2, 1.25, 0.1, 0.3, 0.1),
      createSlot(0, 0.55, 0.95, 0.12, 0.1)
    ]
  }
];

const LYING_LAYOUTS: Layout[] = [
  {
    slots: [
      createSlot(1, -0.3, -0.2, 0.1, -0.16),
      createLyingSlot(0.72, 0.1, 0.9),
      createSlot(0.1, -1, 0.65, -0.3, 0)
    ]
  },
  { slots: [createSlot(0.9, -0.6, -0.1, -0.12, 0.12), createLyingSlot(0.85, -0.1, 0.9)] },
  {
    slots: [
      createSlot(0.85, -0.35, -0.5, 0.06, 0.06),
      createLyingSlot(0.85, -0.05, 1),
      createSlot(0.2, -0.85, 0.75, -0.26, 0.08)
    ]
  }
];

const SOLITARY_LAYOUT: Layout = { slots: [createSlot(0.85, 0, 0, 0.06, -0.2)] };

const TUFT_LAYOUT: Layout = {
  isJoined: true,
  slots: [
    createSlot(1, 0, -0.1, 0.04, -0.36),
    createSlot(0.55, 0.3, 0.12, 0.6, 0.16),
    createSlot(0.35, -0.3, 0.12, -0.6, 0.1),
    createSlot(0, 0.12, 0.42, 0.25, 0.3)
  ]
};

const STUMP_LAYOUT: Layout = {
  host: 'stump',
  slots: [createSlot(1, 0.5, 0.75, 0.2, -0.36), createSlot(0.3, -0.85, 0.8, -0.25, 0.2)]
};

const EARTHBALL_LAYOUT: Layout = {
  host: 'earthball',
  isJoined: true,
  slots: [
    createSlot(1, 0.95, 0.1, 0.6, -0.34),
    createSlot(0.6, -0.95, 0.2, -0.6, 0.16),
    createSlot(0.02, -0.5, 1.05, -0.35, 0.25)
  ]
};

/** The habitat decides the layout where it can; otherwise the id picks one, and variant steps through the rest. */
export function selectLayout({
  id,
  morphology,
  traits,
  variant,
  answer
}: SceneRequest<BoleteMorphology>): Layout {
  if (traits.substrate?.[0] === 'fungus') return EARTHBALL_LAYOUT;
  if (traits.substrate?.[0] === 'wood') return STUMP_LAYOUT;
  if (answer?.answerId === 'single') return SOLITARY_LAYOUT;
  if (answer?.answerId === 'soil') return STANDING_LAYOUTS[0];
  if (traits.clustering?.[0] === 'tufted') return TUFT_LAYOUT;
  const { rootLength, myceliumColor } = morphology.stipe;
  // Only an uprooted specimen shows a root or the basal mycelium.
  const layouts =
    variant === 0 && (rootLength || myceliumColor)
      ? LYING_LAYOUTS
      : [...STANDING_LAYOUTS, ...LYING_LAYOUTS];
  return layouts[
    (Math.floor(createRandom(`${id}:layout`)() * layouts.length) + variant) % layouts.length
  ];
}

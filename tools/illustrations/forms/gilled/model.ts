import type { GilledMorphology } from '../../morphology/gilled';
import type { Traits } from '../../morphology/parts';

export type Stipe = NonNullable<GilledMorphology['stipe']>;

/** A morphology in scene units: every species measures MODEL_SIZE, whatever its real size. */
export interface Model extends GilledMorphology {
  stipe: Stipe;
  unitsPerCentimeter: number;
  capRadius: number;
  stipeHeight: number;
  stipeRadius: number;
  /** A fan on a short horizontal stipe or none; a long stipe stays upright. */
  isShelf: boolean;
  isHollow: boolean;
  hasClearLatex: boolean;
}

export const MODEL_SIZE = 14;
/** Stipe height over cap diameter above which the stipe is shortened, to keep the cap legible. */
const SLENDERNESS_THRESHOLD = 2.6;
const MINIMUM_STIPE_RADIUS = 0.05;

function createSessileStipe({ cap, hymenophore }: GilledMorphology): Stipe {
  return {
    height: cap.diameter * 0.08,
    width: cap.diameter * 0.1,
    colors: [hymenophore.color],
    shape: 'cylindrical',
    features: []
  };
}

export function createModel(morphology: GilledMorphology, traits: Traits): Model {
  const stipe = morphology.stipe ?? createSessileStipe(morphology);
  const { diameter } = morphology.cap;
  const excessHeight = Math.max(0, stipe.height - SLENDERNESS_THRESHOLD * diameter);
  const height = stipe.height - 0.7 * excessHeight;
  const unitsPerCentimeter = MODEL_SIZE / Math.max(height + diameter * 0.15, diameter * 1.05);
  return {
    ...morphology,
    stipe,
    unitsPerCentimeter,
    capRadius: (diameter / 2) * unitsPerCentimeter,
    stipeHeight: height * unitsPerCentimeter,
    stipeRadius: Math.max(
      MINIMUM_STIPE_RADIUS,
      Math.min(stipe.width / 2, diameter * 0.22) * unitsPerCentimeter
    ),
    isShelf: morphology.cap.shape === 'fan' && stipe.height < diameter,
    hasClearLatex: traits.latex?.[0] === 'clear',
    isHollow: traits['stipe-interior']?.[0] === 'hollow' || morphology.cap.shape === 'trumpet'
  };
}

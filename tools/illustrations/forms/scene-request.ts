import type { Morphology } from '../morphology';
import type { Traits } from '../morphology/parts';
import type { BundledView } from '../views';

/** Camera targets of the answer pictures; answers/framing.ts assigns them to criteria. */
export type CloseUpView =
  | 'specimen'
  | 'size'
  | 'cap'
  | 'cap-surface'
  | 'cap-profile'
  | 'cap-margin'
  | 'stipe'
  | 'stipe-surface'
  | 'ring'
  | 'base'
  | 'section-cap'
  | 'section-gills'
  | 'section-stipe'
  | 'section-base';

export type SceneView = BundledView | CloseUpView;

export interface SceneRequest<FormMorphology = Morphology> {
  /** Species id; seeds the scene together with variant. */
  id: string;
  morphology: FormMorphology;
  traits: Traits;
  view: SceneView;
  /** 0 is the bundled illustration; other values select other layouts and seeds. */
  variant: number;
  /** Image width divided by height. */
  aspectRatio: number;
  /** Present for an answer picture. */
  answer?: { criterionId: string; answerId: string };
}

import { createRandom } from '../../core/math';
import type { GilledMorphology } from '../../morphology/gilled';
import type { Scene } from '../../render/renderer';
import type { SceneRequest } from '../scene-request';
import { createCloseUpScene } from './close-up-scenes';
import { createHabitScene } from './habit-scene';
import { createModel } from './model';
import { createSectionScene, createUndersideScene } from './specimen-scenes';

const RIPE_BLACK_GILL_COLOR = '#45322a';

/** Black-spored species are recorded with younger gills, but this answer needs them fully ripe. */
function getDrawnMorphology({
  morphology,
  answer
}: SceneRequest<GilledMorphology>): GilledMorphology {
  if (answer?.criterionId !== 'gill-color' || answer.answerId !== 'black') return morphology;
  return {
    ...morphology,
    hymenophore: { ...morphology.hymenophore, color: RIPE_BLACK_GILL_COLOR }
  };
}

export function createGilledScene(request: SceneRequest<GilledMorphology>): Scene {
  const { id, traits, view, variant, aspectRatio } = request;
  const model = createModel(getDrawnMorphology(request), traits);
  const random = createRandom(`${id}:${view}:${variant}`);
  if (view === 'habit') return createHabitScene(model, traits, aspectRatio, random);
  if (view === 'underside') return createUndersideScene(model, aspectRatio, random);
  if (view === 'section') return createSectionScene(model, aspectRatio, random);
  return createCloseUpScene(model, view, random);
}

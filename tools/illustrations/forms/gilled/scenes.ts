import { createRandom } from '../../core/math';
import type { GilledMorphology } from '../../morphology/gilled';
import type { Scene } from '../../render/renderer';
import type { SceneRequest } from '../scene-request';
import { createCloseUpScene } from './close-up-scenes';
import { createHabitScene } from './habit-scene';
import { createModel } from './model';
import { createSectionScene, createUndersideScene } from './specimen-scenes';

export function createGilledScene(request: SceneRequest<GilledMorphology>): Scene {
  const { id, morphology, traits, view, variant, aspectRatio } = request;
  const model = createModel(morphology, traits);
  const random = createRandom(`${id}:${view}:${variant}`);
  if (view === 'habit') return createHabitScene(model, traits, aspectRatio, random);
  if (view === 'underside') return createUndersideScene(model, aspectRatio, random);
  if (view === 'section') return createSectionScene(model, aspectRatio, random);
  return createCloseUpScene(model, view, random);
}

import type { Scene } from '../render/renderer';
import { createBoleteScene } from './bolete/scenes';
import { createGilledScene } from './gilled/scenes';
import { createOtherFormScene } from './other-forms';
import type { SceneRequest } from './scene-request';

/** The registry of forms: one case for each member of morphologySchema. */
export function createScene(request: SceneRequest): Scene {
  const { morphology } = request;
  switch (morphology.form) {
    case 'gilled':
      return createGilledScene({ ...request, morphology });
    case undefined:
      return createBoleteScene({ ...request, morphology });
    default:
      return createOtherFormScene({ ...request, morphology });
  }
}

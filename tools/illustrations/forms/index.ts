import type { Scene } from '../render/renderer';
import { createBoleteScene } from './bolete/scenes';
import type { SceneRequest } from './scene-request';

/** The registry of forms: one case for each member of morphologySchema. */
export function createScene(request: SceneRequest): Scene {
  const { morphology } = request;
  switch (morphology.form) {
    case undefined:
      return createBoleteScene({ ...request, morphology });
  }
}

import type { BoleteMorphology } from '../../morphology/bolete';
import type { Scene } from '../../render/renderer';
import type { SceneRequest } from '../scene-request';
import { applyAnswerVariation } from './answer-variations';
import { createCloseUpScene, createPoreScene } from './close-up-scenes';
import { createHabitScene } from './habit-scene';
import { createSectionDetailScene, createSectionScene } from './section-scene';
import { createSizeScene } from './size-scene';

export function createBoleteScene(typicalRequest: SceneRequest<BoleteMorphology>): Scene {
  const request = { ...typicalRequest, morphology: applyAnswerVariation(typicalRequest) };
  switch (request.view) {
    case 'habit':
      return createHabitScene(request);
    case 'pores':
      return createPoreScene(request);
    case 'section':
      return createSectionScene(request);
    case 'section-cap':
    case 'section-stipe':
    case 'section-base':
      return createSectionDetailScene(request);
    case 'size':
      return createSizeScene(request);
    default:
      return createCloseUpScene(request);
  }
}

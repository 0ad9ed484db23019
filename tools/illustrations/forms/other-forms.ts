import type { OtherFormMorphology } from '../morphology/other-forms';
import type { Scene } from '../render/renderer';
import { createBallModel } from './ball/ball';
import { createClubModel } from './club/club';
import { createCoralModel } from './coral/coral';
import { createCupModel } from './cup/cup';
import { createCushionModel } from './cushion/cushion';
import { createEarthstarModel } from './earthstar/earthstar';
import { createLobedHeadModel } from './lobed-head/lobed-head';
import { createNestModel } from './nest/nest';
import { createBracketModel } from './polypore/bracket';
import { createRosetteModel } from './polypore/rosette';
import { createStipitateModel } from './polypore/stipitate';
import type { SceneRequest } from './scene-request';
import { createSpineClusterModel } from './spine-cluster/spine-cluster';
import { createStinkhornModel } from './stinkhorn/stinkhorn';
import type { SpecimenModel } from './solid/model';
import { createModelScene } from './solid/scenes';

function createModel(morphology: OtherFormMorphology): SpecimenModel {
  switch (morphology.form) {
    case 'bracket':
      return createBracketModel(morphology);
    case 'stipitate-polypore':
      return createStipitateModel(morphology);
    case 'rosette':
      return createRosetteModel(morphology);
    case 'spine-cluster':
      return createSpineClusterModel(morphology);
    case 'coral':
      return createCoralModel(morphology);
    case 'club':
      return createClubModel(morphology);
    case 'ball':
      return createBallModel(morphology);
    case 'earthstar':
      return createEarthstarModel(morphology);
    case 'nest':
      return createNestModel(morphology);
    case 'stinkhorn':
      return createStinkhornModel(morphology);
    case 'lobed-head':
      return createLobedHeadModel(morphology);
    case 'cup':
      return createCupModel(morphology);
    case 'cushion':
      return createCushionModel(morphology);
  }
}

export function createOtherFormScene(request: SceneRequest<OtherFormMorphology>): Scene {
  return createModelScene(createModel(request.morphology), request);
}

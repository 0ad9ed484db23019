import { drawCapBruising, drawStipeThickness } from './boletes';
import { drawFleshTexture } from './flesh-textures';
import { drawRegion } from './regions';
import { drawSmell } from './smells';
import { drawSporePrint } from './spore-prints';
import { drawCutStipe, drawStipeWidth } from './stipes';

const DIAGRAMS_BY_CRITERION: Record<string, (answerId: string) => string | undefined> = {
  'cap-bruising': drawCapBruising,
  'flesh-texture': drawFleshTexture,
  region: drawRegion,
  smell: drawSmell,
  'spore-print': drawSporePrint,
  'stipe-thickness': drawStipeThickness,
  'stipe-width': drawStipeWidth,
  volva: (answerId) => (answerId === 'not-dug-up' ? drawCutStipe() : undefined)
};

/** SVG document of an answer that a render cannot show; undefined for the other answers. */
export function drawAnswerDiagram(criterionId: string, answerId: string): string | undefined {
  return DIAGRAMS_BY_CRITERION[criterionId]?.(answerId);
}

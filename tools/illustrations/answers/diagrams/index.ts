import { drawFleshTexture } from './flesh-textures';
import { drawSmell } from './smells';
import { drawSporePrint } from './spore-prints';
import { drawCutStipe, drawStipeWidth } from './stipes';

const DIAGRAMS_BY_CRITERION: Record<string, (answerId: string) => string | undefined> = {
  'flesh-texture': drawFleshTexture,
  smell: drawSmell,
  'spore-print': drawSporePrint,
  'stipe-width': drawStipeWidth,
  volva: (answerId) => (answerId === 'not-dug-up' ? drawCutStipe() : undefined)
};

/** SVG document of an answer that a render cannot show; undefined for the other answers. */
export function drawAnswerDiagram(criterionId: string, answerId: string): string | undefined {
  return DIAGRAMS_BY_CRITERION[criterionId]?.(answerId);
}

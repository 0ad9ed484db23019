import {
  drawDocument,
  drawFill,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShadow,
  drawSolid,
  getEllipsePath
} from './drawing';
import { FINGER } from './stipes';

/** Radius in pixels at the widest point; FINGER, at the scale drawn here, has a radius of 40. */
const STIPE_RADII: Record<string, number | undefined> = { 'under-2': 24, 'over-2': 76 };

/** A bolete 250 high below its cap, with the stipe apex at the origin. */
function drawBolete(stipeRadius: number, capRadius: number, capColor: string): string {
  const apex = stipeRadius * 0.7;
  const bulge = stipeRadius * 1.25;
  return (
    drawShadow(0, 250, stipeRadius + 40) +
    drawGroup(
      [0, 0, 0, capRadius / 100],
      drawSolid('M-100 2C-102-48-52-72 0-72S102-48 100 2Z', capColor),
      drawSolid(getEllipsePath(0, 2, 99, 15), '#dcc765')
    ) +
    drawSolid(
      `M${-apex} 4C${-apex} 100 ${-bulge} 200 ${-apex} 240Q0 262 ${apex} 240C${bulge} 200 ${apex} 100 ${apex} 4Q0-6 ${-apex} 4Z`,
      '#e6d3a6'
    )
  );
}

export function drawStipeThickness(answerId: string): string | undefined {
  const radius = STIPE_RADII[answerId];
  if (!radius) return undefined;
  return drawDocument(
    drawGroup([260, 156], drawBolete(radius, 90 + radius, '#96622f')),
    drawGroup([350 + radius, 430, 0, 0.75], FINGER)
  );
}

export function drawCapBruising(answerId: string): string {
  const fingerprint =
    drawFill(getEllipsePath(0, 0, 58, 42), '#1f3050', 0.9) +
    drawRepeated(4, (index) =>
      drawLine(getEllipsePath(0, 0, 10 + index * 12, 6 + index * 9), '#6f8fb5', 2)
    );
  return drawDocument(
    drawGroup([280, 270], drawBolete(76, 240, '#d19a52')),
    answerId === 'blue-black' ? drawGroup([280, 176, -12], fingerprint) : '',
    drawGroup([620, 10, -120, 0.9], FINGER)
  );
}

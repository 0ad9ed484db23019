import {
  drawCap,
  drawDocument,
  drawFill,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShadow,
  drawSolid,
  getEllipsePath
} from './drawing';

const STIPE_COLOR = '#f1e7d0';
const ACCENT_COLOR = '#b4482a';
const PIXELS_PER_MILLIMETER = 6;

const MATCH =
  drawSolid('M-7 0V-220H7V0Z', '#e8c98a') + drawSolid(getEllipsePath(0, -230, 11, 19), '#c0392b');
const PENCIL =
  drawSolid('M-21 0V-240H21V0Z', '#e2a92e') +
  drawLine('M-7 0V-240M7 0V-240') +
  drawSolid('M-21-240L0-310L21-240Z', '#ecd3a2') +
  drawFill('M-7-287L0-312L7-287Z', '#35302a');
export const FINGER =
  drawSolid('M-58 90C-58-90-52-170-48-250C-46-322 46-322 48-250C52-170 58-90 58 90Z', '#dca67e') +
  drawSolid('M-28-222C-34-300 34-300 28-222C16-206-16-206-28-222Z', '#f0cdb8') +
  drawLine('M-26-166q26 8 52 0M-20-154q20 6 40 0M-32-52q32-12 64 0M-34-38h68M-30-24q30 12 60 0');

/** Stipe width in millimetres, cap scale, and an object of the same width. */
const WIDTHS: Record<string, [number, number, string]> = {
  'under-3': [2, 0.62, MATCH],
  '3-to-10': [7, 1.1, PENCIL],
  'over-10': [18, 1.6, FINGER]
};

export function drawStipeWidth(answerId: string): string | undefined {
  if (!(answerId in WIDTHS)) return undefined;
  const [millimeters, capScale, object] = WIDTHS[answerId];
  const half = (millimeters * PIXELS_PER_MILLIMETER) / 2;
  return drawDocument(
    drawShadow(245, 396, half + 40),

    drawGroup(
      [240, 146],
      drawGroup([0, 0, 0, capScale], drawCap('#b07c48')),
      drawSolid(
        `M${-half} 0V236Q${-half} 250 0 250T${half} 236V0Q0 ${-half / 3} ${-half} 0Z`,
        STIPE_COLOR
      ),
      drawLine(
        `M${-half - 58} 140h50m-16-14l16 14l-16 14M${half + 58} 140h-50m16-14l-16 14l16 14`,
        ACCENT_COLOR,
        6,
        1
      )
    ),
    drawGroup([486, 396], object)
  );
}

/** A mushroom cut above the soil; its hidden base is a dashed outline. */
export function drawCutStipe(): string {
  return drawDocument(
    drawSolid('M90 306C200 290 440 290 550 306C540 380 470 420 320 420S100 380 90 306Z', '#6b5233'),
    drawRepeated(26, (index) =>
      drawLine(
        `M${104 + index * 17} 302q${(index % 3) * 5 - 5} -14 ${(index % 5) * 5 - 10} ${-16 - (index % 4) * 5}`,
        '#7d9445',
        4,
        1
      )
    ),
    `<path d="M280 304C280 330 256 336 256 364C256 408 344 408 344 364C344 336 320 330 320 304" fill="#ffffff" fill-opacity="0.12" stroke="#f7f0e3" stroke-width="4" stroke-dasharray="8 11"/>`,
    drawSolid('M278 304V268h44v36Z', STIPE_COLOR),
    drawFill(getEllipsePath(300, 268, 22, 7), '#fffaf0') +
      drawLine(getEllipsePath(300, 268, 22, 7)),
    drawGroup(
      [276, 110, -9, 1.1],
      drawCap('#b07c48'),
      drawSolid('M-19 0L-20 104Q0 114 20 104L19 0Z', STIPE_COLOR)
    ),
    drawGroup(
      [270, 250, -7],
      drawSolid('M0 0C40-22 100-26 170-24V8C100 12 40 10 0 0Z', '#cdd2d2'),
      drawSolid('M170-26H286q18 18 0 38H170Z', '#96552c'),
      drawFill(getEllipsePath(196, -7, 4) + getEllipsePath(262, -7, 4), '#e8c98a')
    )
  );
}

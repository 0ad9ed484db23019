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
import {
  drawAlmond,
  drawBowl,
  drawFly,
  drawLeaf,
  drawStarAnise,
  drawVapor,
  drawWheatEar
} from './smell-motifs';

const SMELLS: Record<string, string[]> = {
  mild: [
    drawShadow(320, 388, 120),
    drawGroup(
      [320, 244, -4, 1.4],
      drawCap('#e9dcc2'),
      drawSolid('M-24-2C-22 40-32 70-30 92C-20 108 20 108 30 92C32 70 22 40 24-2Z', '#f4eddc')
    ),
    drawVapor(320, 122, 1, '#d2bf96')
  ],
  aniseed: [
    drawShadow(320, 388, 220),
    drawGroup([240, 245], drawStarAnise()),
    drawGroup([450, 300, 20], drawAlmond()),
    drawGroup([505, 350, 75, 0.9], drawAlmond()),
    drawVapor(430, 180)
  ],
  mealy: [
    drawShadow(310, 388, 190),
    drawGroup([440, 385, 14, 1.1], drawWheatEar()),
    drawGroup([270, 268], drawBowl('#b07c48', '#fdfaf2')),
    drawVapor(232, 148)
  ],
  radish: [
    drawShadow(330, 388, 200),
    ...[-38, 30, -4].map((rotation) => drawLeaf([250, 196, rotation, 1.45])),
    drawSolid(
      'M250 186C346 186 352 300 270 346C256 360 262 384 284 400C246 392 240 364 232 346C150 300 154 186 250 186Z',
      '#c63a4c'
    ),
    drawFill(
      'M204 324Q250 340 298 324L270 346C256 360 262 384 284 400C246 392 240 364 232 346Z',
      '#f8ece2',
      0.92
    ),
    drawSolid(getEllipsePath(440, 320, 66, 64), '#c63a4c'),
    drawFill(getEllipsePath(436, 318, 56, 55), '#fbf6ec'),
    drawRepeated(12, (index) =>
      drawGroup([436, 318, index * 30], drawLine('M0 12V44', '#d8c8b0', 2, 0.8))
    ),
    drawVapor(410, 220)
  ],
  fruity: [
    drawShadow(325, 388, 190),
    drawLine('M246 116q-2-34 16-54', '#6a4826', 8, 1),
    drawLeaf([252, 92, -70, 0.8]),
    drawSolid(
      'M246 108C292 108 286 180 320 232C372 316 322 388 246 388S122 316 172 232C206 180 200 108 246 108Z',
      '#cfc05a'
    ),
    drawSolid(
      'M420 250C476 216 516 272 502 326S452 396 420 384C388 396 352 380 338 326S364 216 420 250Z',
      '#cc4e34'
    ),
    drawLine('M420 256q0-26 12-40', '#6a4826', 6, 1),
    drawVapor(396, 180)
  ],
  garlic: [
    drawShadow(325, 388, 190),
    drawSolid(
      'M254 84L286 80C282 170 404 194 404 292C404 362 330 388 270 382C210 388 136 362 136 292C136 194 258 170 254 84Z',
      '#f6eedf'
    ),
    drawLine(
      'M264 130C250 210 160 250 204 372M270 130C268 230 226 290 256 380M276 130C284 220 340 280 304 380M282 150C320 220 392 260 350 364',
      '#96687c',
      3,
      0.55
    ),
    drawRepeated(9, (index) =>
      drawLine(`M${246 + index * 6} 382l${index * 3 - 12} 15`, '#a5844e', 3, 1)
    ),
    drawSolid(
      'M500 250C506 290 548 330 508 372C484 394 436 390 416 372C462 356 490 310 500 250Z',
      '#e9cfc4'
    ),
    drawVapor(420, 190)
  ],
  fishy: [
    drawShadow(320, 380, 210),
    drawSolid('M470 276L570 206C556 250 548 262 540 278C548 296 556 306 570 346Z', '#6f8794'),
    drawSolid('M250 212L306 160C330 176 352 200 366 226ZM300 336L346 372L364 326Z', '#6f8794'),
    drawSolid('M72 280C150 182 350 182 486 266V290C350 366 150 366 72 280Z', '#cfd6d2'),
    drawFill('M84 268C160 182 350 184 486 266C350 244 220 238 84 268Z', '#54748a', 0.8),
    drawRepeated(27, (index) =>
      drawLine(
        `M${222 + Math.floor(index / 3) * 24} ${254 + (index % 3) * 20 + (Math.floor(index / 3) % 2) * 8}q10 8 0 16`
      )
    ),
    drawLine('M166 228Q200 280 166 328M74 281l36 8', undefined, 3, 0.7),
    drawFill(getEllipsePath(128, 266, 13), '#f7f0e3') +
      drawFill(getEllipsePath(128, 266, 7.5), '#26221e'),
    drawVapor(160, 160)
  ],
  spicy: [
    drawShadow(325, 388, 230),
    drawSolid(getEllipsePath(450, 280, 108, 104), '#7a4e2a'),
    drawFill(getEllipsePath(460, 264, 86, 78), '#fdfaf2'),
    drawSolid(getEllipsePath(462, 262, 64, 57), '#eee6d4'),
    drawGroup([226, 278, 0, 0.95], drawBowl('#a4553a', '#e0a01e')),
    drawVapor(190, 160)
  ],
  chemical: [
    drawShadow(325, 388, 220),
    drawSolid(
      'M194 196h84v30c50 8 64 24 64 54v84q0 22-22 22H152q-22 0-22-22v-84c0-30 14-46 64-54Z',
      '#35426a'
    ),
    drawSolid('M184 160h104v42H184Z', '#3c342e'),
    drawFill('M176 282h120v76H176Z', '#f1e7d0'),
    drawFill('M236 292c26 34 20 56 0 56s-26-22 0-56Z', '#35426a'),
    drawLine('M150 286v70', '#ffffff', 7, 0.35),
    drawSolid('M402 316h104q32 0 32 34t-32 36H402q-32 0-32-36t32-34Z', '#a9c6b4'),
    drawLine(getEllipsePath(454, 350, 50, 17)),
    ...[
      getEllipsePath(430, 278, 26),
      getEllipsePath(486, 244, 19),
      getEllipsePath(446, 204, 13)
    ].map((path) => drawFill(path, '#dde9ea', 0.8) + drawLine(path, '#6f94a2', 2.5, 0.9)),
    drawVapor(200, 138)
  ],
  foul: [
    drawShadow(320, 388, 200),
    drawSolid(
      'M120 384C136 340 170 346 190 312S250 290 280 268S360 262 392 292S450 306 470 340S512 356 520 384C400 400 240 400 120 384Z',
      '#66502f'
    ),
    drawRepeated(22, (index) =>
      drawFill(
        getEllipsePath(
          320 + 6.5 * index * Math.sin(index * 2.4),
          346 + 1.7 * index * Math.cos(index * 2.4),
          7 + (index % 4) * 3,
          6
        ),
        index % 3 ? '#43321e' : '#9ca478',
        0.8
      )
    ),
    drawVapor(250, 238, 5, '#7f8a36'),
    drawLine('M172 180c-60 10-60 70-20 60s0-50-50-10', undefined, 2, 0.35),
    drawGroup([190, 172, -20, 1.3], drawFly()),
    drawGroup([460, 130, 15, 1.3], drawFly())
  ]
};

export function drawSmell(answerId: string): string | undefined {
  return answerId in SMELLS ? drawDocument(...SMELLS[answerId]) : undefined;
}

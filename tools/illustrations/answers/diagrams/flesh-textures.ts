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

const FLESH_COLOR = '#f4ecd8';
const ACCENT_COLOR = '#b4482a';

const TEXTURES: Record<string, string[]> = {
  // A stipe that tears lengthwise into fibres.
  fleshy: [
    drawShadow(320, 400, 150),
    drawGroup(
      [320, 134],
      drawGroup([0, 0, 0, 1.4], drawCap('#b07c48')),
      drawRepeated(9, (index) =>
        drawLine(
          `M0 ${70 + index * 6}Q${(index - 4) * 4} 170 ${(index - 4) * 15} ${232 + (index % 3) * 12}`,
          '#c9b48a',
          3.5,
          1
        )
      ),
      drawSolid(
        'M-38 0C-36 110-60 190-128 232L-92 262C-30 210-6 150 0 76C6 150 30 210 92 262L128 232C60 190 36 110 38 0Z',
        FLESH_COLOR
      ),
      drawLine(
        'M-24 20C-24 120-50 196-114 242M-11 30C-14 130-40 204-102 252M24 20C24 120 50 196 114 242M11 30C14 130 40 204 102 252',
        undefined,
        1.5,
        0.35
      ),
      drawLine(
        'M-112 170h-70m16-14l-16 14l16 14M112 170h70m-16-14l16 14l-16 14',
        ACCENT_COLOR,
        6,
        1
      )
    )
  ],
  // A stipe snapped across, with crumbs.
  brittle: [
    drawShadow(330, 400, 150),
    drawGroup(
      [276, 126, -20],
      drawGroup([0, 0, 0, 1.25], drawCap('#b8483c')),
      drawSolid('M-38 0V112l20 6l16-7l20 8l20-5V0Z', '#faf6ec')
    ),
    drawGroup(
      [340, 282, 18],
      drawSolid('M-38 0l20 6l16-7l20 8l20-5V100Q38 120 0 120T-38 100Z', '#faf6ec')
    ),
    ...[
      [400, 262, 0, 1],
      [426, 300, 40, 0.7],
      [404, 334, 80, 0.8],
      [436, 388, 20, 1.1],
      [396, 394, 60, 0.7]
    ].map((transform) => drawGroup(transform, drawSolid('M-9-5L2-10L10 0L3 9L-8 6Z', '#fffdf6'))),
    drawLine('M392 226l40-22M420 250l46-4M258 276l-44 6M266 302l-34 24', ACCENT_COLOR, 6, 1)
  ],
  // A leather strap that bends without breaking.
  leathery: [
    drawShadow(320, 384, 210),
    drawSolid(
      'M400 362C500 362 510 290 490 250L440 226C446 270 430 292 390 292H140Q96 326 140 362Z',
      '#d2ab76'
    ),
    drawRepeated(4, (index) => drawFill(getEllipsePath(176 + 46 * index, 327, 7), '#5a4126')),
    drawSolid('M190 132H380C490 132 530 250 478 330C476 260 440 202 370 202H190Z', '#96552c'),
    `<path d="M216 143H380C450 143 486 190 494 240M216 191H372C410 191 440 206 462 232" fill="none" stroke="#ecd3a2" stroke-width="3" stroke-dasharray="9 9"/>`,
    drawLine('M204 122H142q-18 0-18 18v54q0 18 18 18h62ZM204 167H116', '#b8923c', 11, 1),
    drawLine('M548 320C596 190 520 84 390 88m20-17l-20 17l21 15', ACCENT_COLOR, 6, 1)
  ],
  // A hoof-shaped bracket beside a cork.
  woody: [
    drawShadow(330, 388, 230),
    drawSolid('M96 70H170V388H96Z', '#75624c'),
    drawLine('M116 80v120M140 150v150M120 260v116M154 84v40', '#33261b', 4, 0.6),
    drawSolid('M166 110C270 110 372 210 392 310C330 340 230 340 166 322Z', '#a39580'),
    drawLine(
      'M168 160Q230 176 276 152M168 210Q260 232 330 200M168 258Q280 284 368 252',
      '#4e3a26',
      5,
      0.6
    ),
    drawSolid('M166 300C240 316 330 314 388 294L394 314C330 344 230 344 166 326Z', '#c89c62'),
    drawSolid('M440 226L450 376Q494 398 538 376L548 226Z', '#cfa066'),
    drawSolid(getEllipsePath(494, 226, 54, 17), '#e0bb86'),
    drawRepeated(26, (index) =>
      drawLine(
        `M${490 + 34 * Math.sin(index * 2.4)} ${256 + index * 4.6}h${3 + (index % 3) * 3}`,
        '#6a4420',
        3,
        0.6
      )
    )
  ],
  // Translucent lobes that wobble.
  gelatinous: [
    drawShadow(320, 380, 180),
    drawSolid(
      'M170 366C120 320 160 270 190 262C160 190 240 150 280 180C300 110 400 130 400 196C470 180 500 250 462 286C520 320 490 366 466 372C380 390 250 388 170 366Z',
      '#eea82c'
    ),
    drawFill(
      'M210 350C190 300 240 290 240 250S300 230 330 200S380 260 420 260S450 340 420 356C350 368 270 366 210 350Z',
      '#fcd766',
      0.65
    ),
    drawLine(
      'M192 262C230 270 250 300 240 336M280 182C310 220 280 260 312 300M400 198C370 230 384 270 360 290M460 286C420 290 400 320 408 350',
      '#b86a14',
      5,
      0.6
    ),
    drawLine(
      'M204 226q8-30 40-32M306 172q16-24 48-18M172 316q2-20 18-30M414 214q24-2 36 16',
      '#fffdf2',
      9,
      0.9
    ),
    drawLine(
      'M122 230q-24 40-8 84M92 240q-16 32-6 62M516 220q26 40 14 84M548 230q16 32 10 62',
      ACCENT_COLOR,
      6,
      1
    )
  ]
};

export function drawFleshTexture(answerId: string): string | undefined {
  return answerId in TEXTURES ? drawDocument(...TEXTURES[answerId]) : undefined;
}

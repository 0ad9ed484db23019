import {
  drawDocument,
  drawFill,
  drawGroup,
  drawLine,
  drawRepeated,
  drawSolid,
  getEllipsePath
} from './drawing';

const TRUNK_COLOR = '#7a5636';

// Each tree stands on the origin.
const STONE_PINE =
  drawLine('M0 0Q6-70 0-120M2-84L-44-132M2-90L46-134', TRUNK_COLOR, 11, 1) +
  drawSolid('M-104-132C-108-176-50-196 0-196S108-176 104-132C60-118-60-118-104-132Z', '#5d7a42');
const CYPRESS = drawSolid('M0 0C-30-6-24-100 0-160C24-100 30-6 0 0Z', '#3f5f3c');
const BROADLEAF =
  drawLine('M0 0V-70', TRUNK_COLOR, 16, 1) +
  drawSolid(
    'M-44-52a36 36 0 0 1-18-66a44 44 0 0 1 62-46a44 44 0 0 1 62 46a36 36 0 0 1-18 66Z',
    '#6f9444'
  );
const SPRUCE =
  drawLine('M0 0V-24', TRUNK_COLOR, 10, 1) +
  drawSolid('M-46-18L-20-62H-34L-12-102H-22L0-150L22-102H12L34-62H20L46-18Z', '#3b6044');

function drawGround(color: string): string {
  return drawSolid('M40 400C60 340 180 326 320 332S580 344 600 400Z', color);
}

const LANDSCAPES: Record<string, string[] | undefined> = {
  mediterranean: [
    drawSolid(getEllipsePath(520, 100, 46), '#f0b93c'),
    drawSolid('M300 290H572L600 400H300Z', '#4f97b8'),
    drawLine('M470 318h44M520 346h46M490 374h40', '#ffffff', 4, 0.7),
    drawSolid('M40 400C50 300 160 262 290 276S430 340 460 400Z', '#d2ac68'),
    drawGroup([190, 330, 0, 1.3], STONE_PINE),
    drawGroup([360, 356], CYPRESS)
  ],
  lowland: [
    drawSolid('M70 380C150 250 300 250 400 300C470 270 550 290 580 380Z', '#b9c47a'),
    drawGround('#8fae56'),
    drawGroup([500, 312, 0, 0.6], BROADLEAF),
    drawGroup([370, 352], BROADLEAF),
    drawGroup([190, 368, 0, 1.6], BROADLEAF)
  ],
  'mountain-or-north': [
    drawSolid('M60 380L250 50L360 230L440 120L590 380Z', '#8d949c'),
    drawFill(
      'M250 50L305 140L274 124L252 156L228 126L198 140ZM440 120L480 190L446 176L424 194L402 172Z',
      '#fffdf8'
    ),
    drawGround('#75935a'),
    drawRepeated(5, (index) =>
      drawGroup([120 + index * 100, 380, 0, 1.05 - (index % 2) * 0.25], SPRUCE)
    )
  ]
};

export function drawRegion(answerId: string): string | undefined {
  const elements = LANDSCAPES[answerId];
  return elements && drawDocument(...elements);
}

import { drawFill, drawGroup, drawLine, drawRepeated, drawSolid, getEllipsePath } from './drawing';

const LEAF_COLOR = '#7d9445';
const LEAF = 'M0 0C-34-30-30-84 0-112C30-84 34-30 0 0Z';

export function drawVapor(x: number, y: number, count = 3, color = '#b79a62'): string {
  return drawRepeated(count, (index) =>
    drawLine(
      `M${x + 36 * index} ${y - (index % 2) * 14}c-20-22 20-36 0-58s8-26 4-34`,
      color,
      6,
      0.6
    )
  );
}

export function drawLeaf(transform: number[]): string {
  return drawGroup(
    transform,
    drawSolid(LEAF, LEAF_COLOR),
    drawLine('M0 0V-98M0-30l-15-20M0-30l15-20M0-56l-13-19M0-56l13-19')
  );
}

export function drawBowl(color: string, powderColor: string): string {
  return (
    drawSolid(getEllipsePath(0, 0, 130, 24), color) +
    drawSolid('M-118 6C-70-20-44-92 0-94S70-20 118 6C60 34-60 34-118 6Z', powderColor) +
    drawSolid(
      'M-130 0C-110 34 110 34 130 0C128 62 90 100 52 108v10H-52v-10C-90 100-128 62-130 0Z',
      color
    )
  );
}

export function drawStarAnise(): string {
  return drawRepeated(8, (index) =>
    drawGroup(
      [0, 0, index * 45 + 8, 1 + 0.07 * Math.sin(index * 2.3)],
      drawSolid('M0 0C-36-44-30-96 0-138C30-96 36-44 0 0Z', '#96552c'),
      drawFill('M0-18C-18-50-15-88 0-118C15-88 18-50 0-18Z', '#4e2a14'),
      drawFill(getEllipsePath(0, -66, 9, 19), '#d39a52'),
      drawFill(getEllipsePath(-3, -72, 2.5, 7), '#f6e0b4')
    )
  );
}

export function drawAlmond(): string {
  return (
    drawSolid('M0-66C34-34 44 14 30 42S-18 68-30 42S-34-34 0-66Z', '#c48a4e') +
    drawLine('M0-50V50M-8-40C-22-10-22 20-14 46M8-40C22-10 22 20 14 46')
  );
}

export function drawWheatEar(): string {
  return (
    drawLine('M0 0V-200', '#b48c3c', 5, 1) +
    drawRepeated(13, (index) =>
      drawGroup(
        [0, -120 - index * 11, index === 12 ? 0 : index % 2 ? 30 : -30],
        drawLine('M0-30V-78', '#b48c3c', 1.5, 1),
        drawFill('M0 0C-14-12-11-30 0-42C11-30 14-12 0 0Z', '#dfb95e'),
        drawLine('M0 0C-14-12-11-30 0-42C11-30 14-12 0 0Z')
      )
    )
  );
}

export function drawFly(): string {
  return (
    drawFill(getEllipsePath(-10, -11, 12, 7) + getEllipsePath(10, -11, 12, 7), '#b9c2c0', 0.9) +
    drawFill(getEllipsePath(0, 0, 13, 8) + getEllipsePath(15, -1, 6), '#35302a')
  );
}

import type { Drawable } from './drawable';
import {
  createBox,
  doBoxesIntersect,
  getLength,
  interpolatePoint,
  resampleLine,
  type Box,
  type Line,
  type Point
} from './geometry';
import { createTextDrawable, measureText, type TextLine } from './text';

const LABEL_PADDING = 6;
const LINE_SAMPLE_SPACING = 6;
const LINE_LABEL_REPEAT_DISTANCE = 420;
const MIN_STRAIGHTNESS = 0.96;

// Unit offsets from the anchor, in order of preference.
export const CENTERED = [{ x: 0, y: 0 }];
export const AROUND = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 }
];

/** Greedy label layout over a whole zoom level, so that tile edges cannot cut or repeat a label. */
export class LabelLayout {
  readonly drawables: Drawable[] = [];
  private readonly occupiedBoxes: Box[] = [];

  constructor(private readonly frame: Box) {}

  addObstacle(box: Box): void {
    this.occupiedBoxes.push(box);
  }

  /** Returns false, and adds nothing, when the label collides in every one of `directions`. */
  addPointLabel(lines: TextLine[], anchor: Point, directions: Point[], gap = 0): boolean {
    const { width, height } = measureText(lines);
    for (const direction of directions) {
      const center = {
        x: anchor.x + direction.x * (width / 2 + gap),
        y: anchor.y + direction.y * (height / 2 + gap)
      };
      if (!this.reserveBoxes([createBox(center, width + LABEL_PADDING, height + LABEL_PADDING)]))
        continue;
      this.drawables.push(
        createTextDrawable(
          lines,
          center,
          direction.x === 0 ? 'center' : direction.x > 0 ? 'left' : 'right'
        )
      );
      return true;
    }
    return false;
  }

  /** Repeats `text` along the straight stretches of `line`, `offset` above them. */
  addLineLabels(text: TextLine, line: Line, offset: number): void {
    const { width, height } = measureText([text]);
    const samples = resampleLine(line, LINE_SAMPLE_SPACING);
    const spanCount = Math.ceil(width / LINE_SAMPLE_SPACING);
    let nextIndex = spanCount;
    samples.forEach((first, index) => {
      const last = samples[index + spanCount];
      if (
        !last ||
        index < nextIndex ||
        getLength(first, last) < MIN_STRAIGHTNESS * spanCount * LINE_SAMPLE_SPACING
      )
        return;
      const angle = Math.atan((last.y - first.y) / (last.x - first.x));
      const shiftPoint = ({ x, y }: Point) => ({
        x: x + offset * Math.sin(angle),
        y: y - offset * Math.cos(angle)
      });
      const baseline = resampleLine([first, last], LINE_SAMPLE_SPACING).map(shiftPoint);
      if (
        !this.reserveBoxes(
          baseline.map((point) => createBox(point, height + LABEL_PADDING, height + LABEL_PADDING))
        )
      )
        return;
      this.drawables.push(
        createTextDrawable([text], shiftPoint(interpolatePoint(first, last, 0.5)), 'center', angle)
      );
      nextIndex = index + spanCount + LINE_LABEL_REPEAT_DISTANCE / LINE_SAMPLE_SPACING;
    });
  }

  isFree(box: Box): boolean {
    const { left, top, right, bottom } = this.frame;
    const isInFrame =
      box.left >= left && box.top >= top && box.right <= right && box.bottom <= bottom;
    return (
      isInFrame && !this.occupiedBoxes.some((occupiedBox) => doBoxesIntersect(box, occupiedBox))
    );
  }

  private reserveBoxes(boxes: Box[]): boolean {
    const areFree = boxes.every((box) => this.isFree(box));
    if (areFree) this.occupiedBoxes.push(...boxes);
    return areFree;
  }
}

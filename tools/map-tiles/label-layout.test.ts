import { AROUND, CENTERED, LabelLayout } from './label-layout';
import type { TextLine } from './text';

const FRAME = { left: 0, top: 0, right: 400, bottom: 400 };
const LABEL: TextLine[] = [
  { text: 'Puits du Roi', font: 'InterSemiBold', size: 12, color: '#000000' }
];
const CENTER = { x: 200, y: 200 };

test('drops a label that would overlap another', () => {
  const layout = new LabelLayout(FRAME);
  layout.addPointLabel(LABEL, CENTER, CENTERED);

  expect(layout.addPointLabel(LABEL, { x: 230, y: 205 }, CENTERED)).toBe(false);
});

test('moves a label to the free side of its anchor', () => {
  const layout = new LabelLayout(FRAME);
  layout.addObstacle({ ...FRAME, bottom: 200 });

  layout.addPointLabel(LABEL, CENTER, AROUND, 8);

  const { top, bottom } = layout.drawables[0]!.box;
  expect((top + bottom) / 2).toBeGreaterThan(208);
});

test('drops a label that the edge of the map would cut', () => {
  expect(new LabelLayout(FRAME).addPointLabel(LABEL, { x: 10, y: 200 }, CENTERED)).toBe(false);
});

import { createRandom, sampleRange } from '../../core/math';
import { drawDocument, drawFill, drawGroup, drawLine, drawRepeated } from './drawing';

const SPORE_COLORS: Record<string, string> = {
  white: '#f1ebd8',
  yellow: '#deb455',
  pink: '#d69a82',
  green: '#8a9670',
  brown: '#9a5a28',
  black: '#2c2028'
};
const RAY_COUNT = 96;
/** Inner radius of successive rays; the short ones fall between lamellulae. */
const RAY_STARTS = [34, 104, 62, 104];

/** A deposit that straddles a white and a dark sheet, as the help text recommends. */
export function drawSporePrint(answerId: string): string | undefined {
  const color = SPORE_COLORS[answerId];
  if (!color) return undefined;
  const random = createRandom('spore-print');
  const drawRay = (index: number) => {
    const [start, end] = [
      RAY_STARTS[index % 4] + sampleRange(random, 0, 14),
      sampleRange(random, 156, 166)
    ];
    return drawGroup(
      [0, 0, (index * 360) / RAY_COUNT],
      drawFill(
        `M0 ${start}L-4.3 ${end - 12}Q0 ${end + 8} 4.3 ${end - 12}Z`,
        color,
        sampleRange(random, 0.8, 1)
      )
    );
  };
  return drawDocument(
    drawGroup(
      [320, 220, -2],
      drawFill('M-246-184h504v382h-504Z', '#4d3c1c', 0.16),
      drawFill('M-252-191H0V191H-252Z', '#fffefb'),
      drawFill('M0-191H252V191H0Z', '#57534f'),
      drawLine('M-252-191H252V191H-252Z', undefined, 1.5, 0.35),
      `<circle r="98" fill="none" stroke="${color}" stroke-width="124" opacity="0.55"/>`,
      drawRepeated(RAY_COUNT, drawRay)
    )
  );
}

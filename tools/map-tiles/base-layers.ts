import { createShapeDrawable, type Drawable } from './drawable';
import { FOREST } from './forest';
import { getBoundingBox, getScanlineIntervals, type Line, type Point } from './geometry';
import type { Scene } from './scene';
import {
  COLORS,
  getWidthScale,
  LINE_STYLES,
  MIN_ZOOMS,
  PATH_STYLES,
  STAND_STYLES,
  type LineStyle,
  type TreeSymbol
} from './style';

const CASING_WIDTH = 0.75;
const TREE_SPACING = 58;
const TREE_MARGIN = 7;

function createLineLayer(features: { shape: Line }[], style: LineStyle, zoom: number): Drawable[] {
  const scale = getWidthScale(zoom);
  const width = style.width * scale;
  const dash = style.dash?.map((length) => length * Math.sqrt(scale));
  const casingWidth = width + 2 * CASING_WIDTH * Math.sqrt(scale);
  const { casingColor } = style;
  // Every casing precedes every fill, so that lines merge where they cross.
  return [
    ...(casingColor
      ? features.map(({ shape }) =>
          createShapeDrawable([shape], { stroke: casingColor, width: casingWidth })
        )
      : []),
    ...features.map(({ shape }) =>
      createShapeDrawable([shape], { stroke: style.color, width, dash })
    )
  ];
}

function createTreeSymbol(symbol: TreeSymbol, { x, y }: Point): Drawable {
  const crown =
    symbol === 'conifer'
      ? [
          { x, y: y - 5 },
          { x: x + 3.2, y: y + 2.5 },
          { x: x - 3.2, y: y + 2.5 },
          { x, y: y - 5 }
        ]
      : Array.from({ length: 17 }, (_, index) => ({
          x: x + 3.2 * Math.sin((index * Math.PI) / 8),
          y: y - 1 + 3.5 * Math.cos((index * Math.PI) / 8)
        }));
  return createShapeDrawable(
    [
      crown,
      [
        { x, y: y + 2.5 },
        { x, y: y + 5 }
      ]
    ],
    { stroke: COLORS.treeSymbol, width: 0.9 }
  );
}

/** Repeats tree symbols on a staggered grid, so that colour is not the only cue for conifers. */
function createTreeSymbols({ shape, tree_group: treeGroup }: Scene['stands'][number]): Drawable[] {
  const { symbols } = STAND_STYLES[treeGroup];
  const { top, bottom } = getBoundingBox(shape.flat());
  const drawables: Drawable[] = [];
  for (
    let row = Math.ceil((top + TREE_MARGIN) / TREE_SPACING);
    row * TREE_SPACING < bottom - TREE_MARGIN;
    row++
  ) {
    const y = row * TREE_SPACING;
    const stagger = (row % 2) / 2;
    for (const [start, end] of getScanlineIntervals(shape, y)) {
      for (
        let column = Math.ceil((start + TREE_MARGIN) / TREE_SPACING - stagger);
        (column + stagger) * TREE_SPACING < end - TREE_MARGIN;
        column++
      ) {
        drawables.push(
          createTreeSymbol(symbols[column % symbols.length] ?? 'broadleaf', {
            x: (column + stagger) * TREE_SPACING,
            y
          })
        );
      }
    }
  }
  return drawables;
}

function createStandLayer({ stands, zoom }: Scene): Drawable[] {
  // The stroke in the fill colour covers the seam that antialiasing leaves between two stands.
  const fills = stands.map(({ shape, tree_group: treeGroup }) => {
    const { color } = STAND_STYLES[treeGroup];
    return createShapeDrawable(shape, { fill: color, stroke: color, width: 0.5 });
  });
  return zoom >= MIN_ZOOMS.treeSymbol ? [...fills, ...stands.flatMap(createTreeSymbols)] : fills;
}

function createPathLayers({ paths, zoom }: Scene): Drawable[] {
  return Object.entries(PATH_STYLES).flatMap(([pathClass, style]) => {
    const features = paths.filter((path) => path.pathClass === pathClass);
    if (zoom >= MIN_ZOOMS.casing) return createLineLayer(features, style, zoom);
    if (pathClass === 'track') return createLineLayer(features, LINE_STYLES.overviewTrack, zoom);
    return zoom >= MIN_ZOOMS.minorPath
      ? createLineLayer(features, LINE_STYLES.overviewPath, zoom)
      : [];
  });
}

/** Masks the line caps that overshoot the bounds, and draws the neatline. */
function createFrameLayer({ frame: { left, top, right, bottom } }: Scene): Drawable[] {
  const createRing = (margin: number) => [
    { x: left - margin, y: top - margin },
    { x: right + margin, y: top - margin },
    { x: right + margin, y: bottom + margin },
    { x: left - margin, y: bottom + margin },
    { x: left - margin, y: top - margin }
  ];
  return [
    createShapeDrawable([createRing(LINE_STYLES.river.width), createRing(0)], {
      fill: COLORS.background
    }),
    createShapeDrawable([createRing(0)], { stroke: COLORS.frame, width: 1.5 })
  ];
}

/** Returns everything below the labels, in drawing order. */
export function createBaseLayers(scene: Scene): Drawable[] {
  const { zoom, watercourses, roads } = scene;
  const rivers = watercourses.filter(({ name }) => FOREST.rivers.includes(name ?? ''));
  return [
    ...scene.builtUpAreas.map(({ shape }) =>
      createShapeDrawable(shape, { fill: COLORS.builtUpArea })
    ),
    ...createStandLayer(scene),
    ...createLineLayer(
      scene.outline.shape.map((shape) => ({ shape })),
      LINE_STYLES.outline,
      zoom
    ),
    ...createLineLayer(zoom >= MIN_ZOOMS.contour ? scene.contours : [], LINE_STYLES.contour, zoom),
    ...createLineLayer(watercourses, LINE_STYLES.stream, zoom),
    ...createLineLayer(rivers, LINE_STYLES.river, zoom),
    ...createPathLayers(scene),
    ...createLineLayer(
      roads.filter(({ kind }) => kind === 'railway'),
      LINE_STYLES.railway,
      zoom
    ),
    ...createLineLayer(
      roads.filter(({ kind }) => kind === 'main_road'),
      LINE_STYLES.main_road,
      zoom
    ),
    ...createFrameLayer(scene)
  ];
}

import type { Drawable } from './drawable';
import { FOREST } from './forest';
import { createBox, type Point } from './geometry';
import { AROUND, CENTERED, LabelLayout } from './label-layout';
import type { Scene } from './scene';
import { COLORS, getWidthScale, MIN_ZOOMS } from './style';
import type { TextLine } from './text';

const MAX_AREA_LABEL_ZOOM = 12;
const FULL_JUNCTION_NAME_ZOOM = 15;
const MAX_LINE_LENGTH = 14;
const VILLAGE_LABEL_GAPS = [-8, 0, 8, 16];
const JUNCTION_PREFIX = /^Carrefour (?:(?:de la|de le|des|du|de) (?!l')|de l'|d')?/i;
const ELIDED_ARTICLE = /[dl]'$/i;
// The hydrographic database numbers its unnamed ditches and channels ("Fossé 01 de la Commune…").
const SERIAL_NAME = /\d/;

/** Breaks a long name in two at the space or hyphen nearest to its middle. */
function wrapName(name: string): string[] {
  const [breakIndex] = [...name.matchAll(/[ -]/g)]
    .map((match) => match.index + 1)
    .sort((a, b) => Math.abs(a - name.length / 2) - Math.abs(b - name.length / 2));
  if (name.length <= MAX_LINE_LENGTH || breakIndex === undefined) return [name];
  return [name.slice(0, breakIndex).trim(), name.slice(breakIndex)];
}

function getJunctionRadius(zoom: number): number {
  return 4.4 * getWidthScale(zoom) ** 0.8;
}

function createJunctionSymbol(center: Point, radius: number): Drawable {
  return {
    box: createBox(center, 3 * radius, 3 * radius),
    draw(context) {
      for (const [color, ratio] of [
        [COLORS.halo, 1.35],
        [COLORS.junction, 1]
      ] as const) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(center.x, center.y, radius * ratio, 0, 2 * Math.PI);
        context.fill();
      }
    }
  };
}

function addVillageLabels(layout: LabelLayout, { villages, zoom }: Scene): void {
  const priorityNames = [...FOREST.towns, ...FOREST.priorityVillages];
  const priorityVillages = priorityNames.flatMap((priorityName) =>
    villages.filter(({ name }) => name === priorityName)
  );
  const otherVillages =
    zoom > FOREST.minZoom ? villages.filter(({ name }) => !priorityNames.includes(name)) : [];
  for (const { name, shape } of [...priorityVillages, ...otherVillages]) {
    const size = (zoom - 1) * (FOREST.towns.includes(name) ? 1.4 : 1.05);
    const lines = wrapName(name).map<TextLine>((text) => ({
      text,
      font: 'RalewayBold',
      size,
      color: COLORS.villageLabel
    }));
    if (layout.addPointLabel(lines, shape, CENTERED)) continue;
    // A few dp are a kilometre in the overview, so only the detailed levels add a gap.
    const gaps = zoom >= MIN_ZOOMS.junctionLabel ? VILLAGE_LABEL_GAPS : [0];
    gaps.some((gap) => layout.addPointLabel(lines, shape, AROUND, gap));
  }
}

/** Returns the forms of a junction's label, the preferred one first. */
function getJunctionLabelForms(name: string, zoom: number): TextLine[][] {
  const style = { font: 'InterSemiBold', size: zoom - 3, color: COLORS.junctionLabel } as const;
  const prefix = JUNCTION_PREFIX.exec(name)?.[0] ?? '';
  const shortName = name.charAt(prefix.length).toUpperCase() + name.slice(prefix.length + 1);
  const shortForm = wrapName(shortName).map((text) => ({ ...style, text }));
  if (zoom < FULL_JUNCTION_NAME_ZOOM || prefix === '') return [shortForm];
  // An elided article cannot end a line.
  const article = ELIDED_ARTICLE.exec(prefix)?.[0] ?? '';
  const prefixLine: TextLine = {
    ...style,
    text: prefix.replace(ELIDED_ARTICLE, '').trim(),
    font: 'InterMedium',
    size: 10
  };
  return [
    [prefixLine, ...wrapName(article + shortName).map((text) => ({ ...style, text }))],
    shortForm
  ];
}

function addWaterLabels(layout: LabelLayout, { watercourses, zoom }: Scene): void {
  for (const { name, shape } of watercourses) {
    if (!name || SERIAL_NAME.test(name)) continue;
    const isRiver = FOREST.rivers.includes(name);
    if (zoom < (isRiver ? FOREST.minZoom + 1 : MIN_ZOOMS.streamLabel)) continue;
    const text: TextLine = {
      text: name,
      font: 'RalewayItalic',
      size: isRiver ? 12.5 : 11,
      color: COLORS.waterLabel
    };
    layout.addLineLabels(text, shape, isRiver ? 0 : 9);
  }
}

/** Returns the junction symbols and all labels, and the number of junctions that have a label. */
export function createLabelLayers(scene: Scene): {
  drawables: Drawable[];
  junctionLabelCount: number;
} {
  const { zoom } = scene;
  const layout = new LabelLayout(scene.frame);
  const radius = getJunctionRadius(zoom);
  const labelledJunctions = zoom >= MIN_ZOOMS.junctionLabel ? scene.junctions : [];
  for (const { shape } of labelledJunctions)
    layout.addObstacle(createBox(shape, 2 * radius, 2 * radius));

  for (const { lines, shape } of zoom <= MAX_AREA_LABEL_ZOOM ? scene.areaLabels : []) {
    const style = {
      font: 'RalewayItalic',
      size: 11 + 4 * (zoom - FOREST.minZoom),
      color: COLORS.areaLabel
    } as const;
    layout.addPointLabel(
      lines.map((text) => ({ ...style, text })),
      shape,
      CENTERED
    );
  }
  addVillageLabels(layout, scene);
  let junctionLabelCount = 0;
  for (const { name, shape } of labelledJunctions) {
    const isAdded = getJunctionLabelForms(name, zoom).some((lines) =>
      layout.addPointLabel(lines, shape, AROUND, radius + 3.2)
    );
    if (isAdded) junctionLabelCount++;
  }
  addWaterLabels(layout, scene);

  // Below the zoom of their labels, junctions give way to the names of villages.
  const visibleJunctions =
    zoom === MIN_ZOOMS.junctionLabel - 1
      ? scene.junctions.filter(({ shape }) => layout.isFree(createBox(shape, radius, radius)))
      : labelledJunctions;
  const symbols = visibleJunctions.map(({ shape }) => createJunctionSymbol(shape, radius));
  return { drawables: [...symbols, ...layout.drawables], junctionLabelCount };
}

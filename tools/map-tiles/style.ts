/** Lengths in the style are density-independent pixels; a tile spans 256 of them. */
export const TILE_SIZE_DP = 256;
export const TILE_SIZE_PIXELS = 512;

export const TREE_GROUPS = [
  'oak',
  'beech',
  'chestnut',
  'other_broadleaf',
  'poplar_or_black_locust',
  'mixed_broadleaf_conifer',
  'pine',
  'fir_or_spruce',
  'other_conifer'
] as const;

export type TreeGroup = (typeof TREE_GROUPS)[number];
export type TreeSymbol = 'broadleaf' | 'conifer';

export const STAND_STYLES: Record<TreeGroup, { color: string; symbols: TreeSymbol[] }> = {
  oak: { color: '#DDD79B', symbols: ['broadleaf'] },
  beech: { color: '#B4CF98', symbols: ['broadleaf'] },
  chestnut: { color: '#E3B88F', symbols: ['broadleaf'] },
  other_broadleaf: { color: '#D2E0B4', symbols: ['broadleaf'] },
  poplar_or_black_locust: { color: '#E7EDCB', symbols: ['broadleaf'] },
  mixed_broadleaf_conifer: { color: '#C0DAC6', symbols: ['broadleaf', 'conifer'] },
  pine: { color: '#A3C7AC', symbols: ['conifer'] },
  fir_or_spruce: { color: '#8AAFB0', symbols: ['conifer'] },
  other_conifer: { color: '#B9BFCF', symbols: ['conifer'] }
};

export interface LineStyle {
  color: string;
  /** Width at zoom 15. */
  width: number;
  casingColor?: string;
  dash?: number[];
}

export const PATH_STYLES = {
  footpath: { color: '#80583A', width: 1.3, dash: [4.5, 3.5] },
  bridleway: { color: '#9A4500', width: 1.8, dash: [0.1, 4] },
  track: { color: '#FFFBF0', width: 3, casingColor: '#9A7D55' },
  cycleway: { color: '#A9709B', width: 2, casingColor: '#FFFBF0' }
} satisfies Record<string, LineStyle>;

export const LINE_STYLES = {
  overviewTrack: { color: '#7D644490', width: 1.7 },
  overviewPath: { color: '#7D644460', width: 1 },
  contour: { color: '#A9824F55', width: 0.9 },
  outline: { color: '#5C7F4540', width: 6 },
  stream: { color: '#5FA0C2', width: 2 },
  river: { color: '#A5CEE0', width: 13, casingColor: '#6FA9C6' },
  railway: { color: '#FFFBF0', width: 2, casingColor: '#6B5D58', dash: [9, 10] },
  main_road: { color: '#F6C277', width: 6, casingColor: '#B9813A' }
} satisfies Record<string, LineStyle>;

export const COLORS = {
  background: '#F7F0E3',
  builtUpArea: '#E9D9C6',
  treeSymbol: '#41603647',
  frame: '#CDBBA0',
  halo: '#FDFAF0',
  junction: '#B3401E',
  junctionLabel: '#4A3423',
  villageLabel: '#3B2F2F',
  areaLabel: '#35562B',
  waterLabel: '#26668A'
};

export const MIN_ZOOMS = {
  junctionLabel: 13,
  contour: 13,
  minorPath: 12,
  casing: 13,
  treeSymbol: 14,
  streamLabel: 14
};

/** Lines thin more slowly than the map shrinks, so that they stay visible in the overview. */
export function getWidthScale(zoom: number): number {
  return 0.7 ** (15 - zoom);
}

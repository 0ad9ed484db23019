import type { Coordinates, GeoBounds } from '@/shared/geo';

export type TreeGroup =
  | 'oak'
  | 'beech'
  | 'chestnut'
  | 'other_broadleaf'
  | 'poplar_or_black_locust'
  | 'mixed_broadleaf_conifer'
  | 'pine'
  | 'fir_or_spruce'
  | 'other_conifer';

export interface LineStyle {
  color: string;
  width: number;
  casingColor?: string;
  dash?: number[];
}

export interface Stand {
  treeGroup: TreeGroup;
  hectares: number;
  /** Fraction of the wooded area. */
  share: number;
}

/** The output of `npm run map:build`, described in docs/map.md. */
interface Forest {
  tileFileName: string;
  bounds: GeoBounds;
  minZoom: number;
  maxZoom: number;
  junctions: (Coordinates & { name: string })[];
  villages: (Coordinates & { name: string })[];
  legend: {
    background: string;
    junction: string;
    treeGroups: Record<TreeGroup, string>;
    paths: Record<'track' | 'footpath' | 'bridleway' | 'cycleway', LineStyle>;
    lines: Record<'mainRoad' | 'railway' | 'stream' | 'contour' | 'outline', LineStyle>;
  };
  statistics: {
    woodedHectares: number;
    /** Largest first. */
    treeGroups: Stand[];
    pathKilometers: number;
    junctionCount: number;
  };
}

export const FOREST: Forest = require('../../../../assets/map/compiegne.json');

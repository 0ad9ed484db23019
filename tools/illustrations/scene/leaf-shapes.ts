export interface LeafShape {
  /** Blade length in centimetres, reduced for large leaves so that they do not hide a specimen. */
  length: number;
  /** Petiole length divided by blade length. */
  petioleRatio: number;
  veinCount: number;
  /** Forward sweep of the margin; negative values give a heart-shaped base. */
  sweep: number;
  deadColors: string[];
  livingColor: string;
  /** Half width divided by length, at t from 0 (base) to 1 (tip). */
  getHalfWidth(t: number): number;
}

/** An outline that is widest below the middle when skew is under 1, and blunt when taper is under 1. */
const getOutline = (t: number, skew: number, taper: number) =>
  Math.sin(Math.PI * t ** skew) ** taper;
const getTooth = (t: number, toothCount: number) => (t * toothCount) % 1;

export const LEAF_SHAPES = {
  oak: {
    length: 6.2,
    petioleRatio: 0.08,
    veinCount: 5,
    sweep: 0.2,
    deadColors: ['#8a6236', '#a17a48', '#6e4c2c'],
    livingColor: '#587632',
    getHalfWidth: (t) =>
      0.3 * getOutline(t, 1.35, 0.6) * (0.48 + 0.52 * Math.abs(Math.sin(t * 15.7)) ** 0.7)
  },
  chestnut: {
    length: 8,
    petioleRatio: 0.1,
    veinCount: 15,
    sweep: 0.5,
    deadColors: ['#a67c44', '#8c6234', '#b8924e'],
    livingColor: '#4e7230',
    getHalfWidth: (t) => 0.135 * getOutline(t, 0.9, 0.7) * (1 + 0.24 * getTooth(t, 15) ** 2)
  },
  beech: {
    length: 4.8,
    petioleRatio: 0.13,
    veinCount: 8,
    sweep: 0.1,
    deadColors: ['#945e34', '#a87848', '#7a4e2e', '#8a6a44'],
    livingColor: '#62883a',
    getHalfWidth: (t) => 0.31 * getOutline(t, 0.92, 0.85) * (1 + 0.025 * Math.sin(t * 50))
  },
  birch: {
    length: 3.6,
    petioleRatio: 0.35,
    veinCount: 6,
    sweep: 0.1,
    deadColors: ['#cfa538', '#b9882f', '#8e6532'],
    livingColor: '#749440',
    getHalfWidth: (t) => 0.37 * getOutline(t, 0.5, 1.15) * (1 + 0.12 * getTooth(t, 18))
  },
  poplar: {
    length: 3.4,
    petioleRatio: 0.7,
    veinCount: 4,
    sweep: 0,
    deadColors: ['#cdaa44', '#a8844a', '#6a5844'],
    livingColor: '#6c8a4c',
    getHalfWidth: (t) => 0.48 * getOutline(t, 0.85, 0.55) * (1 + 0.09 * Math.abs(Math.sin(t * 28)))
  },
  hornbeam: {
    length: 4.8,
    petioleRatio: 0.14,
    veinCount: 13,
    sweep: 0.1,
    deadColors: ['#b8923e', '#9a7440', '#80603a'],
    livingColor: '#5e8434',
    getHalfWidth: (t) =>
      0.24 * getOutline(t, 0.8, 0.85) * (1 + 0.1 * getTooth(t, 13) + 0.05 * getTooth(t, 26))
  },
  alder: {
    length: 4.2,
    petioleRatio: 0.28,
    veinCount: 7,
    sweep: 0.42,
    deadColors: ['#5e5030', '#6c6236', '#54402a'],
    livingColor: '#43682f',
    getHalfWidth: (t) => 0.42 * getOutline(t, 1.3, 0.55) * (1 + 0.05 * getTooth(t, 16))
  },
  cistus: {
    length: 3.2,
    petioleRatio: 0.06,
    veinCount: 5,
    sweep: 0.1,
    deadColors: ['#8e8458', '#7a6644', '#9a9468'],
    livingColor: '#748a5c',
    getHalfWidth: (t) => 0.17 * getOutline(t, 0.9, 0.6)
  },
  willow: {
    length: 5.5,
    petioleRatio: 0.08,
    veinCount: 12,
    sweep: 0.3,
    deadColors: ['#b09a50', '#8e7444', '#77603c'],
    livingColor: '#7a9654',
    getHalfWidth: (t) => 0.095 * getOutline(t, 0.8, 0.9)
  },
  lime: {
    length: 4,
    petioleRatio: 0.55,
    veinCount: 5,
    sweep: -0.42,
    deadColors: ['#c0a048', '#9c7a42'],
    livingColor: '#648a38',
    getHalfWidth: (t) => 0.44 * getOutline(t, 0.62, 0.8) * (1 + 0.04 * getTooth(t, 24))
  }
} satisfies Record<string, LeafShape>;

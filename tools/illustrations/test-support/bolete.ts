import type { BoleteMorphology } from '../morphology/bolete';

/** A brown bolete with yellow pores, a plain stipe and unchanging flesh. */
export const PLAIN_BOLETE: BoleteMorphology = {
  cap: {
    diameter: 12,
    heightRatio: 0.6,
    waviness: 0.7,
    colors: ['#694023', '#b8915f'],
    mottleColor: '#a07648'
  },
  hymenophore: {
    kind: 'pores',
    youngColor: '#efdf88',
    color: '#ebc95c',
    marginColor: '#e8d06a',
    tubeColor: '#d9bb3c',
    poreSize: 0.07,
    angularity: 0.2,
    bulge: 0.08
  },
  stipe: { height: 9, radii: [1.6, 2.2, 2.4], colors: ['#bf9f72', '#e9e0ca'] },
  flesh: { color: '#f0e8d5', pigments: [], changes: [] }
};

import type { OtherFormMorphology } from '../morphology/other-forms';

/** Generic specimens for answers that name no species, by `criterionId--answerId`. */
export const OTHER_FORM_EXAMPLES: Record<string, OtherFormMorphology> = {
  'hymenophore--smooth': {
    form: 'cup',
    shape: 'saucer',
    width: 5,
    innerColor: '#c68e48',
    outerColor: '#dcc094',
    waviness: 0.9,
    flesh: { color: '#eadcbc' }
  },
  'hymenophore--pitted': {
    form: 'lobed-head',
    shape: 'round-morel',
    height: 7.5,
    width: 6.4,
    color: '#a8824a',
    ridgeColor: '#dcc28c',
    stipe: { length: 3, width: 2.8, color: '#ebdfc2' },
    interior: 'hollow',
    flesh: { color: '#eee5cc' }
  },
  'hymenophore--enclosed': {
    form: 'ball',
    shape: 'pear',
    height: 5.2,
    width: 4.4,
    colors: ['#cdbb96', '#d9c8a2', '#bfa274'],
    ornament: 'warts',
    ornamentColor: '#a8885a',
    flesh: { color: '#f2eee2' }
  }
};

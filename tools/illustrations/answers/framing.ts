import type { SceneView } from '../forms/scene-request';

/** Camera target by `criterionId`, or by `criterionId--answerId`, which takes precedence. */
const ANSWER_VIEWS: Record<string, SceneView> = {
  'hymenophore--pores': 'pores',
  'hymenophore--gills': 'pores',
  'hymenophore--ridges': 'pores',
  'hymenophore--spines': 'pores',
  'hymenophore--smooth': 'habit',
  'hymenophore--pitted': 'specimen',
  'hymenophore--enclosed': 'habit',
  'growth-form': 'habit',
  'head-pattern': 'specimen',
  'head-attachment': 'section',
  'coral-branching': 'specimen',
  'cap-color': 'cap',
  'pore-color': 'underside',
  'pore-bruising': 'pores',
  'stipe-ornament': 'stipe-surface',
  'flesh-color-change': 'section',
  'flesh-color': 'section-cap',
  'pore-size': 'pores',
  'cap-surface': 'cap-surface',
  'cap-diameter': 'size',
  'stipe-position': 'specimen',
  'stipe-ring': 'ring',
  'ring-type': 'ring',
  'stipe-color': 'stipe',
  'stipe-shape': 'specimen',
  'stipe-interior': 'section-stipe',
  'stipe-base-flesh': 'section-base',
  'stipe-ornament-color': 'stipe-surface',
  'reticulum-mesh': 'stipe-surface',
  'flesh-change-zone': 'section',
  'line-above-tubes': 'section-cap',
  'stipe-structure': 'section-stipe',
  'cap-shade': 'cap',
  'gill-color': 'pores',
  'gill-attachment': 'section-gills',
  'gill-spacing': 'pores',
  latex: 'pores',
  volva: 'base',
  'cap-shape': 'cap-profile',
  'cap-margin': 'cap-margin',
  'stipe-surface': 'stipe-surface',
  substrate: 'habit',
  clustering: 'habit'
};

export function getAnswerView(criterionId: string, answerId: string): SceneView {
  const view = ANSWER_VIEWS[`${criterionId}--${answerId}`] ?? ANSWER_VIEWS[criterionId];
  if (!view)
    throw new Error(
      `ANSWER_VIEWS has no row for criterionId "${criterionId}" and answerId "${answerId}"`
    );
  return view;
}

import { defineMessages } from '../define-messages';

export const comparison = defineMessages({
  en: {
    title: 'Compare',
    change: 'Change',
    changeSpecies: 'Change {{name}}',
    chooseSpecies: 'Choose a species',
    suggestedLookAlikes: 'Or start with a look-alike',
    keyFeatures: 'What to look for',
    different: 'What tells them apart',
    noDifference: 'No single feature of the questions always separates these two species.',
    overlapping: 'What can be alike',
    overlappingHint: 'They overlap here, so these features do not settle it.',
    identical: 'What they share',
    notApplicable: 'Does not apply'
  },
  fr: {
    title: 'Comparer',
    change: 'Changer',
    changeSpecies: 'Changer {{name}}',
    chooseSpecies: 'Choisir une espèce',
    suggestedLookAlikes: 'Ou commencez par un sosie',
    keyFeatures: 'Ce qu’il faut regarder',
    different: 'Ce qui les distingue',
    noDifference: 'Aucun caractère des questions ne sépare à coup sûr ces deux espèces.',
    overlapping: 'Ce qui peut se ressembler',
    overlappingHint: 'Ces caractères se recoupent : ils ne permettent pas de trancher.',
    identical: 'Ce qu’elles ont en commun',
    notApplicable: 'Sans objet'
  }
});

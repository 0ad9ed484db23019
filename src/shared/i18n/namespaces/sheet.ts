import { defineMessages } from '../define-messages';

export const sheet = defineMessages({
  en: {
    pictureKinds: { illustration: 'Illustration', photograph: 'Photograph', own: 'Your photo' },
    pictureIndex: '{{number}} of {{total}}',
    pictureViews: {
      habit: 'The whole fungus',
      section: 'Cut in half',
      boleteSection: 'Freshly cut on the left, some minutes later on the right',
      pores: 'The pores, close up',
      underside: 'The underside, close up',
      'cap-surface': 'The upper surface, close up',
      'stipe-surface': 'The stem, close up'
    },
    identifiedBy: 'identified by {{name}}',
    enlargePicture: 'Enlarge: {{caption}}',
    previousPicture: 'Previous picture',
    nextPicture: 'Next picture',
    unconfirmedTitle: 'Your identification is unconfirmed',
    unconfirmedMessage:
      'Your answers do not settle which species you have, so none is marked as edible here. Do not eat it.',
    summary: 'How to recognise it',
    lookAlikes: 'Look-alikes',
    showAllLookAlikes: 'Show all {{total}} look-alikes',
    compare: 'Compare',
    compareWith: 'Compare with {{name}}',
    compareWithAnother: 'Compare with another species',
    expertOnlyTitle: 'Only an expert can tell them apart',
    expertOnlyMessage: 'The questions alone cannot always separate these two species.',
    noToxicLookAlike:
      'No toxic look-alike is listed for this species. That does not make your find fit to eat: it may be a species that this app does not hold.',
    noLookAlike: 'No look-alike is listed in this edition. Other species may still resemble it.',
    description: 'Description',
    season: 'Season',
    seasonMonths: 'Usually found in: {{months}}',
    seasonHint: 'The usual months. They shift with the region and the weather.',
    monthNames:
      'January February March April May June July August September October November December',
    traits: 'Features',
    forestNote: 'In the forest of Compiègne',
    classification: 'Classification',
    ranks: { order: 'Order', family: 'Family', genus: 'Genus', species: 'Species' },
    authority: 'Authority',
    synonyms: 'Synonyms',
    noSynonyms: 'No synonym is listed.',
    commonNames: 'Common names',
    noCommonName: 'No common name listed',
    languages: { en: 'English', fr: 'French', it: 'Italian', de: 'German', es: 'Spanish' },
    references: 'References'
  },
  fr: {
    pictureKinds: { illustration: 'Illustration', photograph: 'Photographie', own: 'Votre photo' },
    pictureIndex: '{{number}} sur {{total}}',
    pictureViews: {
      habit: 'Le champignon entier',
      section: 'En coupe',
      boleteSection: 'Coupe fraîche à gauche, quelques minutes après à droite',
      pores: 'Les pores, de près',
      underside: 'Le dessous, de près',
      'cap-surface': 'Le dessus, de près',
      'stipe-surface': 'Le pied, de près'
    },
    identifiedBy: 'identifié par {{name}}',
    enlargePicture: 'Agrandir : {{caption}}',
    previousPicture: 'Image précédente',
    nextPicture: 'Image suivante',
    unconfirmedTitle: 'Votre identification n’est pas confirmée',
    unconfirmedMessage:
      'Vos réponses ne suffisent pas à établir l’espèce : aucune n’est donc indiquée ici comme comestible. Ne mangez pas votre récolte.',
    summary: 'Comment le reconnaître',
    lookAlikes: 'Confusions possibles',
    showAllLookAlikes: 'Voir les {{total}} confusions',
    compare: 'Comparer',
    compareWith: 'Comparer avec {{name}}',
    compareWithAnother: 'Comparer avec une autre espèce',
    expertOnlyTitle: 'Seul un spécialiste peut les distinguer',
    expertOnlyMessage: 'Les questions ne suffisent pas toujours à séparer ces deux espèces.',
    noToxicLookAlike:
      'Aucun sosie toxique n’est répertorié pour cette espèce. Votre récolte n’est pas comestible pour autant : il peut s’agir d’une espèce absente de l’application.',
    noLookAlike:
      'Aucun sosie n’est répertorié dans cette édition. D’autres espèces peuvent pourtant lui ressembler.',
    description: 'Description',
    season: 'Saison',
    seasonMonths: 'Mois habituels : {{months}}',
    seasonHint: 'Les mois habituels. Ils varient selon la région et la météo.',
    monthNames:
      'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    traits: 'Caractères',
    forestNote: 'En forêt de Compiègne',
    classification: 'Classification',
    ranks: { order: 'Ordre', family: 'Famille', genus: 'Genre', species: 'Espèce' },
    authority: 'Auteur',
    synonyms: 'Synonymes',
    noSynonyms: 'Aucun synonyme n’est répertorié.',
    commonNames: 'Noms communs',
    noCommonName: 'Aucun nom commun répertorié',
    languages: { en: 'Anglais', fr: 'Français', it: 'Italien', de: 'Allemand', es: 'Espagnol' },
    references: 'Références'
  }
});

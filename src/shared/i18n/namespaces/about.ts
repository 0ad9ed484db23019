import { defineMessages } from '../define-messages';

export const about = defineMessages({
  en: {
    title: 'About',
    appName: 'Boletarium',
    tagline: 'Name a mushroom with a few simple questions, with no signal needed.',
    edition: {
      lite: 'Lite edition · {{count}} species with pores',
      full: 'Full edition · {{count}} species'
    },
    provenanceTitle: 'Written and drawn with an AI model',
    provenanceMessage:
      'No mycologist has reviewed the texts or the illustrations. Names and edibility were checked against public lists: DGfM, TAXREF, FongiBase, Svampeatlas and others.',
    privacyTitle: 'Your finds stay on this phone',
    privacyMessage:
      'No account and no tracking. The internet is only used for pictures you ask for.',
    accept: 'I understand',
    sources: 'Lists used for checking',
    credits: 'Typefaces and icons',
    creditsMessage:
      'Raleway and Inter, under the SIL Open Font License. Lucide icons, under the ISC License.'
  },
  fr: {
    title: 'À propos',
    appName: 'Boletarium',
    tagline: 'Nommez un champignon en quelques questions simples, même sans réseau.',
    edition: {
      lite: 'Édition légère · {{count}} espèces à pores',
      full: 'Édition complète · {{count}} espèces'
    },
    provenanceTitle: 'Écrit et dessiné avec un modèle d’IA',
    provenanceMessage:
      'Aucun mycologue n’a relu les textes ni les illustrations. Les noms et la comestibilité ont été confrontés à des listes publiques : DGfM, TAXREF, FongiBase, Svampeatlas et d’autres.',
    privacyTitle: 'Vos récoltes restent sur ce téléphone',
    privacyMessage: 'Ni compte ni suivi. Internet ne sert qu’aux images que vous demandez.',
    accept: 'J’ai compris',
    sources: 'Listes utilisées pour la vérification',
    credits: 'Polices et icônes',
    creditsMessage: 'Raleway et Inter, sous licence SIL Open Font. Icônes Lucide, sous licence ISC.'
  }
});

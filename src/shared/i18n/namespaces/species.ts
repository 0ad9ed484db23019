import { defineMessages } from '../define-messages';

export const species = defineMessages({
  en: {
    edibility: {
      edible: 'Edible cooked',
      toxicRaw: 'Toxic raw, edible cooked',
      inedible: 'Inedible',
      unknown: 'Unknown: do not eat',
      toxic: 'Toxic',
      deadly: 'Deadly'
    },
    notInEdition: 'Not in this edition'
  },
  fr: {
    edibility: {
      edible: 'Comestible cuit',
      toxicRaw: 'Toxique cru, comestible cuit',
      inedible: 'Non comestible',
      unknown: 'Inconnu : ne pas manger',
      toxic: 'Toxique',
      deadly: 'Mortel'
    },
    notInEdition: 'Absente de cette édition'
  }
});

import { defineMessages } from '../define-messages';

export const safety = defineMessages({
  en: {
    warningTitle: 'A guide, never a guarantee of edibility.',
    warningMessage: 'Have an expert check anything you mean to eat.',
    unwellTitle: 'Feeling unwell?',
    callNowTitle: 'Call at once, even without symptoms',
    callNowMessage:
      'The most dangerous poisonings only show hours or days after the meal. Do not wait, and do not make anyone vomit.',
    callEmergency: 'Call 112',
    emergencyHint: 'The emergency number across Europe, also in the UK.',
    callFailed: 'This device cannot place the call. Dial {{number}} on a phone.',
    poisonCentres: 'Poison centres',
    centres: {
      france: 'France · Centres antipoison',
      belgium: 'Belgium · Centre Antipoisons',
      switzerland: 'Switzerland · Tox Info Suisse',
      unitedKingdom: 'United Kingdom · NHS',
      ireland: 'Ireland · Poisons Line, 8 am to 10 pm'
    },
    whileWaiting: 'To help the doctors',
    keepLeftovers: 'Keep the leftovers',
    keepLeftoversHint: 'Raw mushrooms, peelings, the dish and any photos.',
    noteTimes: 'Note the times',
    noteTimesHint: 'When the meal was eaten, and when the first symptom began.',
    warnOthers: 'Warn everyone who shared the meal',
    warnOthersHint: 'They need to call too, even if they feel well.'
  },
  fr: {
    warningTitle: 'Un guide, jamais une garantie de comestibilité.',
    warningMessage: 'Faites vérifier par un spécialiste tout ce que vous comptez manger.',
    unwellTitle: 'Un malaise ?',
    callNowTitle: 'Appelez aussitôt, même sans symptôme',
    callNowMessage:
      'Les intoxications les plus graves ne se déclarent que des heures ou des jours après le repas. N’attendez pas et ne faites pas vomir.',
    callEmergency: 'Appeler le 112',
    emergencyHint: 'Le numéro d’urgence dans toute l’Europe, Royaume-Uni compris.',
    callFailed: 'Cet appareil ne peut pas appeler. Composez le {{number}} sur un téléphone.',
    poisonCentres: 'Centres antipoison',
    centres: {
      france: 'France · Centres antipoison',
      belgium: 'Belgique · Centre Antipoisons',
      switzerland: 'Suisse · Tox Info Suisse',
      unitedKingdom: 'Royaume-Uni · NHS',
      ireland: 'Irlande · Poisons Line, de 8 h à 22 h'
    },
    whileWaiting: 'Pour aider les médecins',
    keepLeftovers: 'Gardez les restes',
    keepLeftoversHint: 'Champignons crus, épluchures, plat cuisiné et photos.',
    noteTimes: 'Notez les heures',
    noteTimesHint: 'Celle du repas et celle du premier symptôme.',
    warnOthers: 'Prévenez tous les convives',
    warnOthersHint: 'Ils doivent appeler eux aussi, même s’ils se sentent bien.'
  }
});

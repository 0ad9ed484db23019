import { defineMessages } from '../define-messages';

export const downloads = defineMessages({
  en: {
    title: 'HD photos',
    speciesTitle: 'Download HD photos',
    favourites: 'Download for my favourites',
    everything: 'Download everything',
    speciesCount_one: '{{count}} species',
    speciesCount_other: '{{count}} species',
    noFavourites: 'Tap the heart on a species first.',
    size_one: '{{count}} picture · {{size}}',
    size_other: '{{count}} pictures · {{size}}',
    offer:
      'Sharper pictures and extra views, kept on this phone for use offline. Leave the app open while they download.',
    start: 'Download',
    upToDate: 'You already have every HD picture on offer.',
    notHosted: 'No HD picture is on offer for this selection yet.',
    downloading: 'Downloading HD photos',
    progress: '{{number}} of {{total}} · {{size}} of {{totalSize}}',
    finished: 'HD photos downloaded.',
    resumeHint: 'Finished pictures are kept. Download again to get the rest.',
    remove: 'Remove HD photos',
    removalTitle: 'Remove all HD photos?',
    removalMessage: 'The app’s standard pictures and your own photos stay.',
    removed: 'HD photos removed.',
    removalFailed: 'The HD photos could not be removed. Try again.',
    blockers: {
      noHost: {
        label: 'No HD in this version',
        reason: 'This version of the app has no address to download HD photos from.'
      },
      internetOff: { label: 'Offline', reason: 'Switch Internet on in Settings to download.' },
      offline: { label: 'Offline', reason: 'Connect to a network to download.' },
      wifiOnly: {
        label: 'Wi-Fi only',
        reason: 'Join a Wi-Fi network, or switch off “HD on Wi-Fi only” in Settings.'
      }
    },
    failures: {
      failed: 'The download failed. Try again later.',
      timeout: 'The photo server stopped answering. Try again later.',
      damaged: 'The download arrived damaged. Try again later.',
      noSpace: 'This phone does not have enough free space.',
      interrupted: 'The download stopped because the connection changed.'
    }
  },
  fr: {
    title: 'Photos HD',
    speciesTitle: 'Télécharger les photos HD',
    favourites: 'Télécharger pour mes favoris',
    everything: 'Tout télécharger',
    speciesCount_one: '{{count}} espèce',
    speciesCount_other: '{{count}} espèces',
    noFavourites: 'Touchez d’abord le cœur d’une espèce.',
    size_one: '{{count}} image · {{size}}',
    size_other: '{{count}} images · {{size}}',
    offer:
      'Des images plus nettes et d’autres vues, disponibles ensuite hors ligne. Laissez l’application ouverte pendant le téléchargement.',
    start: 'Télécharger',
    upToDate: 'Vous avez déjà toutes les images HD proposées.',
    notHosted: 'Aucune image HD n’est encore proposée pour cette sélection.',
    downloading: 'Téléchargement HD',
    progress: '{{number}} sur {{total}} · {{size}} sur {{totalSize}}',
    finished: 'Photos HD téléchargées.',
    resumeHint: 'Les images terminées sont conservées. Relancez pour obtenir les autres.',
    remove: 'Supprimer les photos HD',
    removalTitle: 'Supprimer toutes les photos HD ?',
    removalMessage: 'Les images d’origine et vos propres photos sont conservées.',
    removed: 'Photos HD supprimées.',
    removalFailed: 'Les photos HD n’ont pas pu être supprimées. Réessayez.',
    blockers: {
      noHost: {
        label: 'Version sans HD',
        reason: 'Cette version de l’application n’a pas d’adresse où télécharger les photos HD.'
      },
      internetOff: {
        label: 'Hors ligne',
        reason: 'Activez Internet dans les réglages pour télécharger.'
      },
      offline: { label: 'Hors ligne', reason: 'Connectez-vous à un réseau pour télécharger.' },
      wifiOnly: {
        label: 'Wi-Fi seulement',
        reason: 'Passez en Wi-Fi, ou désactivez « HD en Wi-Fi seulement » dans les réglages.'
      }
    },
    failures: {
      failed: 'Le téléchargement a échoué. Réessayez plus tard.',
      timeout: 'Le serveur de photos ne répond plus. Réessayez plus tard.',
      damaged: 'Le fichier reçu est endommagé. Réessayez plus tard.',
      noSpace: 'Ce téléphone manque d’espace libre.',
      interrupted: 'Le téléchargement s’est arrêté, car la connexion a changé.'
    }
  }
});

import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    display: 'Display',
    language: 'Language',
    languages: { en: 'English', fr: 'Français' },
    theme: 'Theme',
    themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    units: 'Units',
    unitSystems: { metric: 'Metres', imperial: 'Feet and miles' },
    privacy: 'Location and internet',
    locationEnabled: { title: 'Location', hint: 'For the map, your places and the way back.' },
    internetEnabled: { title: 'Internet', hint: 'Only used when you download HD photos.' },
    hdWifiOnly: { title: 'HD on Wi-Fi only', hint: 'Spares your mobile data.' },
    contentVersion: 'Content version {{version}}',
    storage: {
      title: 'Storage used',
      records: 'Your records',
      ownPhotos: 'Your photos',
      hdPhotos: 'HD photos',
      maps: 'Imported maps'
    },
    backup: {
      title: 'Backup',
      export: 'Export a backup',
      exportHint: 'Nothing is copied to the cloud. Keep this file to move to a new phone.',
      import: 'Import a backup',
      importHint: 'Adds its records and photos to the ones you have.',
      exporting: 'Writing the backup',
      importing: 'Importing the backup',
      keepOpen: 'Keep the app open until this finishes.',
      imported_one: '{{count}} record imported',
      imported_other: '{{count}} records imported',
      nothingNew: 'You already have everything in this backup',
      missingPhotos_one: '{{count}} photo was left out of the backup: its file is missing.',
      missingPhotos_other: '{{count}} photos were left out of the backup: their files are missing.',
      exportFailed: 'The backup was not written',
      importFailed: 'Nothing was imported',
      errors: {
        notBackup: 'This file is not a Boletarium backup.',
        truncated: 'This file is incomplete: its end is missing. Copy it again.',
        damaged: 'This backup is damaged. Try another copy.',
        newerVersion: 'This backup comes from a newer version of Boletarium. Update the app first.',
        tooLarge: 'A backup holds at most 4 GB and 65,000 files, of at most 100 MB each.',
        unsafePath: 'This file points outside the app’s photo folder, so it was refused.',
        notEnoughSpace: 'There is not enough free space on this phone.',
        failed: 'A file could not be read or written. Check the free space, then try again.'
      }
    },
    deletion: {
      button: 'Delete all personal data',
      title: 'Delete everything?',
      message:
        'Your identifications, notes, photos, places, walks, favourites and quiz scores will be erased from this phone. This cannot be undone.',
      confirm: 'Delete everything',
      done: 'All your personal data has been deleted.',
      failed: 'The deletion could not be completed. Try again.'
    }
  },
  fr: {
    display: 'Affichage',
    language: 'Langue',
    languages: { en: 'English', fr: 'Français' },
    theme: 'Thème',
    themes: { system: 'Automatique', light: 'Clair', dark: 'Sombre' },
    units: 'Unités',
    unitSystems: { metric: 'Mètres', imperial: 'Pieds et miles' },
    privacy: 'Localisation et Internet',
    locationEnabled: { title: 'Localisation', hint: 'Pour la carte, vos lieux et le retour.' },
    internetEnabled: { title: 'Internet', hint: 'Ne sert qu’à télécharger les photos HD.' },
    hdWifiOnly: { title: 'HD en Wi-Fi seulement', hint: 'Ménage votre forfait mobile.' },
    contentVersion: 'Version du contenu : {{version}}',
    storage: {
      title: 'Espace utilisé',
      records: 'Votre carnet',
      ownPhotos: 'Vos photos',
      hdPhotos: 'Photos HD',
      maps: 'Cartes importées'
    },
    backup: {
      title: 'Sauvegarde',
      export: 'Exporter une sauvegarde',
      exportHint: 'Rien n’est copié en ligne. Gardez ce fichier pour changer de téléphone.',
      import: 'Importer une sauvegarde',
      importHint: 'Ajoute ses données et ses photos aux vôtres.',
      exporting: 'Sauvegarde en cours',
      importing: 'Import en cours',
      keepOpen: 'Laissez l’application ouverte jusqu’à la fin.',
      imported_one: '{{count}} élément importé',
      imported_other: '{{count}} éléments importés',
      nothingNew: 'Vous avez déjà tout le contenu de cette sauvegarde',
      missingPhotos_one: '{{count}} photo manque à la sauvegarde : son fichier est introuvable.',
      missingPhotos_other:
        '{{count}} photos manquent à la sauvegarde : leurs fichiers sont introuvables.',
      exportFailed: 'La sauvegarde n’a pas été créée',
      importFailed: 'Rien n’a été importé',
      errors: {
        notBackup: 'Ce fichier n’est pas une sauvegarde Boletarium.',
        truncated: 'Ce fichier est incomplet : il en manque la fin. Copiez-le à nouveau.',
        damaged: 'Cette sauvegarde est endommagée. Essayez une autre copie.',
        newerVersion:
          'Cette sauvegarde vient d’une version plus récente de Boletarium. Mettez d’abord l’application à jour.',
        tooLarge:
          'Une sauvegarde contient au plus 4 Go et 65 000 fichiers, de 100 Mo chacun au plus.',
        unsafePath:
          'Ce fichier pointe hors du dossier de photos de l’application : il a été refusé.',
        notEnoughSpace: 'Il n’y a pas assez de place sur ce téléphone.',
        failed: 'Un fichier n’a pas pu être lu ou écrit. Vérifiez l’espace libre, puis réessayez.'
      }
    },
    deletion: {
      button: 'Supprimer toutes mes données',
      title: 'Tout supprimer ?',
      message:
        'Vos identifications, notes, photos, lieux, balades, favoris et scores seront effacés de ce téléphone. C’est définitif.',
      confirm: 'Tout supprimer',
      done: 'Toutes vos données personnelles ont été supprimées.',
      failed: 'La suppression n’a pas pu aller à son terme. Réessayez.'
    }
  }
});

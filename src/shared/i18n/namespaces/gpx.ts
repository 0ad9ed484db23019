import { defineMessages } from '../define-messages';

export const gpx = defineMessages({
  en: {
    title: 'GPX files',
    open: 'Import or export places and walks as GPX',
    working: 'In progress',
    import: 'Import a GPX file',
    importHint: 'Adds the points, tracks and routes from another app or a GPS. Up to {{size}}.',
    export: 'Export as GPX',
    exportHint:
      'All your places, their notes and your saved walks. Anyone with the file can see your spots.',
    defaultPoiName: 'Imported place',
    defaultTrackName: 'Imported walk',
    imported: 'File imported',
    placesAdded_one: '{{count}} place added.',
    placesAdded_other: '{{count}} places added.',
    walksAdded_one: '{{count}} walk added to My Data.',
    walksAdded_other: '{{count}} walks added to My Data.',
    duplicatesSkipped_one: 'You already had {{count}} more.',
    duplicatesSkipped_other: 'You already had {{count}} more.',
    nothingNew: 'You already have everything in this file',
    emptyFile: 'This file has no point, track or route',
    nothingToExport: 'Nothing to export yet: mark a place or record a walk first',
    importFailed: 'Nothing was imported',
    exportFailed: 'The export failed',
    storageFailure: 'The file could not be read or saved. Check your free space, then try again.',
    errors: {
      fileTooLarge: 'The file is larger than {{value}}. Split it into smaller files.',
      tooManyWaypoints: 'The file has more than {{value}} places. Split it into smaller files.',
      tooManyPoints: 'The file has more than {{value}} track points. Split it into smaller files.',
      tooManyLines:
        'The file has more than {{value}} tracks and segments. Split it into smaller files.',
      notGpx: 'This is not a GPX file. Choose a file that ends in .gpx.',
      malformedXml: 'The file is damaged near line {{line}}. Export it again from the other app.',
      invalidLatitude: 'Line {{line}} has an invalid latitude: “{{value}}”.',
      invalidLongitude: 'Line {{line}} has an invalid longitude: “{{value}}”.'
    }
  },
  fr: {
    title: 'Fichiers GPX',
    open: 'Importer ou exporter lieux et balades en GPX',
    working: 'En cours',
    import: 'Importer un fichier GPX',
    importHint:
      'Ajoute les points, traces et itinéraires d’une autre application ou d’un GPS. Jusqu’à {{size}}.',
    export: 'Exporter en GPX',
    exportHint:
      'Tous vos lieux, leurs notes et vos balades enregistrées. Quiconque a le fichier voit vos coins.',
    defaultPoiName: 'Lieu importé',
    defaultTrackName: 'Balade importée',
    imported: 'Fichier importé',
    placesAdded_one: '{{count}} lieu ajouté.',
    placesAdded_other: '{{count}} lieux ajoutés.',
    walksAdded_one: '{{count}} balade ajoutée à Mon carnet.',
    walksAdded_other: '{{count}} balades ajoutées à Mon carnet.',
    duplicatesSkipped_one: 'Vous en aviez déjà {{count}} autre.',
    duplicatesSkipped_other: 'Vous en aviez déjà {{count}} autres.',
    nothingNew: 'Vous avez déjà tout le contenu de ce fichier',
    emptyFile: 'Ce fichier ne contient ni point, ni trace, ni itinéraire',
    nothingToExport: 'Rien à exporter : marquez d’abord un lieu ou enregistrez une balade',
    importFailed: 'Rien n’a été importé',
    exportFailed: 'L’export a échoué',
    storageFailure:
      'Impossible de lire ou d’enregistrer le fichier. Vérifiez l’espace libre, puis réessayez.',
    errors: {
      fileTooLarge: 'Le fichier dépasse {{value}}. Découpez-le en plusieurs fichiers.',
      tooManyWaypoints:
        'Le fichier compte plus de {{value}} lieux. Découpez-le en plusieurs fichiers.',
      tooManyPoints:
        'Le fichier compte plus de {{value}} points de trace. Découpez-le en plusieurs fichiers.',
      tooManyLines:
        'Le fichier compte plus de {{value}} traces et segments. Découpez-le en plusieurs fichiers.',
      notGpx: 'Ce n’est pas un fichier GPX. Choisissez un fichier en .gpx.',
      malformedXml:
        'Le fichier est endommagé vers la ligne {{line}}. Exportez-le à nouveau depuis l’autre application.',
      invalidLatitude: 'La ligne {{line}} contient une latitude incorrecte : « {{value}} ».',
      invalidLongitude: 'La ligne {{line}} contient une longitude incorrecte : « {{value}} ».'
    }
  }
});

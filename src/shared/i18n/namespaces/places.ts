import { defineMessages } from '../define-messages';

export const places = defineMessages({
  en: {
    title: 'Place',
    listTitle: 'Your places',
    listHint: 'Tap a place to be guided to it.',
    speciesSection: 'Your places for this species',
    species: 'Species',
    search: 'Search by name or species',
    noMatch: 'No place found',
    emptyTitle: 'No places yet',
    emptyMessage: 'Use “Mark here” at a find or at the car, or enter coordinates.',
    guide: 'Guide me there',
    details: 'Details of {{name}}',
    delete: 'Delete the place',
    deleted: 'Place deleted. Its notes and photos are kept.',
    marked: 'Marked {{time}}',
    accuracy: 'GPS accuracy ±{{accuracy}}',
    offset: '{{offset}} from you',
    defaultNames: { find: 'Find {{number}}', car: 'Car' },
    form: {
      titles: {
        find: 'Mark here',
        car: 'Mark the car',
        coordinates: 'New place',
        record: 'Edit the place'
      },
      name: 'Name',
      coordinates: 'Coordinates',
      coordinateHint: 'Such as 49.3701, 2.9052 or N 49° 22.206′ E 2° 54.312′, or a map link',
      linkSpecies: 'Link a species',
      unlinkSpecies: 'Unlink {{name}}',
      saveWithDetails: 'Save and add a note or photo',
      discardTitle: 'Discard your changes?',
      discardMessage: 'What you entered for this place has not been saved.',
      discard: 'Discard'
    },
    fix: {
      searching: 'Finding your position. Stay where you are…',
      refining: '±{{accuracy}} so far. Stay where you are…',
      good: 'Position found, ±{{accuracy}}',
      weak: 'Position only known to ±{{accuracy}}',
      missing: 'No GPS position',
      advice: 'Hold the phone where it can see the sky, then try again.'
    },
    nameErrors: {
      empty: 'Enter a name.',
      tooLong: 'Shorten the name to {{maxLength}} characters.'
    },
    coordinateErrors: {
      empty: 'Enter a latitude and a longitude, such as 49.3701, 2.9052.',
      tooLong: 'This text is too long. Enter only the coordinates.',
      unrecognized: 'These coordinates could not be read. Write them like 49.3701, 2.9052.',
      linkWithoutCoordinates: 'This link holds no coordinates. Open it and copy them.',
      latitudeOutOfRange: 'The latitude must be between −90 and 90, not {{value}}.',
      longitudeOutOfRange: 'The longitude must be between −180 and 180, not {{value}}.',
      minutesOutOfRange: 'Minutes must be less than 60, not {{value}}.',
      secondsOutOfRange: 'Seconds must be less than 60, not {{value}}.'
    },
    nearby: {
      title: 'You found this near here: {{name}}',
      message:
        '“{{place}}”, {{distance}} away, {{date}}. This changes no score: look-alikes grow side by side.'
    },
    session: {
      title: 'Where you found it',
      none: 'No position is linked.',
      savedAt: 'Where you saved it, ±{{accuracy}}',
      choose: 'Choose a place',
      remove: 'Remove',
      replaced: 'Position replaced',
      removed: 'Position removed',
      add: 'Add where you found it',
      explanation:
        'With your permission, Boletarium links your position to the identifications that you save. It stays on this phone, and you can remove it.'
    }
  },
  fr: {
    title: 'Lieu',
    listTitle: 'Vos lieux',
    listHint: 'Touchez un lieu pour lancer le guidage.',
    speciesSection: 'Vos coins pour cette espèce',
    species: 'Espèces',
    search: 'Nom ou espèce',
    noMatch: 'Aucun lieu trouvé',
    emptyTitle: 'Pas encore de lieu',
    emptyMessage:
      'Touchez « Marquer ici » sur un coin ou à la voiture, ou saisissez des coordonnées.',
    guide: 'M’y guider',
    details: 'Détails : {{name}}',
    delete: 'Supprimer le lieu',
    deleted: 'Lieu supprimé. Ses notes et photos sont conservées.',
    marked: 'Marqué le {{time}}',
    accuracy: 'Précision du GPS ±{{accuracy}}',
    offset: 'À {{offset}} de vous',
    defaultNames: { find: 'Coin {{number}}', car: 'Voiture' },
    form: {
      titles: {
        find: 'Marquer ici',
        car: 'Marquer la voiture',
        coordinates: 'Nouveau lieu',
        record: 'Modifier le lieu'
      },
      name: 'Nom',
      coordinates: 'Coordonnées',
      coordinateHint:
        'Par exemple 49,3701 2,9052 ou N 49° 22,206′ E 2° 54,312′, ou un lien de carte',
      linkSpecies: 'Associer une espèce',
      unlinkSpecies: 'Retirer {{name}}',
      saveWithDetails: 'Enregistrer, puis note ou photo',
      discardTitle: 'Abandonner la saisie ?',
      discardMessage: 'Ce que vous avez saisi pour ce lieu n’est pas enregistré.',
      discard: 'Abandonner'
    },
    fix: {
      searching: 'Recherche de votre position. Restez sur place…',
      refining: '±{{accuracy}} pour l’instant. Restez sur place…',
      good: 'Position trouvée, ±{{accuracy}}',
      weak: 'Position connue à ±{{accuracy}} seulement',
      missing: 'Pas de position GPS',
      advice: 'Placez-vous là où vous voyez le ciel, puis réessayez.'
    },
    nameErrors: {
      empty: 'Saisissez un nom.',
      tooLong: 'Raccourcissez le nom à {{maxLength}} caractères.'
    },
    coordinateErrors: {
      empty: 'Saisissez une latitude et une longitude, par exemple 49,3701 2,9052.',
      tooLong: 'Ce texte est trop long. Ne saisissez que les coordonnées.',
      unrecognized: 'Ces coordonnées sont illisibles. Écrivez-les ainsi : 49,3701 2,9052.',
      linkWithoutCoordinates: 'Ce lien ne contient pas de coordonnées. Ouvrez-le pour les copier.',
      latitudeOutOfRange: 'La latitude doit être comprise entre −90 et 90, et non {{value}}.',
      longitudeOutOfRange: 'La longitude doit être comprise entre −180 et 180, et non {{value}}.',
      minutesOutOfRange: 'Les minutes doivent être inférieures à 60, et non {{value}}.',
      secondsOutOfRange: 'Les secondes doivent être inférieures à 60, et non {{value}}.'
    },
    nearby: {
      title: 'Déjà trouvé près d’ici : {{name}}',
      message:
        '« {{place}} », à {{distance}}, le {{date}}. Cela ne change aucun score : les sosies poussent côte à côte.'
    },
    session: {
      title: 'Lieu de la récolte',
      none: 'Aucune position n’est associée.',
      savedAt: 'Position à l’enregistrement, ±{{accuracy}}',
      choose: 'Choisir un lieu',
      remove: 'Retirer',
      replaced: 'Position remplacée',
      removed: 'Position retirée',
      add: 'Ajouter le lieu de la récolte',
      explanation:
        'Avec votre accord, Boletarium associe votre position aux identifications que vous enregistrez. Elle reste sur ce téléphone et vous pouvez la retirer.'
    }
  }
});

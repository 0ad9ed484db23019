import { defineMessages } from '../define-messages';

export const navigate = defineMessages({
  en: {
    views: { label: 'View', map: 'Map', compass: 'Compass' },
    decimalSeparator: '.',
    compassPoints: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
    open: 'Open',
    markHere: 'Mark here',
    markCar: 'Mark the car',
    enterCoordinates: 'Enter coordinates',
    outsideMap: 'You are outside the map. The compass works everywhere.',
    more: {
      title: 'More tools',
      coordinatesHint: 'Add a place that someone gave you',
      forestGuide: 'Forest guide',
      forestGuideHint: 'Compiègne: its trees, seasons and rules',
      maps: 'Maps',
      mapsHint: 'Import a map of your own area'
    },
    access: {
      off: {
        title: 'Location is off in Boletarium',
        message: 'There is no map or guidance. You can still add places by their coordinates.'
      },
      undetermined: {
        title: 'Find your way back',
        message: 'Your position marks your finds and guides you to the car. It stays on this phone.'
      },
      denied: {
        title: 'Location is not allowed',
        message:
          'To mark places and be guided back, allow location for Boletarium in the phone’s settings.'
      },
      approximate: {
        title: 'Your location is only approximate',
        message:
          'It can be kilometres out. Turn on precise location for Boletarium in the phone’s settings.'
      },
      servicesDisabled: {
        title: 'The phone’s GPS is switched off',
        message: 'Turn on location in the phone’s settings. It works without a network.'
      },
      turnOn: 'Turn on location',
      request: 'Continue',
      settingsFailed: 'The settings did not open. Open them from the home screen.'
    },
    gps: {
      searching: 'Searching for GPS…',
      good: 'GPS ±{{accuracy}}',
      weak: 'Weak GPS ±{{accuracy}}',
      stale: 'No GPS since {{time}}',
      copy: 'Copies the coordinates',
      copied: 'Coordinates copied',
      copyFailed: 'The coordinates could not be copied.'
    },
    compass: {
      dial: 'Compass with your places and your track around you',
      northUp: 'North is up',
      magneticNorth: 'From magnetic north',
      unavailable: {
        title: 'This phone has no compass',
        message: 'North stays at the top. Walk a few steps and check that the distance shrinks.'
      },
      calibration: {
        title: 'The compass may be wrong',
        message:
          'Step away from cars, knives and magnets, then move the phone in a figure of eight.'
      }
    },
    guidance: {
      arrived: 'You have arrived',
      walkingTime: 'about {{time}}',
      withinAccuracy: 'Too close to tell the direction',
      noPosition: 'Your position is unknown',
      stale: 'From your last known position',
      stop: 'Stop guiding',
      openHint: 'Opens this place',
      backTo: { start: 'Back to start', car: 'Back to the car' },
      directions: {
        ahead: 'Straight ahead',
        right: 'To your right',
        behind: 'Behind you',
        left: 'To your left',
        northUp: 'Direction, with north at the top'
      }
    },
    track: {
      start: 'Start track',
      stop: 'Stop track',
      stopTitle: 'Stop the track?',
      stopMessage: 'The walk is kept in My Data, and “Back to start” still works.',
      stopConfirm: 'Stop and save',
      saved: 'Walk saved in My Data',
      defaultName: 'Walk of {{date}}',
      startName: 'Start',
      recording: 'Recording · {{distance}} · {{duration}}',
      paused: 'Paused · {{distance}} · {{duration}}',
      weakStart: 'The start is only known to ±{{accuracy}}. Note a landmark before you leave.',
      foregroundOnly:
        'The screen stays on, because the track cannot record here once it is locked.',
      notification: 'Recording your walk',
      notificationBody: 'The track stays on this phone.'
    },
    walk: {
      title: 'Walk',
      distance: 'Distance',
      duration: 'Duration',
      plot: 'Outline of the walk, north at the top',
      scale: '{{distance}} · North is up · The ring is the start',
      noPoints: 'No position was recorded during this walk.',
      show: 'Show on the map',
      hide: 'Hide the walk',
      rename: 'Rename the walk',
      delete: 'Delete the walk',
      deleted: 'Walk deleted',
      search: 'Search your walks',
      emptyTitle: 'No walks yet',
      emptyMessage: 'Start a track when you set off, and your route is kept here.',
      openNavigate: 'Open Navigate'
    },
    lost: {
      title: 'I’m lost',
      advice:
        'Stop and take a moment. If you are hurt, cold or losing the light, call 112 and read out your position.',
      position: 'Your position',
      searching:
        'Move to where you can see the sky. It can take a minute. You can call 112 without a position.',
      share: 'Share position',
      shareMessage: 'I am lost. My position on {{time}}: {{coordinates}} (±{{accuracy}}). {{link}}',
      shareFailed: 'Sharing did not open. Tap the coordinates to copy them.',
      guideTo: 'Guide me to',
      straightLine: 'Distances are in a straight line. Keep to paths where you can.',
      kinds: { junction: 'Nearest junction', village: 'Nearest village' }
    },
    saver: {
      title: 'Battery saver',
      hint: 'Dark compass only; recording pauses',
      message: 'Recording is paused. Lock the phone between looks: the GPS then stops.',
      noTarget: 'Choose a place in Navigate to be guided to it.'
    }
  },
  fr: {
    views: { label: 'Vue', map: 'Carte', compass: 'Boussole' },
    decimalSeparator: ',',
    compassPoints: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SO', W: 'O', NW: 'NO' },
    open: 'Ouvrir',
    markHere: 'Marquer ici',
    markCar: 'Marquer la voiture',
    enterCoordinates: 'Saisir des coordonnées',
    outsideMap: 'Vous êtes hors de la carte. La boussole fonctionne partout.',
    more: {
      title: 'Autres outils',
      coordinatesHint: 'Ajouter un lieu qu’on vous a indiqué',
      forestGuide: 'Guide de la forêt',
      forestGuideHint: 'Compiègne : ses arbres, ses saisons, ses règles',
      maps: 'Cartes',
      mapsHint: 'Importer une carte de votre région'
    },
    access: {
      off: {
        title: 'La localisation est désactivée dans Boletarium',
        message: 'Ni carte ni guidage, mais vous pouvez ajouter des lieux par leurs coordonnées.'
      },
      undetermined: {
        title: 'Retrouvez votre chemin',
        message:
          'Votre position sert à marquer vos coins et à revenir à la voiture. Elle reste sur ce téléphone.'
      },
      denied: {
        title: 'La localisation n’est pas autorisée',
        message:
          'Pour marquer des lieux et y revenir, autorisez-la pour Boletarium dans les réglages du téléphone.'
      },
      approximate: {
        title: 'Votre position est approximative',
        message:
          'L’écart peut atteindre des kilomètres. Activez la position exacte pour Boletarium dans les réglages.'
      },
      servicesDisabled: {
        title: 'Le GPS du téléphone est désactivé',
        message:
          'Activez la localisation dans les réglages du téléphone. Elle fonctionne sans réseau.'
      },
      turnOn: 'Activer la localisation',
      request: 'Continuer',
      settingsFailed: 'Les réglages ne se sont pas ouverts. Ouvrez-les depuis l’écran d’accueil.'
    },
    gps: {
      searching: 'Recherche du GPS…',
      good: 'GPS ±{{accuracy}}',
      weak: 'GPS faible ±{{accuracy}}',
      stale: 'Pas de GPS depuis le {{time}}',
      copy: 'Copie les coordonnées',
      copied: 'Coordonnées copiées',
      copyFailed: 'Les coordonnées n’ont pas pu être copiées.'
    },
    compass: {
      dial: 'Boussole, avec vos lieux et votre trace autour de vous',
      northUp: 'Nord en haut',
      magneticNorth: 'Par rapport au nord magnétique',
      unavailable: {
        title: 'Ce téléphone n’a pas de boussole',
        message: 'Le nord reste en haut. Faites quelques pas et vérifiez que la distance diminue.'
      },
      calibration: {
        title: 'La boussole est peut-être faussée',
        message:
          'Éloignez-vous des voitures, couteaux et aimants, puis dessinez un 8 avec le téléphone.'
      }
    },
    guidance: {
      arrived: 'Vous y êtes',
      walkingTime: 'environ {{time}}',
      withinAccuracy: 'Trop près pour donner la direction',
      noPosition: 'Position inconnue',
      stale: 'Depuis votre dernière position connue',
      stop: 'Arrêter le guidage',
      openHint: 'Ouvre ce lieu',
      backTo: { start: 'Retour au départ', car: 'Retour à la voiture' },
      directions: {
        ahead: 'Droit devant',
        right: 'À votre droite',
        behind: 'Derrière vous',
        left: 'À votre gauche',
        northUp: 'Direction, le nord étant en haut'
      }
    },
    track: {
      start: 'Tracer',
      stop: 'Arrêter',
      stopTitle: 'Arrêter la trace ?',
      stopMessage:
        'La balade est gardée dans Mon carnet, et « Retour au départ » reste disponible.',
      stopConfirm: 'Arrêter et enregistrer',
      saved: 'Balade enregistrée dans Mon carnet',
      defaultName: 'Balade du {{date}}',
      startName: 'Départ',
      recording: 'Trace en cours · {{distance}} · {{duration}}',
      paused: 'En pause · {{distance}} · {{duration}}',
      weakStart: 'Le départ n’est connu qu’à ±{{accuracy}}. Prenez un repère avant de partir.',
      foregroundOnly:
        'L’écran reste allumé, car ici la trace s’interrompt dès qu’il est verrouillé.',
      notification: 'Enregistrement de votre balade',
      notificationBody: 'La trace reste sur ce téléphone.'
    },
    walk: {
      title: 'Balade',
      distance: 'Distance',
      duration: 'Durée',
      plot: 'Tracé de la balade, nord en haut',
      scale: '{{distance}} · Nord en haut · L’anneau marque le départ',
      noPoints: 'Aucune position n’a été enregistrée pendant cette balade.',
      show: 'Voir sur la carte',
      hide: 'Masquer la balade',
      rename: 'Renommer la balade',
      delete: 'Supprimer la balade',
      deleted: 'Balade supprimée',
      search: 'Chercher dans vos balades',
      emptyTitle: 'Pas encore de balade',
      emptyMessage: 'Lancez une trace en partant : votre parcours sera gardé ici.',
      openNavigate: 'Ouvrir l’onglet S’orienter'
    },
    lost: {
      title: 'Je suis perdu',
      advice:
        'Arrêtez-vous un instant. En cas de blessure ou de froid, ou si la nuit tombe, appelez le 112 et donnez votre position.',
      position: 'Votre position',
      searching:
        'Placez-vous là où vous voyez le ciel. Cela peut prendre une minute. Vous pouvez appeler le 112 sans position.',
      share: 'Partager ma position',
      shareMessage:
        'Je ne retrouve pas mon chemin. Ma position le {{time}} : {{coordinates}} (±{{accuracy}}). {{link}}',
      shareFailed: 'Le partage ne s’est pas ouvert. Touchez les coordonnées pour les copier.',
      guideTo: 'Me guider vers',
      straightLine: 'Distances à vol d’oiseau. Restez si possible sur les chemins.',
      kinds: { junction: 'Carrefour le plus proche', village: 'Village le plus proche' }
    },
    saver: {
      title: 'Économie de batterie',
      hint: 'Boussole sombre seule, trace en pause',
      message:
        'La trace est en pause. Verrouillez le téléphone entre deux coups d’œil : le GPS s’arrête.',
      noTarget: 'Choisissez un lieu dans l’onglet S’orienter pour lancer le guidage.'
    }
  }
});

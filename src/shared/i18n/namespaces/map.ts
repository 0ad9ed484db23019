import { defineMessages } from '../define-messages';

// The Copernicus licence prescribes this wording.
const COPERNICUS_CREDIT =
  'produced using Copernicus WorldDEM™-90 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved. The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus WorldDEM™-90.';

export const map = defineMessages({
  en: {
    attribution: '© OpenStreetMap contributors, IGN',
    northUp: 'Compass rose: north is at the top',
    scale: 'Scale: {{distance}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recenter: 'Centre on my position',
    following: 'Following your position',
    cluster: '{{count}} places: zoom in',
    showForest: 'No map here: see the forest',
    tileError: 'Map not loaded: try again',
    legend: {
      title: 'Legend',
      roadsTitle: 'Roads for cars are incomplete',
      roadsMessage:
        'Most are missing, as are car parks and ponds. A path that seems to stop may meet a road, and a path may be private or closed.',
      stands: 'Trees',
      symbols: 'Paths and symbols',
      junction: 'Named junction',
      lines: {
        track: 'Forest track',
        footpath: 'Footpath',
        bridleway: 'Bridleway',
        cycleway: 'Cycle path',
        mainRoad: 'Main road',
        railway: 'Railway',
        stream: 'River or stream',
        contour: 'Contour line',
        outline: 'Natura 2000 boundary',
        walk: 'Your walk'
      },
      imported: 'This is a map that you imported. Its colours and symbols are its publisher’s.',
      longPressHint: 'Touch and hold anywhere on the map to mark a place there.',
      forestGuide: 'Forest guide',
      creditsTitle: 'Credits',
      credits: [
        'Paths and junctions: © OpenStreetMap contributors, Open Database License (ODbL) 1.0, openstreetmap.org/copyright',
        'Tree stands: IGN – BD Forêt® V2 (2015, 2017), Licence Ouverte 2.0',
        'Watercourses: IGN, OFB – BD TOPAGE® (2019), Licence Ouverte 2.0',
        'Forest outline: INPN / PatriNat – Natura 2000 (2026), Licence Ouverte',
        'Main roads, railway and built-up areas: Région Hauts-de-France – SRADDET (2020), Licence Ouverte',
        'Villages: GeoNames (www.geonames.org), CC BY 3.0, creativecommons.org/licenses/by/3.0',
        `Contours: ${COPERNICUS_CREDIT}`
      ].join('\n')
    },
    files: {
      title: 'Maps',
      intro:
        'Maps work without a network. The most detailed one for the area in view is shown. Tap a map to see it.',
      locationOff:
        'The map is hidden while location is off in Settings. You can still add and remove maps.',
      bundled: 'Included with the app',
      details: '{{size}} · up to zoom {{maxZoom}}',
      unreadable: 'This file can no longer be read. Remove it and import it again.',
      importTitle: 'Walking somewhere else?',
      importMessage:
        'Import a raster map of your area as an MBTiles file (PNG, JPEG or WebP tiles), such as one made with QGIS. Zoom 15 or more suits walking.',
      import: 'Import a map',
      removeLabel: 'Remove {{title}}',
      removeTitle: 'Remove this map?',
      removeMessage:
        'The app’s copy of “{{title}}” will be deleted. Your places and walks are kept.',
      remove: 'Remove',
      removed: 'Map removed',
      removeFailed: 'The map could not be removed. Try again.',
      outcomes: {
        imported: { title: 'Map imported', message: 'It appears whenever you look at its area.' },
        duplicate: { title: 'You already have this map', message: 'Nothing was added.' },
        vector: {
          title: 'This is a vector map',
          message: 'Only raster maps can be shown. Export it again with PNG, JPEG or WebP tiles.'
        },
        damaged: {
          title: 'This file is damaged or is not an MBTiles map',
          message: 'Download or export it again, then retry.'
        },
        empty: {
          title: 'This map is empty',
          message: 'It has no tiles. Export it again with an area selected.'
        },
        failed: {
          title: 'The map could not be saved',
          message: 'Check that your phone has enough free space, then try again.'
        }
      }
    }
  },
  fr: {
    attribution: '© les contributeurs d’OpenStreetMap, IGN',
    northUp: 'Rose des vents : le nord est en haut',
    scale: 'Échelle : {{distance}}',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    recenter: 'Centrer sur ma position',
    following: 'La carte suit votre position',
    cluster: '{{count}} lieux : zoomer',
    showForest: 'Pas de carte ici : voir la forêt',
    tileError: 'Carte non chargée : réessayer',
    legend: {
      title: 'Légende',
      roadsTitle: 'Le réseau routier est incomplet',
      roadsMessage:
        'La plupart des routes manquent, comme les parkings et les étangs. Un chemin qui semble s’arrêter peut rejoindre une route, et un chemin peut être privé ou fermé.',
      stands: 'Arbres',
      symbols: 'Chemins et symboles',
      junction: 'Carrefour nommé',
      lines: {
        track: 'Chemin forestier',
        footpath: 'Sentier',
        bridleway: 'Piste cavalière',
        cycleway: 'Piste cyclable',
        mainRoad: 'Route principale',
        railway: 'Voie ferrée',
        stream: 'Cours d’eau',
        contour: 'Courbe de niveau',
        outline: 'Limite Natura 2000',
        walk: 'Votre balade'
      },
      imported:
        'Vous avez importé cette carte. Ses couleurs et ses symboles sont ceux de son éditeur.',
      longPressHint: 'Faites un appui long sur la carte pour y marquer un lieu.',
      forestGuide: 'Guide de la forêt',
      creditsTitle: 'Crédits',
      credits: [
        'Chemins et carrefours : © les contributeurs d’OpenStreetMap, Open Database License (ODbL) 1.0, openstreetmap.org/copyright',
        'Peuplements : IGN – BD Forêt® V2 (2015, 2017), Licence Ouverte 2.0',
        'Cours d’eau : IGN, OFB – BD TOPAGE® (2019), Licence Ouverte 2.0',
        'Contour de la forêt : INPN / PatriNat – Natura 2000 (2026), Licence Ouverte',
        'Routes principales, voie ferrée et zones bâties : Région Hauts-de-France – SRADDET (2020), Licence Ouverte',
        'Villages : GeoNames (www.geonames.org), CC BY 3.0, creativecommons.org/licenses/by/3.0',
        `Courbes de niveau : ${COPERNICUS_CREDIT}`
      ].join('\n')
    },
    files: {
      title: 'Cartes',
      intro:
        'Les cartes fonctionnent sans réseau. La plus détaillée de la zone s’affiche. Touchez une carte pour la voir.',
      locationOff:
        'La carte est masquée tant que la localisation est désactivée dans les réglages. Vous pouvez toujours ajouter et retirer des cartes.',
      bundled: 'Incluse dans l’application',
      details: '{{size}} · jusqu’au zoom {{maxZoom}}',
      unreadable: 'Ce fichier n’est plus lisible. Retirez-le et importez-le à nouveau.',
      importTitle: 'Vous marchez ailleurs ?',
      importMessage:
        'Importez une carte raster de votre région au format MBTiles (tuiles PNG, JPEG ou WebP), créée par exemple avec QGIS. Un zoom de 15 ou plus convient à la marche.',
      import: 'Importer une carte',
      removeLabel: 'Retirer {{title}}',
      removeTitle: 'Retirer cette carte ?',
      removeMessage:
        'La copie de « {{title}} » sera supprimée de l’application. Vos lieux et vos balades sont conservés.',
      remove: 'Retirer',
      removed: 'Carte retirée',
      removeFailed: 'Impossible de retirer la carte. Réessayez.',
      outcomes: {
        imported: {
          title: 'Carte importée',
          message: 'Elle s’affiche dès que vous regardez sa zone.'
        },
        duplicate: { title: 'Vous avez déjà cette carte', message: 'Rien n’a été ajouté.' },
        vector: {
          title: 'Cette carte est vectorielle',
          message:
            'Seules les cartes raster s’affichent. Exportez-la à nouveau en tuiles PNG, JPEG ou WebP.'
        },
        damaged: {
          title: 'Ce fichier est endommagé ou n’est pas une carte MBTiles',
          message: 'Téléchargez-le ou exportez-le à nouveau, puis réessayez.'
        },
        empty: {
          title: 'Cette carte est vide',
          message: 'Elle ne contient aucune tuile. Exportez-la à nouveau en choisissant une zone.'
        },
        failed: {
          title: 'Impossible d’enregistrer la carte',
          message: 'Vérifiez l’espace libre du téléphone, puis réessayez.'
        }
      }
    }
  }
});

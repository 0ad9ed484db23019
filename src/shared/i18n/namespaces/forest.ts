import { defineMessages } from '../define-messages';

export const forest = defineMessages({
  en: {
    title: 'Forest guide',
    name: 'Forests of Compiègne and Laigue',
    intro:
      'Two neighbouring forests in the Oise, on either side of the river Aisne. They are mostly broadleaf, and crossed by straight rides that meet at named junctions: note the last name you pass, and you can find yourself on the map.',
    figures: {
      hectares: 'hectares of woodland',
      paths: 'km of paths',
      junctions: 'named junctions'
    },
    standsTitle: 'Stands and their mushrooms',
    standsIntro:
      'Many mushrooms grow only with certain trees. Each stand lists the species for which it is suitable habitat. This comes from their host trees: it is not a record of finds in this forest, and species that are not listed, deadly ones included, can grow here too.',
    standFigures: '{{hectares}} ha · {{share}} of the woodland',
    speciesCount_one: 'Suitable habitat for {{count}} species',
    speciesCount_other: 'Suitable habitat for {{count}} species',
    noSpecies: 'No species of this edition',
    stands: {
      other_broadleaf: 'Mixed broadleaf',
      beech: 'Beech',
      oak: 'Oak',
      pine: 'Pine',
      mixed_broadleaf_conifer: 'Broadleaf and conifer',
      fir_or_spruce: 'Fir or spruce',
      poplar_or_black_locust: 'Poplar or black locust',
      other_conifer: 'Other conifers',
      chestnut: 'Sweet chestnut'
    },
    standTips: {
      other_broadleaf:
        'The survey names no main tree here, and oak and beech may be among them. Listed are the species of birch, hornbeam, alder and other broadleaves: check the trees around you.',
      beech: 'Smooth grey trunks, deep shade and a thick carpet of leaves.',
      oak: 'Furrowed bark, lobed leaves and acorns. Look along edges and rides too.',
      pine: 'Long needles in bundles and a light canopy.',
      mixed_broadleaf_conifer:
        'Listed are the species that grow with both. Those of each tree present may grow here too.',
      fir_or_spruce: 'Short single needles and a dark, often mossy floor.',
      poplar_or_black_locust:
        'The map does not tell the two apart. Listed are the species of poplar.',
      other_conifer:
        'The map does not name these conifers. Listed are the species that accept several kinds.',
      chestnut: 'Long toothed leaves and spiny burs, in a few small stands.'
    },
    seasonsTitle: 'Seasons',
    seasonsCaption:
      'Species in season each month, among the {{count}} of this edition for which the forest is suitable habitat.',
    seasonsMessage:
      'Weather matters more than the calendar: look in the week or two after a good rain in mild weather. Drought and hard frost stop most species.',
    etiquetteTitle: 'Picking with care',
    etiquette: [
      'Take only what you know and will use. Leave very young and old mushrooms where they stand.',
      'Use a basket rather than a plastic bag, and keep each species apart.',
      'To identify a mushroom, lift one whole, with the base of its stem, and put the leaves back. Never rake the ground.',
      'Keep out of young plantations, fenced plots, reserves and forestry work.',
      'Do not enter an area where a hunt is signposted.',
      'Park clear of barriers, and tell someone where you are going.'
    ].join('\n'),
    rulesTitle: 'Check the local rules',
    rules: [
      'In French public forests, picking for your family is presumed allowed up to 5 litres, unless local rules say otherwise (Code forestier, article R163-5). Truffles are excluded and selling is forbidden. In private woods you need the owner’s permission.',
      'Local orders and hunting days change, and this app does not know them. Before you go, check with the Office national des forêts (onf.fr), the prefecture of the Oise or the town hall, and read the signs on site. The outline on the map does not show where picking is allowed.'
    ].join('\n'),
    sources:
      'Figures are computed within the Natura 2000 boundary, from IGN’s BD Forêt® V2 and OpenStreetMap. They are approximate.'
  },
  fr: {
    title: 'Guide de la forêt',
    name: 'Forêts de Compiègne et de Laigue',
    intro:
      'Deux forêts voisines, dans l’Oise, de part et d’autre de l’Aisne. Surtout feuillues, elles sont percées d’allées droites qui se rejoignent à des carrefours nommés : retenez le dernier nom croisé pour vous situer sur la carte.',
    figures: {
      hectares: 'hectares boisés',
      paths: 'km de chemins',
      junctions: 'carrefours nommés'
    },
    standsTitle: 'Les peuplements et leurs champignons',
    standsIntro:
      'Beaucoup de champignons ne poussent qu’avec certains arbres. Chaque peuplement présente les espèces auxquelles il offre un habitat favorable. La liste découle de leurs arbres hôtes : ce n’est pas un relevé de récoltes dans cette forêt, et d’autres espèces, y compris mortelles, peuvent y pousser.',
    standFigures: '{{hectares}} ha · {{share}} de la surface boisée',
    speciesCount_one: 'Habitat favorable à {{count}} espèce',
    speciesCount_other: 'Habitat favorable à {{count}} espèces',
    noSpecies: 'Aucune espèce de cette édition',
    stands: {
      other_broadleaf: 'Feuillus mélangés',
      beech: 'Hêtres',
      oak: 'Chênes',
      pine: 'Pins',
      mixed_broadleaf_conifer: 'Feuillus et conifères',
      fir_or_spruce: 'Sapins ou épicéas',
      poplar_or_black_locust: 'Peupliers ou robiniers',
      other_conifer: 'Autres conifères',
      chestnut: 'Châtaigniers'
    },
    standTips: {
      other_broadleaf:
        'L’inventaire n’y indique pas d’essence dominante ; chênes et hêtres peuvent s’y mêler. La liste donne les espèces du bouleau, du charme, de l’aulne et d’autres feuillus : regardez les arbres autour de vous.',
      beech: 'Troncs gris et lisses, ombre dense et épais tapis de feuilles.',
      oak: 'Écorce crevassée, feuilles lobées et glands. Longez aussi les lisières et les allées.',
      pine: 'Longues aiguilles groupées et couvert clair.',
      mixed_broadleaf_conifer:
        'La liste donne les espèces qui poussent avec les deux. Celles de chaque arbre présent peuvent aussi y venir.',
      fir_or_spruce: 'Aiguilles courtes et isolées, sous-bois sombre et souvent moussu.',
      poplar_or_black_locust:
        'La carte ne distingue pas les deux. La liste donne les espèces du peuplier.',
      other_conifer:
        'La carte ne nomme pas ces conifères. La liste donne les espèces qui en acceptent plusieurs.',
      chestnut: 'Longues feuilles dentées et bogues épineuses, en quelques petits peuplements.'
    },
    seasonsTitle: 'Saisons',
    seasonsCaption:
      'Espèces de saison chaque mois, parmi les {{count}} de cette édition auxquelles la forêt offre un habitat favorable.',
    seasonsMessage:
      'La météo compte plus que le calendrier : cherchez une à deux semaines après une bonne pluie, par temps doux. La sécheresse et les fortes gelées arrêtent la plupart des espèces.',
    etiquetteTitle: 'Cueillir avec soin',
    etiquette: [
      'Ne prenez que ce que vous connaissez et utiliserez. Laissez en place les exemplaires très jeunes ou vieux.',
      'Préférez le panier au sac en plastique, et séparez les espèces.',
      'Pour identifier un champignon, prélevez-en un entier, avec la base du pied, et replacez les feuilles. Ne ratissez jamais le sol.',
      'Restez hors des jeunes plantations, des parcelles clôturées, des réserves et des chantiers forestiers.',
      'N’entrez pas dans une zone où une chasse est signalée.',
      'Ne stationnez pas devant les barrières, et dites à un proche où vous allez.'
    ].join('\n'),
    rulesTitle: 'Vérifiez les règles locales',
    rules: [
      'Dans les forêts publiques, la cueillette familiale est présumée autorisée jusqu’à 5 litres, sauf réglementation locale contraire (Code forestier, article R163-5). Les truffes en sont exclues et la vente est interdite. En forêt privée, il faut l’accord du propriétaire.',
      'Les arrêtés locaux et les jours de chasse changent, et l’application ne les connaît pas. Avant de partir, renseignez-vous auprès de l’Office national des forêts (onf.fr), de la préfecture de l’Oise ou de la mairie, et lisez les panneaux sur place. Le contour de la carte n’indique pas où la cueillette est permise.'
    ].join('\n'),
    sources:
      'Chiffres calculés dans le périmètre Natura 2000, d’après la BD Forêt® V2 de l’IGN et OpenStreetMap. Ils sont approximatifs.'
  }
});

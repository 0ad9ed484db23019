import type { Catalog, Species } from '@/shared/content';

import type { TreeGroup } from './forest';

export const HOST_CRITERION_ID = 'host-tree';

/** The `host-tree` answers that each tree group stands for. The survey does not map larch. */
const TREE_GROUPS_BY_HOST: Record<string, TreeGroup> = {
  oak: 'oak',
  beech: 'beech',
  chestnut: 'chestnut',
  poplar: 'poplar_or_black_locust',
  birch: 'other_broadleaf',
  hornbeam: 'other_broadleaf',
  alder: 'other_broadleaf',
  'other-broadleaf': 'other_broadleaf',
  pine: 'pine',
  spruce: 'fir_or_spruce'
};

/** In the order of `hostIds`, which is most typical first. */
export function getHostTreeGroups(hostIds: string[]): TreeGroup[] {
  return [...new Set(hostIds.flatMap((hostId) => TREE_GROUPS_BY_HOST[hostId] ?? []))];
}

function isSuitedToStand(hostGroups: TreeGroup[], treeGroup: TreeGroup): boolean {
  const coniferCount = hostGroups.filter((group) => /^(pine|fir_or_spruce)$/.test(group)).length;
  // These two stands name no tree, so only species that accept several kinds of host are listed.
  if (treeGroup === 'other_conifer') return coniferCount === 2;
  if (treeGroup === 'mixed_broadleaf_conifer') {
    return coniferCount > 0 && coniferCount < hostGroups.length;
  }
  return hostGroups.includes(treeGroup);
}

/** The species that the content build gave a forest note, most recorded in France first. */
export function listForestSpecies(catalog: Catalog): Species[] {
  return catalog.species
    .filter((species) => species.forestNote)
    .sort((first, second) => second.franceRecordCount - first.franceRecordCount);
}

/** Species whose most typical host defines the stand come first. */
export function listStandSpecies(catalog: Catalog, treeGroup: TreeGroup): Species[] {
  const typicalSpecies: Species[] = [];
  const otherSpecies: Species[] = [];
  for (const species of listForestSpecies(catalog)) {
    const hostGroups = getHostTreeGroups(catalog.getTraitValues(species.id, HOST_CRITERION_ID));
    if (!isSuitedToStand(hostGroups, treeGroup)) continue;
    (hostGroups[0] === treeGroup ? typicalSpecies : otherSpecies).push(species);
  }
  return [...typicalSpecies, ...otherSpecies];
}

/** Twelve counts, January first. */
export function countSpeciesByMonth(speciesList: Species[]): number[] {
  return Array.from(
    { length: 12 },
    (_, index) =>
      speciesList.filter(({ fruitingMonths }) => fruitingMonths.includes(index + 1)).length
  );
}

import {
  getHostTreeGroups,
  HOST_CRITERION_ID,
  type TreeGroup
} from '../../../src/entities/forest/model';
import type { Localized } from '../../../src/shared/content/types';
import type { SpeciesRecord } from '../records/species-record';

const MIN_RECORD_COUNT = 100;
/** Above this count, a species also qualifies when the lowlands are not its most typical region. */
const WIDESPREAD_RECORD_COUNT = 800;
const MAX_NAMED_STAND_COUNT = 3;
const EXCLUDED_TYPICAL_HOSTS = ['grassland', 'cistus', 'larch'];
/** Only pored species have a `region` trait; for the others, the description is the only evidence. */
const OTHER_HABITAT_PATTERN =
  /\b(mediterranean|southern|mountain|montane|(sub)?alpine|upland|boreal|northern|coast|dune|bogs?\b|sphagnum)/i;

const STAND_NAMES: Partial<Record<TreeGroup, Localized>> = {
  oak: { en: 'oak', fr: 'chênes' },
  beech: { en: 'beech', fr: 'hêtres' },
  chestnut: { en: 'chestnut', fr: 'châtaigniers' },
  other_broadleaf: { en: 'mixed broadleaf', fr: 'feuillus mélangés' },
  poplar_or_black_locust: { en: 'poplar', fr: 'peupliers' },
  pine: { en: 'pine', fr: 'pins' },
  fir_or_spruce: { en: 'fir or spruce', fr: 'sapins ou épicéas' }
};

type HabitatRecord = Pick<SpeciesRecord, 'traits' | 'franceRecordCount' | 'description'>;

function isPlausibleInLowlandForest({ traits, franceRecordCount, description }: HabitatRecord) {
  const [typicalHost = ''] = traits[HOST_CRITERION_ID] ?? [];
  if (franceRecordCount < MIN_RECORD_COUNT || EXCLUDED_TYPICAL_HOSTS.includes(typicalHost))
    return false;
  if (traits.substrate?.[0] === 'dung') return false;
  if (!traits.region) return !OTHER_HABITAT_PATTERN.test(description.en);
  return (
    traits.region[0] === 'lowland' ||
    (traits.region.includes('lowland') && franceRecordCount >= WIDESPREAD_RECORD_COUNT)
  );
}

/** Names the stands of the bundled forest where the hosts of the species grow, most typical first. */
export function assembleForestNote(record: HabitatRecord): Localized | undefined {
  const standNames = getHostTreeGroups(record.traits[HOST_CRITERION_ID] ?? [])
    .flatMap((treeGroup) => STAND_NAMES[treeGroup] ?? [])
    .slice(0, MAX_NAMED_STAND_COUNT);
  if (standNames.length === 0 || !isPlausibleInLowlandForest(record)) return undefined;
  return {
    en: `Suitable habitat: ${standNames.map(({ en }) => en).join(', ')}. Based on its hosts, not on finds.`,
    fr: `Habitat favorable\u00a0: ${standNames.map(({ fr }) => fr).join(', ')}. D’après ses hôtes, sans relevé.`
  };
}

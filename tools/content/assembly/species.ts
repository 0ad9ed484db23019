import type { Species } from '../../../src/shared/content/types';
import type { ResolvedLookAlike } from '../look-alikes';
import { getGenus, type SpeciesRecord } from '../records/species-record';
import { assembleForestNote } from './forest-note';
import { getSpeciesImageKey } from './image-keys';
import { formatApostrophes, formatFrench, formatLocalized } from './typography';

export function assembleSpecies(
  record: SpeciesRecord,
  lookAlikes: ResolvedLookAlike[],
  citations: Record<string, string>
): Species {
  const { commonNames, summary } = record;
  return {
    id: record.id,
    edition: record.edition,
    sciName: record.sciName,
    authority: record.authority,
    genus: getGenus(record.sciName),
    family: record.family,
    order: record.order,
    synonyms: record.synonyms,
    commonNames: {
      en: commonNames.en.map(formatApostrophes),
      fr: commonNames.fr.map(formatApostrophes),
      it: commonNames.it.map(formatApostrophes),
      de: commonNames.de.map(formatApostrophes),
      es: commonNames.es.map(formatApostrophes)
    },
    description: formatLocalized(record.description),
    summary: { en: summary.en.map(formatApostrophes), fr: summary.fr.map(formatFrench) },
    edibility: record.edibility,
    isToxicRaw: record.isToxicRaw,
    edibilityNote: formatLocalized(record.edibilityNote),
    hasNoKnownToxicLookAlike: record.hasNoKnownToxicLookAlike,
    lookAlikeIds: lookAlikes.map(({ species }) => species.id),
    lookAlikes: lookAlikes.map(({ species, distinguishingFeature, isExpertOnly }) => ({
      speciesId: species.id,
      distinguishingFeature: formatLocalized(distinguishingFeature),
      isExpertOnly
    })),
    fruitingMonths: [...record.fruitingMonths].sort((left, right) => left - right),
    franceRecordCount: record.franceRecordCount,
    references: record.references.flatMap((referenceId) => citations[referenceId] ?? []),
    forestNote: assembleForestNote(record),
    thumbnailImage: getSpeciesImageKey(record.id, 'thumbnail')
  };
}

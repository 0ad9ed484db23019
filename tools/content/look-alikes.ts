import type { Localized } from '../../src/shared/content/types';
import { getSeverity } from './edibility';
import type { SpeciesRecord } from './records/species-record';

export interface ResolvedLookAlike {
  species: SpeciesRecord;
  distinguishingFeature: Localized;
  isExpertOnly: boolean;
}

function compareByDanger(
  { species: left }: ResolvedLookAlike,
  { species: right }: ResolvedLookAlike
) {
  return (
    getSeverity(right.edibility) - getSeverity(left.edibility) ||
    right.franceRecordCount - left.franceRecordCount ||
    left.id.localeCompare(right.id, 'en')
  );
}

/**
 * Maps each species id to its look-alikes in both directions: most dangerous first, then most
 * common. A pair with a species outside `records` is omitted.
 */
export function resolveLookAlikes(records: SpeciesRecord[]): Map<string, ResolvedLookAlike[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const lookAlikesById = new Map<string, ResolvedLookAlike[]>(records.map(({ id }) => [id, []]));
  for (const record of records) {
    for (const { id, distinguishingFeature, reverseFeature, isExpertOnly } of record.lookAlikes) {
      const species = recordsById.get(id);
      if (!species) continue;
      lookAlikesById.get(record.id)?.push({ species, distinguishingFeature, isExpertOnly });
      lookAlikesById
        .get(id)
        ?.push({ species: record, distinguishingFeature: reverseFeature, isExpertOnly });
    }
  }
  for (const lookAlikes of lookAlikesById.values()) lookAlikes.sort(compareByDanger);
  return lookAlikesById;
}

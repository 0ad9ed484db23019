import { type ContentError, createSpeciesError } from '../content-error';
import { isPoisonous } from '../edibility';
import { filterByEdition } from '../editions';
import { type ResolvedLookAlike, resolveLookAlikes } from '../look-alikes';
import { getSpeciesFile } from '../paths';
import type { CriterionRecord } from '../records/criterion-record';
import type { ContentSources } from '../records/read-records';
import type { SpeciesRecord } from '../records/species-record';

/** Considers only the criteria of the smallest edition that holds both species. */
function findSeparatingCriterion(
  left: SpeciesRecord,
  right: SpeciesRecord,
  criteria: CriterionRecord[]
): CriterionRecord | undefined {
  const edition = left.edition === 'lite' ? right.edition : 'full';
  return filterByEdition(criteria, edition).find(({ id }) => {
    const leftIds = left.traits[id];
    const rightIds = right.traits[id];
    return leftIds && rightIds && !leftIds.some((answerId) => rightIds.includes(answerId));
  });
}

function findDeclarationErrors(sources: ContentSources): ContentError[] {
  const recordsById = new Map(sources.species.map((record) => [record.id, record]));
  const declaringIdsByPair = new Map<string, string>();
  const errors: ContentError[] = [];
  for (const record of sources.species) {
    for (const [index, { id, isExpertOnly }] of record.lookAlikes.entries()) {
      const createError = (message: string) =>
        createSpeciesError(record, `lookAlikes.${index}.id`, id, message);
      const other = recordsById.get(id);
      const pairKey = [record.id, id].sort().join(' ');
      const declaringId = declaringIdsByPair.get(pairKey);
      declaringIdsByPair.set(pairKey, record.id);

      if (id === record.id) {
        errors.push(createError('expected the id of another species'));
      } else if (declaringId) {
        const relatedFile = getSpeciesFile(declaringId);
        errors.push({ ...createError(`pair is already declared in ${relatedFile}`), relatedFile });
      } else if (!other) {
        if (!sources.malformedSpeciesIds.has(id)) errors.push(createError('unknown species id'));
      } else if (isExpertOnly) {
        const criterion = findSeparatingCriterion(record, other, sources.criteria);
        if (criterion) errors.push(createError(`isExpertOnly, but ${criterion.id} separates them`));
      }
    }
  }
  return errors;
}

function findToxicLookAlikeErrors(edible: SpeciesRecord, lookAlikes: ResolvedLookAlike[]) {
  const poisonousId = lookAlikes.find(({ species }) => isPoisonous(species.edibility))?.species.id;
  const createError = (message: string) =>
    createSpeciesError(
      edible,
      'hasNoKnownToxicLookAlike',
      edible.hasNoKnownToxicLookAlike,
      message
    );
  if (poisonousId && edible.hasNoKnownToxicLookAlike) {
    const error = createError(`contradicts the poisonous look-alike ${poisonousId}`);
    return [{ ...error, relatedFile: getSpeciesFile(poisonousId) }];
  }
  if (!poisonousId && !edible.hasNoKnownToxicLookAlike) {
    return [createError('an edible species needs a toxic or deadly look-alike, or this flag')];
  }
  return [];
}

function findSeparationErrors(
  edible: SpeciesRecord,
  lookAlikes: ResolvedLookAlike[],
  { species, criteria }: ContentSources
): ContentError[] {
  const expertOnlyIds = lookAlikes
    .filter(({ isExpertOnly }) => isExpertOnly)
    .map((lookAlike) => lookAlike.species.id);
  return species
    .filter((other) => isPoisonous(other.edibility) && !expertOnlyIds.includes(other.id))
    .filter((other) => !findSeparatingCriterion(edible, other, criteria))
    .map((other) => {
      const message = `no criterion separates this edible species from that ${other.edibility} one, and the pair is not declared isExpertOnly`;
      const error = createSpeciesError(edible, 'lookAlikes', other.id, message);
      return { ...error, relatedFile: getSpeciesFile(other.id) };
    });
}

export function findLookAlikeErrors(sources: ContentSources): ContentError[] {
  const lookAlikesById = resolveLookAlikes(sources.species);
  const edibleErrors = sources.species
    .filter(({ edibility }) => edibility === 'edible')
    .flatMap((edible) => {
      const lookAlikes = lookAlikesById.get(edible.id) ?? [];
      return [
        ...findToxicLookAlikeErrors(edible, lookAlikes),
        ...findSeparationErrors(edible, lookAlikes, sources)
      ];
    });
  return [...findDeclarationErrors(sources), ...edibleErrors];
}

import type { Language } from '../../../src/shared/content/types';
import { type ContentError, createSpeciesError } from '../content-error';
import { getSpeciesFile } from '../paths';
import { LANGUAGES } from '../records/fields';
import type { SpeciesRecord } from '../records/species-record';
import { containsPhrase, countWords, findReassuranceErrors } from './wording';

const DESCRIPTION_WORD_COUNTS = { lite: { min: 70, max: 130 }, full: { min: 50, max: 100 } };
const TASTE_PATTERN = /\btast(e|es|ing)\b|\bsaveur|\bgoût/i;

function findDescriptionErrors(record: SpeciesRecord, language: Language): ContentError[] {
  const { min, max } = DESCRIPTION_WORD_COUNTS[record.edition];
  const description = record.description[language];
  const wordCount = countWords(description);
  if (wordCount >= min && wordCount <= max) return [];
  const message = `expected ${min} to ${max} words, received ${wordCount}`;
  return [createSpeciesError(record, `description.${language}`, description, message)];
}

function findSummaryErrors(record: SpeciesRecord, language: Language): ContentError[] {
  const abbreviatedName = record.sciName.replace(/^(\w)\w+/, '$1.');
  const names = [
    record.sciName,
    abbreviatedName,
    ...record.synonyms,
    ...record.commonNames[language]
  ];
  return record.summary[language].flatMap((feature, index) => {
    const messages: string[] = [];
    const name = names.find((candidate) => containsPhrase(feature, candidate));
    if (name) messages.push(`names its own species ("${name}"), which reveals the quiz answer`);
    if (feature.endsWith('.')) messages.push('expected no final full stop');
    if (TASTE_PATTERN.test(feature)) messages.push('expected no reference to taste');
    return messages.map((message) =>
      createSpeciesError(record, `summary.${language}.${index}`, feature, message)
    );
  });
}

export function findTextErrors(record: SpeciesRecord): ContentError[] {
  const errors = [
    ...findReassuranceErrors(getSpeciesFile(record.id), record),
    ...LANGUAGES.flatMap((language) => findDescriptionErrors(record, language)),
    ...LANGUAGES.flatMap((language) => findSummaryErrors(record, language))
  ];
  const { en, fr } = record.summary;
  if (en.length !== fr.length) {
    const message = `expected ${en.length} features as in summary.en, received ${fr.length}`;
    errors.push(createSpeciesError(record, 'summary.fr', fr, message));
  }
  return errors;
}

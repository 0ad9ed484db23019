import type { Answer, Criterion } from '../../../src/shared/content/types';
import type { AnswerRecord, CriterionRecord } from '../records/criterion-record';
import type { SpeciesRecord } from '../records/species-record';
import { getAnswerImageKey } from './image-keys';
import { formatLocalized } from './typography';

function assembleAnswer(
  record: AnswerRecord,
  criterionId: string,
  species: SpeciesRecord[]
): Answer {
  return {
    id: record.id,
    label: formatLocalized(record.label),
    imperialLabel: record.imperialLabel && formatLocalized(record.imperialLabel),
    hint: formatLocalized(record.hint),
    helpText: formatLocalized(record.helpText),
    exampleImage: getAnswerImageKey(criterionId, record.id),
    exampleSciName: species.find(({ id }) => id === record.exampleSpeciesId)?.sciName,
    swatchColor: record.swatchColor,
    countsAsUnknown: record.countsAsUnknown
  };
}

export function assembleCriterion(record: CriterionRecord, species: SpeciesRecord[]): Criterion {
  return {
    id: record.id,
    order: record.order,
    difficulty: record.difficulty,
    label: formatLocalized(record.label),
    question: formatLocalized(record.question),
    instruction: formatLocalized(record.instruction),
    checkLabel: formatLocalized(record.checkLabel),
    helpText: formatLocalized(record.helpText),
    appliesWhen: record.appliesWhen,
    isSlow: record.isSlow,
    answers: record.answers.map((answer) => assembleAnswer(answer, record.id, species))
  };
}

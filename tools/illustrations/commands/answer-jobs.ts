import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { drawAnswerDiagram } from '../answers/diagrams';
import { getAnswerView } from '../answers/framing';
import { GILLED_EXAMPLES } from '../answers/gilled-examples';
import { OTHER_FORM_EXAMPLES } from '../answers/other-form-examples';
import { CRITERIA_DIRECTORY } from './paths';
import { readRecord } from './read-records';
import type { RenderJob } from './render-job';

const SIZE = { width: 640, height: 440 };
const ENCODING = { width: SIZE.width, quality: 64, maximumBytes: 28_000 };

const GENERIC_EXAMPLES = { ...GILLED_EXAMPLES, ...OTHER_FORM_EXAMPLES };

const criterionSchema = z.object({
  id: z.string(),
  answers: z.array(z.object({ id: z.string(), exampleSpeciesId: z.string().optional() }))
});

interface AnswerExample {
  name: string;
  criterionId: string;
  answerId: string;
  exampleSpeciesId?: string;
}

export function listAnswerExamples(): AnswerExample[] {
  return readdirSync(CRITERIA_DIRECTORY).flatMap((fileName) => {
    const criterion = criterionSchema.parse(
      parse(readFileSync(join(CRITERIA_DIRECTORY, fileName), 'utf8'))
    );
    return criterion.answers.map(({ id, exampleSpeciesId }) => ({
      name: `${criterion.id}--${id}`,
      criterionId: criterion.id,
      answerId: id,
      exampleSpeciesId
    }));
  });
}

function getExampleRecord(
  { name, exampleSpeciesId }: AnswerExample,
  recordPaths: Map<string, string>
) {
  if (!exampleSpeciesId && name in GENERIC_EXAMPLES)
    return { id: name, morphology: GENERIC_EXAMPLES[name], traits: {} };
  const recordPath = recordPaths.get(exampleSpeciesId ?? '');
  if (!recordPath) throw new Error(`exampleSpeciesId "${exampleSpeciesId}" has no record`);
  const { id, morphology, traits } = readRecord(recordPath);
  return { id, morphology, traits };
}

function getRenderOptions(
  example: AnswerExample,
  recordPaths: Map<string, string>
): RenderJob['options'] {
  const { criterionId, answerId } = example;
  if (criterionId === 'host-tree') return { treeId: answerId, ...SIZE };
  if (criterionId === 'woodland-type')
    return { treeId: answerId === 'conifer' ? 'spruce' : 'beech', ...SIZE };
  const svg = drawAnswerDiagram(criterionId, answerId);
  if (svg) return { svg };
  const record = getExampleRecord(example, recordPaths);
  return {
    record,
    view: getAnswerView(criterionId, answerId),
    answer: { criterionId, answerId },
    ...SIZE
  };
}

export function createAnswerJob(
  example: AnswerExample,
  recordPaths: Map<string, string>
): RenderJob {
  const { name } = example;
  return {
    name,
    options: getRenderOptions(example, recordPaths),
    outputs: [{ path: `answers/${name}.webp`, ...ENCODING }]
  };
}

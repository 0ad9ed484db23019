import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { getAnswerView } from '../answers/framing';
import { CRITERIA_DIRECTORY } from './paths';
import { readRecord } from './read-records';
import type { RenderJob } from './render-job';

const SIZE = { width: 640, height: 440 };
const ENCODING = { width: SIZE.width, quality: 64, maximumBytes: 28_000 };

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

export function createAnswerJob(
  example: AnswerExample,
  recordPaths: Map<string, string>
): RenderJob {
  const { name, criterionId, answerId, exampleSpeciesId } = example;
  const recordPath = recordPaths.get(exampleSpeciesId ?? '');
  if (!recordPath) throw new Error(`exampleSpeciesId "${exampleSpeciesId}" has no record`);
  const { id, morphology, traits } = readRecord(recordPath);
  return {
    name,
    options: {
      record: { id, morphology, traits },
      view: getAnswerView(criterionId, answerId),
      answer: { criterionId, answerId },
      ...SIZE
    },
    outputs: [{ path: `answers/${name}.webp`, ...ENCODING }]
  };
}

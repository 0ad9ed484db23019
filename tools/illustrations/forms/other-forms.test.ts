import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { otherFormSchemas } from '../morphology/other-forms';
import { createOtherFormScene } from './other-forms';

const schema = z.discriminatedUnion('form', otherFormSchemas);
const documentation = readFileSync('docs/morphology-other-forms.md', 'utf8');
const examples = [...documentation.matchAll(/^# (.+)\nmorphology: (.+)$/gm)].map(
  ([, id = '', source = '']) => ({ id, morphology: schema.parse(parse(source)) })
);
const firstExamples = examples.filter(
  (example) =>
    example === examples.find(({ morphology }) => morphology.form === example.morphology.form)
);

test('documents an example of every form', () => {
  expect(firstExamples).toHaveLength(13);
});

test.each(firstExamples)('builds a finite section of $id', ({ id, morphology }) => {
  const { meshes } = createOtherFormScene({
    id,
    morphology,
    traits: {},
    view: 'section',
    variant: 0,
    aspectRatio: 4 / 3
  });

  expect(meshes.every(({ positions }) => positions.every(Number.isFinite))).toBe(true);
});

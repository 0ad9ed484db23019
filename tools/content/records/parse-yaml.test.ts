import { localizedTextSchema } from './fields';
import { parseYaml } from './parse-yaml';

test('reports a missing translation', () => {
  expect(parseYaml('a.yaml', 'en: Cap', localizedTextSchema).errors).toMatchObject([
    { file: 'a.yaml', field: 'fr', value: undefined }
  ]);
});

test('reports every invalid field with its value', () => {
  expect(parseYaml('a.yaml', 'en: 3\nfr: ""', localizedTextSchema).errors).toMatchObject([
    { field: 'en', value: 3 },
    { field: 'fr', value: '' }
  ]);
});

test('reports a syntax error instead of throwing', () => {
  expect(parseYaml('a.yaml', 'en: [Cap', localizedTextSchema).errors).toMatchObject([
    { file: 'a.yaml', message: 'invalid YAML' }
  ]);
});

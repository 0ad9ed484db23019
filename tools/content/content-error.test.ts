import { filterErrors, formatError } from './content-error';

const ERROR = { file: 'content/criteria/volva.yaml', field: 'order', value: 3, message: 'in use' };

test('names the file, field and value', () => {
  expect(formatError(ERROR)).toBe('content/criteria/volva.yaml: order = 3: in use');
});

test.each([
  ['content/criteria/volva.yaml', 1],
  ['content/criteria/', 1],
  ['.', 1],
  ['content/criteria/smell.yaml', 0],
  ['content/edibility', 0]
])('filters by target path %s', (targetPath, expectedCount) => {
  expect(filterErrors([ERROR], [targetPath])).toHaveLength(expectedCount);
});

test('keeps an error whose related file is a target', () => {
  const error = { ...ERROR, relatedFile: 'content/criteria/smell.yaml' };

  expect(filterErrors([error], ['content/criteria/smell.yaml'])).toHaveLength(1);
});

test('rejects a target path that does not exist', () => {
  expect(() => filterErrors([], ['content/absent'])).toThrow('path does not exist: content/absent');
});

import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import type { z } from 'zod';

import { type ContentError, formatError } from '../content-error';
import { resolveRepositoryPath } from '../paths';

interface ParseResult<Data> {
  data?: Data;
  errors: ContentError[];
}

export function parseYaml<Data>(
  file: string,
  text: string,
  schema: z.ZodType<Data>
): ParseResult<Data> {
  let document: unknown;
  try {
    document = parse(text);
  } catch (error) {
    const value = String(error)
      .split('\n')[0]
      ?.replace(/^\w+: /, '');
    return { errors: [{ file, field: '(root)', value, message: 'invalid YAML' }] };
  }
  const result = schema.safeParse(document, { reportInput: true });
  if (result.success) return { data: result.data, errors: [] };
  const errors = result.error.issues.map((issue) => ({
    file,
    field: issue.path.join('.') || '(root)',
    value: issue.input,
    message: issue.message
  }));
  return { errors };
}

export function parseYamlFile<Data>(file: string, schema: z.ZodType<Data>): ParseResult<Data> {
  return parseYaml(file, readFileSync(resolveRepositoryPath(file), 'utf8'), schema);
}

/** Throws when the file does not match `schema`. */
export function readYamlFile<Data>(file: string, schema: z.ZodType<Data>): Data {
  const { data, errors } = parseYamlFile(file, schema);
  if (data === undefined) throw new Error(errors.map(formatError).join('\n'));
  return data;
}

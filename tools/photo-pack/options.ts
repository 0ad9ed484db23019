import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const optionsSchema = z.object({
  edition: z.enum(['lite', 'full']),
  jobs: z.coerce.number().int().min(1)
});

export function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      edition: { type: 'string', default: 'full' },
      jobs: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
      output: { type: 'string', default: 'generated/photo-site' },
      plan: { type: 'boolean', default: false },
      force: { type: 'boolean', default: false }
    }
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new RangeError(`invalid option\n${z.prettifyError(error)}`);
  return {
    speciesPattern: new RegExp(positionals.join('|')),
    edition: data.edition,
    workerCount: data.jobs,
    outputDirectory: path.resolve(values.output),
    isPlanOnly: values.plan,
    isForced: values.force
  };
}

export type BuildOptions = ReturnType<typeof parseOptions>;

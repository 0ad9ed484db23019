import { parseArgs } from 'node:util';

import { resolveRepositoryPath } from '../content/paths';
import { readContentSources } from '../content/records/read-records';
import { resolvePhotographs } from './resolve-photographs';
import { writePhotographs } from './write-photographs';

async function importPhotographs(): Promise<void> {
  const [inputDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (!inputDirectory) throw new Error('usage: npm run photos:import -- <input_directory>');

  const { sources } = readContentSources();
  const photographs = await resolvePhotographs(inputDirectory, sources.species);
  await writePhotographs(resolveRepositoryPath('.'), photographs, sources.photographs);
  for (const { record } of photographs) {
    console.log(`${record.id}: ${record.author}, ${record.licence}`);
  }
  console.log(`${photographs.length} photographs imported; run content:build and photos:build.`);
}

importPhotographs().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { compareSamples } from './compare-samples';

try {
  const sampleDirectory = process.argv[2];
  if (!sampleDirectory) throw new Error('usage: npm run samples:verify -- <sample_directory>');
  const results = compareSamples(sampleDirectory);
  for (const { fileName, differences } of results) {
    for (const difference of differences) console.error(`${fileName}: ${difference}`);
  }
  const matchCount = results.filter(({ differences }) => differences.length === 0).length;
  console.log(`${matchCount} of ${results.length} samples match`);
  if (matchCount < results.length) process.exitCode = 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

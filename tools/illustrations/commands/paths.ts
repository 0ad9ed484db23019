/** Relative to the repository root, where npm runs the scripts. */
export const SPECIES_DIRECTORY = 'content/species';
export const CRITERIA_DIRECTORY = 'content/criteria';
export const OUTPUT_DIRECTORY = 'assets/illustrations';
export const MANIFEST_PATH = 'tools/illustrations/manifest.json';

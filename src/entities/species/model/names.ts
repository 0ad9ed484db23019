import type { Language, Species } from '@/shared/content';

/** The first common name in `language`, or the scientific name when it has none. */
export function getDisplayName(species: Species, language: Language): string {
  return species.commonNames[language][0] ?? species.sciName;
}

export function hasCommonName(species: Species, language: Language): boolean {
  return species.commonNames[language].length > 0;
}

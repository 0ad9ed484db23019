import { COMMON_NAME_LANGUAGES } from '@/entities/species/model';
import type { CommonNameLanguage, Language, Species } from '@/shared/content';
import { memoizeByObject, normalizeText } from '@/shared/lib';

type SearchField =
  'displayedName' | 'commonName' | 'synonym' | 'foreignName' | 'family' | 'summary';

/** One searchable text of a species. */
export interface SearchEntry {
  field: SearchField;
  text: string;
  /** Set on a `foreignName`. */
  language?: CommonNameLanguage;
  /**
   * The normalised text with a space before each word. A text with hyphens or apostrophes has a
   * second form without them, so that "devil s" and "devils" both match "Devil’s".
   */
  forms: string[];
  /** `forms` in one string. */
  words: string;
  wordList: string[];
}

interface SpeciesEntries {
  entries: SearchEntry[];
  /** The words of all entries, which lets one substring test reject a species. */
  words: string;
}

const ENTRY_CACHES = {
  en: memoizeByObject((species: Species) => createSpeciesEntries(species, 'en')),
  fr: memoizeByObject((species: Species) => createSpeciesEntries(species, 'fr'))
};

/** The search index: built for each species and language on first use. */
export function getSearchEntries(species: Species, language: Language): SpeciesEntries {
  return ENTRY_CACHES[language](species);
}

function createSpeciesEntries(species: Species, language: Language): SpeciesEntries {
  const features = species.summary[language];
  const entries = [
    ...species.commonNames[language].map((name, index) =>
      createEntry(index === 0 ? 'displayedName' : 'commonName', name)
    ),
    createEntry('displayedName', species.sciName),
    ...species.synonyms.map((synonym) => createEntry('synonym', synonym)),
    ...COMMON_NAME_LANGUAGES.filter((other) => other !== language).flatMap((other) =>
      species.commonNames[other].map((name) => createEntry('foreignName', name, other))
    ),
    createEntry('family', species.family),
    ...features.map((feature) => createEntry('summary', feature))
  ];
  return { entries, words: entries.map((entry) => entry.words).join('') };
}

function createEntry(field: SearchField, text: string, language?: CommonNameLanguage): SearchEntry {
  const splitForm = ` ${normalizeText(text)}`;
  const joinedForm = ` ${normalizeText(text, '')}`;
  const forms = splitForm === joinedForm ? [splitForm] : [splitForm, joinedForm];
  const words = forms.join('');
  return { field, text, language, forms, words, wordList: words.slice(1).split(' ') };
}

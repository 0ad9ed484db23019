/** The shape of `generated/<edition>/content.json`, shared by the app and the build tools. */

export type Edition = 'lite' | 'full';
export type Language = 'en' | 'fr';
export type CommonNameLanguage = Language | 'it' | 'de' | 'es';
export type Localized<Value = string> = Record<Language, Value>;
export type Edibility = 'edible' | 'inedible' | 'toxic' | 'deadly' | 'unknown';

export interface LookAlike {
  speciesId: string;
  /** What the species `speciesId` shows that the owner of this entry does not. */
  distinguishingFeature: Localized;
  /** True when no criterion separates the two species. */
  isExpertOnly: boolean;
}

export interface Species {
  id: string;
  edition: Edition;
  sciName: string;
  authority: string;
  genus: string;
  family: string;
  order: string;
  synonyms: string[];
  /** The first name of a language is the displayed one. A list may be empty. */
  commonNames: Record<CommonNameLanguage, string[]>;
  description: Localized;
  /** Two to four distinguishing features. */
  summary: Localized<string[]>;
  edibility: Edibility;
  isToxicRaw: boolean;
  edibilityNote: Localized;
  hasNoKnownToxicLookAlike: boolean;
  lookAlikeIds: string[];
  /** Same order as `lookAlikeIds`: most dangerous first. */
  lookAlikes: LookAlike[];
  /** Month numbers, 1 to 12. */
  fruitingMonths: number[];
  /** Number of FongiBase records; orders species from common to rare. */
  franceRecordCount: number;
  references: string[];
  forestNote?: Localized;
  /** Argument of `Content.getImage`. */
  thumbnailImage: string;
}

export interface Answer {
  id: string;
  label: Localized;
  /** Replaces `label` when the user's units are imperial. */
  imperialLabel?: Localized;
  /** A few words under the label. */
  hint: Localized;
  helpText: Localized;
  /** Argument of `Content.getImage`. */
  exampleImage: string;
  /** Scientific name of the species in `exampleImage`; absent for a diagram. */
  exampleSciName?: string;
  /** Hex colour of the swatch shown beside a colour answer. */
  swatchColor?: string;
  /** True when choosing this answer is scored like "Don't know". */
  countsAsUnknown?: boolean;
}

export interface Criterion {
  id: string;
  order: number;
  difficulty: 'easy' | 'hard';
  /** Noun phrase, such as "Stem surface". */
  label: Localized;
  question: Localized;
  /** One line under the question. */
  instruction: Localized;
  /** Button text that leads to this question, such as "Check the stem". */
  checkLabel: Localized;
  /** Paragraphs separated by a blank line. */
  helpText: Localized;
  /** Maps a criterion id to the answer ids under which this criterion applies. All must hold. */
  appliesWhen: Record<string, string[]>;
  /** True when answering takes hours, so the criterion is asked after all others. */
  isSlow: boolean;
  answers: Answer[];
}

export interface SpeciesTrait {
  speciesId: string;
  criterionId: string;
  /** Every value that the species can show, most typical first. */
  answerIds: string[];
}

/** `pores` is the close-up of a pored species, `underside` that of any other. */
export type PictureView = 'habit' | 'section' | 'pores' | 'underside';

/** The last two exist only as downloads. */
export type IllustrationView = PictureView | 'cap-surface' | 'stipe-surface';

export interface ContentPhoto<View = PictureView> {
  id: string;
  speciesId: string;
  kind: 'illustration' | 'photograph';
  /** Absent on a photograph, which the quiz therefore never shows. */
  view?: View;
  /** Argument of `Content.getImage`; absent for a picture that is only available as a download. */
  localAsset?: string;
  remoteKey: string;
  credit: string;
  /** Who identified the specimen of a photograph, when its credit says so. */
  identifiedBy?: string;
}

export interface QuizItem {
  id: string;
  level: number;
  /** An item shows either a picture, or the answer `answerId` of the criterion `criterionId`. */
  photoId?: string;
  criterionId?: string;
  answerId?: string;
  correctSpeciesId: string;
  distractorIds: string[];
}

export interface ContentData {
  version: string;
  edition: Edition;
  /** Sorted by `sciName`, which is the tie-break order of a ranking. */
  species: Species[];
  /** Sorted by `order`. */
  criteria: Criterion[];
  speciesTraits: SpeciesTrait[];
  photos: ContentPhoto[];
  quizItems: QuizItem[];
}

export interface Content extends ContentData {
  /** Returns the bundler asset of an image key, loading it on first use. */
  getImage(imageKey: string): number;
}

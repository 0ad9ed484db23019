import type { Localized } from '../../../src/shared/content/types';

export function formatApostrophes(text: string): string {
  return text.replaceAll("'", '’');
}

export function formatFrench(text: string): string {
  return formatApostrophes(text)
    .replace(/(?<=[^\s?!])[ \u00a0\u202f]*([;?!%»]|:(?=\s|$))/g, '\u00a0$1')
    .replace(/(?<=[?!]) *»/g, '\u00a0»')
    .replace(/«[ \u00a0\u202f]*/g, '«\u00a0');
}

export function formatLocalized({ en, fr }: Localized): Localized {
  return { en: formatApostrophes(en), fr: formatFrench(fr) };
}

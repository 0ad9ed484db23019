import type { ContentData, PictureView } from '../../../src/shared/content/types';

export function getSpeciesImageKey(speciesId: string, view: PictureView | 'thumbnail'): string {
  return `species/${speciesId}-${view}`;
}

export function getAnswerImageKey(criterionId: string, answerId: string): string {
  return `answers/${criterionId}--${answerId}`;
}

export function getPhotographImageKey(photographId: string): string {
  return `photographs/${photographId}`;
}

export function getImageFile(imageKey: string): string {
  const directory = imageKey.startsWith('photographs/') ? 'assets' : 'assets/illustrations';
  return `${directory}/${imageKey}.webp`;
}

export function listImageKeys({ species, photos, criteria }: ContentData): string[] {
  return [
    ...species.map(({ thumbnailImage }) => thumbnailImage),
    ...photos.flatMap(({ localAsset }) => localAsset ?? []),
    ...criteria.flatMap(({ answers }) => answers.map(({ exampleImage }) => exampleImage))
  ];
}

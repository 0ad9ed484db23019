export { useSpeciesPictures } from './state/use-species-pictures';
export { EnlargeablePicture } from './ui/EnlargeablePicture';
export { PictureCarousel } from './ui/PictureCarousel';

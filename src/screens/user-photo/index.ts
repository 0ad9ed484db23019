export { UserPhotoScreen } from './ui/UserPhotoScreen';

export { EncyclopediaScreen } from './ui/EncyclopediaScreen';

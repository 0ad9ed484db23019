export { ForestGuideScreen } from './ui/ForestGuideScreen';

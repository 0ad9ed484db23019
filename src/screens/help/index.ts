export { HelpScreen } from './ui/HelpScreen';

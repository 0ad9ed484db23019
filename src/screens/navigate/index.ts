export { NavigateScreen } from './ui/NavigateScreen';

export { FailureScreen } from './ui/FailureScreen';

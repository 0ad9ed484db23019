export { GpxActions } from './ui/GpxActions';

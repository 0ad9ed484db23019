export * from './model';
export { useDistanceFormatter } from './ui/use-distance-formatter';

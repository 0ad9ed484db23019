export * from './model';
export { StandSwatch } from './ui/StandSwatch';

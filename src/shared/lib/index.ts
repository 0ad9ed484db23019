export { getRequired, groupBy } from './collections';
export { createLazyValue, memoizeByObject } from './memoization';
export { createSeededRandom, pickRandom, type RandomSource } from './random';

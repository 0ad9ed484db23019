export { getRequired, groupBy } from './collections';
export { createLazyValue, memoizeByObject } from './memoization';
export { normalizeText } from './normalize-text';
export { createSeededRandom, pickRandom, type RandomSource } from './random';

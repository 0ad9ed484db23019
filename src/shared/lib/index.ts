export { getRequired, groupBy, mapValues } from './collections';
export { createLazyValue, memoizeByObject } from './memoization';
export { normalizeText } from './normalize-text';
export { createSeededRandom, pickRandom, shuffleItems, type RandomSource } from './random';
export { createValueStore, type ValueStore } from './value-store';

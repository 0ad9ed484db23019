export { acquireBestFix } from './acquire-best-fix';
export { GOOD_ACCURACY_M, watchFixes } from './watch-fixes';

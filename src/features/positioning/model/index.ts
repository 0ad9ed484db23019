export { acquireBestFix } from './acquire-best-fix';
export { watchFixes } from './watch-fixes';

export { isPoisonous } from './edibility';
export { getDisplayName, hasCommonName } from './names';
export { findSeparatingCriteria } from './separating-criteria';

export { isPoisonous } from './edibility';
export { getDisplayName, hasCommonName } from './names';
export { findSeparatingCriteria } from './separating-criteria';
export { COMMON_NAME_LANGUAGES } from './common-name-languages';

export {
  assertValidName,
  findNameError,
  MAX_NAME_LENGTH,
  sortByDistance,
  WALKING_SPEED_M_PER_S
} from './poi';
export type { NamedPoint, NewPoi, Poi } from './poi';
export { findPoi, insertPois, listPois, updatePoi } from '../api/poi-repository';

export { assertValidName, findNameError, MAX_NAME_LENGTH, sortByDistance } from './poi';
export type { NewPoi, Poi, PoiKind } from './poi';
export { insertPois, listPois } from '../api/poi-repository';

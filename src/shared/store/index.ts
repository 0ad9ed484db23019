export { baseApi, createQueryFn, personalDataDeleted, RECORD_TAGS } from './base-api';
export type { Dependencies, StorageDependencies } from './dependencies';
export { DependenciesContext, useAppDispatch, useCatalog, useDependencies } from './hooks';

export { createCatalog, type Catalog } from './catalog';
export type * from './types';

export { createCatalog, type Catalog } from './catalog';
export {
  createIllustrationPhoto,
  ILLUSTRATION_SLOTS,
  type IllustrationSlotName
} from './illustration-slots';
export type * from './types';
